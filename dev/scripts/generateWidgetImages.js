import { join } from 'node:path';
import { MOOD_FACES } from 'afterword-functions/domain/collections';
import sharp from 'sharp';
import { drawFaceSvg } from '../../src/widgets/drawFaceSvg.js';
import { PREVIEW_URL } from '../emulatorSettings.js';
import { launchBrowser } from '../screenshots/openPreview.js';
import { runWithStack } from '../stack/runWithStack.js';
import { ROOT_DIRECTORY } from '../stack/startProcess.js';

// Writes the faces of the iOS widget, the previews of Android's picker, and screenshots/widgets.png.
const outputDirectory = join(ROOT_DIRECTORY, 'assets/widgets');
const FACE_SIZE_PX = 180;
const BUNDLE_TIMEOUT_MS = 300_000;
const GALLERY_URL = `${PREVIEW_URL}/gallery`;
const GALLERY_HTML = `<!doctype html><meta charset="utf-8"><div id="gallery"></div>
  <script src="/widgets/gallery.bundle?platform=web&transform.engine=hermes&unstable_transformProfile=hermes-stable&transform.routerRoot=app"></script>`;

for (const face of MOOD_FACES) {
  await sharp(Buffer.from(drawFaceSvg(face)))
    .resize(FACE_SIZE_PX)
    .toFile(join(outputDirectory, `face-${face}.png`));
}

await runWithStack({ canReuse: true }, async () => {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({
      viewport: { width: 904, height: 364 },
      deviceScaleFactor: 2,
    });
    page.on('pageerror', console.error);
    await page.route(GALLERY_URL, (route) =>
      route.fulfill({ contentType: 'text/html', body: GALLERY_HTML }),
    );
    await page.goto(GALLERY_URL, { timeout: BUNDLE_TIMEOUT_MS });
    for (const name of ['CheckIn', 'ShowingUp', 'RecordSession']) {
      const path = join(outputDirectory, `${name}.png`);
      await page.locator(`#${name}-light`).screenshot({ path, omitBackground: true });
    }
    await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots/widgets.png') });
  } finally {
    await browser.close();
  }
});
