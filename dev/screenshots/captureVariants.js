import { join } from 'node:path';
import sharp from 'sharp';
import { auditControls } from './auditControls.js';
import { PHONE } from './openPreview.js';

const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const SETTLE_MS = 450;
const GAP = 16;

const VARIANTS = [
  { screen: PHONE, appearance: 'light', textScale: 1 },
  { screen: PHONE, appearance: 'dark', textScale: 1 },
  { screen: SMALL_PHONE, appearance: 'light', textScale: 2 },
  { screen: SMALL_PHONE, appearance: 'dark', textScale: 2 },
];

async function applyVariant({ page, setScreen }, { screen, ...preferences }, { height, settleMs }) {
  await setScreen({ ...screen, height: height ?? screen.height });
  await page.evaluate((changes) => afterword.services.preferences.update(changes), preferences);
  await page.waitForTimeout(settleMs);
}

function writeSideBySide(images, height, outputPath) {
  let left = 0;
  const layers = images.map((input, index) => {
    const layer = { input, left, top: 0 };
    left += VARIANTS[index].screen.width + GAP;
    return layer;
  });
  const create = { width: left - GAP, height, channels: 3, background: '#808080' };
  return sharp({ create }).composite(layers).toFile(outputPath);
}

/**
 * Writes one image of the current screen: light and dark at 390 pt, then both at 320 pt with 200%
 * text. `height` makes the phones taller, to show a whole scrolling screen, and `settleMs` waits for
 * a long animation. Returns audit problems.
 */
export async function captureVariants(
  preview,
  { name, outputDirectory, height, settleMs = SETTLE_MS },
) {
  const images = [];
  let problems;
  for (const variant of VARIANTS) {
    await applyVariant(preview, variant, { height, settleMs });
    images.push(await preview.page.screenshot({ style: '#dev-menu { display: none }' }));
    problems ??= await preview.page.evaluate(auditControls);
  }
  await applyVariant(preview, VARIANTS[0], { settleMs });
  await writeSideBySide(images, height ?? PHONE.height, join(outputDirectory, `${name}.png`));
  return problems;
}
