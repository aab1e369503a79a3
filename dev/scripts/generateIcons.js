import { join } from 'node:path';
import sharp from 'sharp';
import { COLORS } from '../../src/theme/colors.js';
import { ROOT_DIRECTORY } from '../stack/startProcess.js';

const { heroGradient, pastel, onHero } = COLORS.light;

const BACKGROUND = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="${heroGradient[0]}"/><stop offset="1" stop-color="${heroGradient[1]}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#hero)"/>`;

/** Three overlapping circles. The largest has the tail of a speech bubble. */
function drawMark(scale, [largeFill, mediumFill, smallFill], opacity = 1) {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <circle cx="66" cy="35" r="17" fill="${mediumFill}" opacity="${opacity}"/>
      <path d="M43 29a25 25 0 1 1 0 50H21a3 3 0 0 1-3-3V54a25 25 0 0 1 25-25z" fill="${largeFill}"/>
      <circle cx="69" cy="68" r="11" fill="${smallFill}" opacity="${opacity}"/>
    </g>`;
}

const BRAND_FILLS = [onHero, pastel.peach, pastel.mint];
const SILHOUETTE_FILLS = [onHero, onHero, onHero];

const IMAGES = [
  { name: 'icon', content: BACKGROUND + drawMark(1, BRAND_FILLS), isOpaque: true },
  { name: 'adaptive-icon', content: drawMark(0.66, BRAND_FILLS) },
  { name: 'adaptive-icon-background', content: BACKGROUND },
  { name: 'monochrome-icon', content: drawMark(0.66, SILHOUETTE_FILLS, 0.6) },
  { name: 'splash-icon', content: drawMark(1, [heroGradient[0], pastel.peach, pastel.mint]) },
  { name: 'notification-icon', content: drawMark(1.3, SILHOUETTE_FILLS, 0.6), size: 96 },
];

for (const { name, content, size = 1024, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (isOpaque ? image.removeAlpha() : image).toFile(join(ROOT_DIRECTORY, `assets/${name}.png`));
}
