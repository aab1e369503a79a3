import { randomUUID } from 'node:crypto';
import { launchBrowser, openPreview } from '../../dev/screenshots/openPreview.js';
import { readSignInCode } from '../support/inbox.js';

/** On a fresh clone, Metro builds the whole bundle during this test. */
const TEST_TIMEOUT_MS = 420_000;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test(
  'the preview leads from sign-in to a ready session with no console error',
  async () => {
    const { page, consoleErrors } = await openPreview(browser);
    const press = (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click();
    const email = `${randomUUID()}@example.com`;

    await press(/I understand/, 'checkbox');
    await press('Continue with email');
    await page.getByLabel('Email', { exact: true }).fill(email);
    await press('Email me a code');
    await page.getByText('Check your email').waitFor();
    await page.getByLabel('Six-digit code').fill(await readSignInCode(email));

    await page.getByLabel('What do you call your therapist?').fill('Dr. K');
    await press('Continue');
    await page.getByText('Carry it into your week').waitFor();
    await press('Continue');
    await press('Open my journal');

    await press('Record');
    await press('My therapist agreed', 'checkbox');
    await press('Start recording');
    await page.getByRole('button', { name: 'Stop' }).waitFor();
    await press('Dev menu');
    await press('Fast-forward 5 minutes');
    await press('Stop');
    await press('Stop and save');
    await page.getByRole('tab', { name: 'Transcript' }).waitFor();

    expect(await page.getByRole('button', { name: /^Play/ }).count()).toBeGreaterThanOrEqual(3);
    expect(consoleErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
