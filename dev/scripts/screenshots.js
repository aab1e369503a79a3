import { mkdirSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { captureVariants } from '../screenshots/captureVariants.js';
import { launchBrowser, openPreview } from '../screenshots/openPreview.js';
import { runWithStack } from '../stack/runWithStack.js';
import { ROOT_DIRECTORY } from '../stack/startProcess.js';

// Usage: npm run screenshots -- [area or area/scene]…
// Each file in dev/screenshots/scenes is an area, and exports its scenes by name.
const filters = process.argv.slice(2);
const scenesUrl = new URL('../screenshots/scenes/', import.meta.url);

function isSelected(area, sceneName) {
  return filters.length === 0 || filters.includes(area) || filters.includes(`${area}/${sceneName}`);
}

async function runScene(browser, area, scene) {
  const outputDirectory = join(ROOT_DIRECTORY, 'screenshots', area);
  mkdirSync(outputDirectory, { recursive: true });
  const preview = await openPreview(browser);
  const { page, consoleErrors } = preview;

  async function capture(name, options) {
    const problems = await captureVariants(preview, { name, outputDirectory, ...options });
    console.log(`screenshots/${area}/${name}.png`);
    problems.forEach((problem) => console.log(`  accessibility: ${problem}`));
  }

  try {
    await scene({
      page,
      capture,
      signIn: (options) => page.evaluate((value) => afterword.signIn(value), options),
      navigate: (url) => page.evaluate((value) => afterword.router.push(value), url),
      press: (name, role = 'button') => page.getByRole(role, { name }).last().click(),
    });
  } catch (error) {
    await page.screenshot({ path: join(outputDirectory, 'FAILED.png') });
    console.error(`${area} failed; see screenshots/${area}/FAILED.png\n${error.message}`);
    process.exitCode = 1;
  } finally {
    new Set(consoleErrors).forEach((text) => console.error(`  console: ${text.slice(0, 600)}`));
    await page.close();
  }
}

await runWithStack({ canReuse: true }, async () => {
  const browser = await launchBrowser();
  try {
    for (const area of readdirSync(scenesUrl).map((fileName) => basename(fileName, '.js'))) {
      if (filters.length > 0 && !filters.some((filter) => filter.split('/')[0] === area)) continue;
      const { scenes } = await import(new URL(`${area}.js`, scenesUrl));
      for (const [sceneName, scene] of Object.entries(scenes)) {
        if (isSelected(area, sceneName)) await runScene(browser, area, scene);
      }
    }
  } finally {
    await browser.close();
  }
});
