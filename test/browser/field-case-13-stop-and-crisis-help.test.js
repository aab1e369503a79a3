// Only a browser computes layout, so this field case does not run under the phone presets.
import { launchBrowser, openPreview } from '../../dev/screenshots/openPreview.js';

/** On a fresh clone, Metro builds the whole bundle during the set-up. */
const SETUP_TIMEOUT_MS = 420_000;
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

let browser;
let page;

/** Opens a recording with two warnings, at 320 pt and 200% text. */
beforeAll(async () => {
  browser = await launchBrowser();
  const preview = await openPreview(browser);
  ({ page } = preview);
  await preview.setScreen(SMALL_PHONE);
  await page.addStyleTag({ content: '#dev-menu { display: none }' });
  await page.evaluate(async () => {
    await afterword.signIn();
    const { preferences, network, recorder, recording } = afterword.services;
    await preferences.update({ textScale: 2 });
    network.setOnline(false);
    Object.assign(recorder, { canRecordInBackground: false, isSilent: true });
    await recording.begin();
    afterword.services.clock.advance(10_000);
    recorder.recordFor(10);
  });
}, SETUP_TIMEOUT_MS);

afterAll(() => browser.close());

function navigate(url) {
  return page.evaluate((href) => afterword.router.navigate(href), url);
}

/** Resolves once the button is wholly on screen without scrolling, uncovered and 44 pt large. */
async function waitUntilTappable(name) {
  const button = await page.getByRole('button', { name, exact: true }).last().elementHandle();
  await page.waitForFunction((element) => {
    const { x, y, width, height, right, bottom } = element.getBoundingClientRect();
    const isOnScreen = x >= 0 && y >= 0 && right <= innerWidth && bottom <= innerHeight;
    const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
    return isOnScreen && element.contains(topElement) && Math.min(width, height) >= 44;
  }, button);
}

test('Stop and its confirmation need no scrolling, also under warnings', async () => {
  await navigate('/record');
  await page.getByText('We can’t hear anything').waitFor();

  await waitUntilTappable('Stop');
  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect(waitUntilTappable('Stop and save')).resolves.toBeUndefined();
  await page.getByRole('button', { name: 'Keep recording' }).click();
});

test('crisis help and its call button need no scrolling', async () => {
  await navigate('/');

  await waitUntilTappable('Crisis help');
  await page.getByRole('button', { name: 'Crisis help' }).last().click();

  await expect(waitUntilTappable('Call 988')).resolves.toBeUndefined();
});
