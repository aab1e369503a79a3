import { COLORS } from '../theme/colors.js';
import { FACE_VIEW_BOX, listFaceShapes } from '../theme/faceShapes.js';

function formatAttribute([name, value]) {
  return `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`;
}

/** Returns `face` as an SVG document. A face has the same colours in both schemes. */
export function drawFaceSvg(face) {
  const elements = listFaceShapes(face, COLORS.light).map(
    ({ tag, ...attributes }) =>
      `<${tag} ${Object.entries(attributes).map(formatAttribute).join(' ')}/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${FACE_VIEW_BOX}">${elements.join('')}</svg>`;
}
