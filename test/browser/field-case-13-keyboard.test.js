import { launchBrowser, openPreview } from '../../dev/screenshots/openPreview.js';

/** On a fresh clone, Metro builds the whole bundle before the first test. */
const SET_UP_TIMEOUT_MS = 420_000;

// Jest lays nothing out, so this runs in the preview, where half a screen stands for the keyboard.
const SMALL_SCREEN = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const ABOVE_KEYBOARD = { ...SMALL_SCREEN, height: 320 };
const FACES = ['Awful', 'Low', 'Okay', 'Good', 'Great'];
const LONG_TEXT = 'I noticed my shoulders go tight before I answered. '.repeat(10);

let browser;
let page;
let setScreen;

beforeAll(async () => {
  browser = await launchBrowser();
  ({ page, setScreen } = await openPreview(browser));
  await page.evaluate(async () => {
    await afterword.signIn();
    const { appointments, preferences } = afterword.services;
    await appointments.createSchedule({ therapistLabel: 'Dr. K', weekday: 4, time: '16:00' });
    await preferences.update({ textScale: 2 });
  });
  await page.getByText('Record your first session').waitFor();
}, SET_UP_TIMEOUT_MS);

afterEach(() => page.evaluate(() => afterword.router.dismissAll()));

afterAll(() => browser.close());

async function openScreen(url) {
  await setScreen(SMALL_SCREEN);
  await page.evaluate((href) => afterword.router.push(href), url);
}

/** Runs in the page. Scrolls nothing, and accepts only a 44 pt target that nothing covers. */
function isUsable(element) {
  const { left, top, right, bottom, width, height } = element.getBoundingClientRect();
  const isInside = left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
  const topElement = document.elementFromPoint(left + width / 2, top + height / 2);
  return isInside && Math.round(Math.min(width, height)) >= 44 && element.contains(topElement);
}

/** Resolves to the `names` whose control is still not usable when animations have had time to end. */
async function listUnusableControls(role, names) {
  const results = names.map(async (name) => {
    const element = await page.getByRole(role, { name, exact: true }).last().elementHandle();
    return page.waitForFunction(isUsable, element, { timeout: 20_000 }).then(
      () => [],
      () => [name],
    );
  });
  return (await Promise.all(results)).flat();
}

/** The keyboard opens after the form. A field scrolls by itself, which keeps its caret in view. */
async function typeWithKeyboard(name, text = LONG_TEXT) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
  await setScreen(ABOVE_KEYBOARD);
}

test('above the keyboard, the editor shows its text, Save, dictation and crisis help', async () => {
  await openScreen('/reflection/new?promptId=general-hopes');

  await typeWithKeyboard('Your reflection');

  expect(await listUnusableControls('textbox', ['Your reflection'])).toEqual([]);
  expect(await listUnusableControls('button', ['Save', 'Dictate', 'Crisis help'])).toEqual([]);
});

test('above the keyboard, a check-in shows all five faces, its note and Save', async () => {
  await openScreen('/check-in?face=awful');

  await typeWithKeyboard('Note (optional)');

  expect(await listUnusableControls('radio', FACES)).toEqual([]);
  expect(await listUnusableControls('textbox', ['Note (optional)'])).toEqual([]);
  expect(await listUnusableControls('button', ['Save'])).toEqual([]);
});

test('above the keyboard, new homework shows its text and Save', async () => {
  await openScreen('/homework/edit');

  await typeWithKeyboard('What do you want to try?');

  expect(await listUnusableControls('textbox', ['What do you want to try?'])).toEqual([]);
  expect(await listUnusableControls('button', ['Save'])).toEqual([]);
});

test('above the keyboard, the recap shows its notes', async () => {
  await openScreen('/recap');

  await typeWithKeyboard('Your notes');

  expect(await listUnusableControls('textbox', ['Your notes'])).toEqual([]);
});

test('above the keyboard, the editor shows the offer of support', async () => {
  await openScreen('/reflection/new');

  await typeWithKeyboard('Your reflection', 'Sometimes I want to kill myself.');

  expect(await listUnusableControls('button', ['Get support', 'Save'])).toEqual([]);
});
