import { chromium } from 'playwright-core';
import which from 'which';
import { PREVIEW_URL } from '../emulatorSettings.js';
import { SetupError } from '../stack/prerequisites.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The first load waits for Metro to build the whole bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 45_000;

export const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

export function launchBrowser(args = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath, args: ['--disable-quic', ...args] });
}

function requestProductionBundle(route) {
  return route.continue({ url: route.request().url().replace('dev=true', 'dev=false') });
}

/**
 * Opens the preview as a new phone. `consoleErrors` collects what the page reports.
 * With `isProduction`, the bundle is built without React's development checks.
 */
export async function openPreview(browser, { isProduction = false, ...contextOptions } = {}) {
  const page = await browser.newPage({ hasTouch: true, ...contextOptions });
  const devTools = await page.context().newCDPSession(page);
  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without Metro's sockets, saving a file does not reload the page in the middle of a run.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  async function setScreen({ width, height, insets }) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  await setScreen(PHONE);
  if (isProduction) await page.route(/index\.bundle/, requestProductionBundle, { times: 1 });
  await page.goto(PREVIEW_URL, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForSelector('#dev-menu').catch((cause) => {
    throw new Error(`The preview did not start: ${consoleErrors.join('\n')}`, { cause });
  });
  return { page, consoleErrors, setScreen };
}
