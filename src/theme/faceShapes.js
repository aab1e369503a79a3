/** Features in a 100 by 100 box. `eyeY` places round eyes, and `lines` holds every stroke. */
const FEATURES = {
  awful: { lines: 'M27 46q8 2 15-5M73 46q-8 2-15-5M35 71q15-17 30 0' },
  low: { eyeY: 45, lines: 'M38 68q12-8 24 0' },
  okay: { eyeY: 44, lines: 'M38 65h24' },
  good: { eyeY: 43, hasBlush: true, lines: 'M36 61q14 13 28 0' },
  great: {
    hasBlush: true,
    lines: 'M28 44q7-10 14 0M58 44q7-10 14 0',
    openMouth: 'M35 57h30q-1 18-15 18t-15-18z',
  },
};

export const FACE_VIEW_BOX = '0 0 100 100';

/** Returns the SVG elements of `face`, back to front, as `{ tag, …attributes }`. */
export function listFaceShapes(face, colors) {
  const { eyeY, hasBlush, lines, openMouth } = FEATURES[face];
  const ink = colors.onPastel;
  const createEye = (cx) => ({ tag: 'circle', cx, cy: eyeY, r: 4.5, fill: ink });
  const createBlush = (cx) => ({
    tag: 'ellipse',
    cx,
    cy: 57,
    rx: 7,
    ry: 4.5,
    fill: colors.faceBlush,
  });
  const path = { tag: 'path', stroke: ink };
  return [
    { tag: 'circle', cx: 50, cy: 50, r: 50, fill: colors.mood[face] },
    ...(eyeY ? [36, 64].map(createEye) : []),
    ...(hasBlush ? [24, 76].map(createBlush) : []),
    { ...path, d: lines, fill: 'none', strokeWidth: 4.5, strokeLinecap: 'round' },
    ...(openMouth
      ? [{ ...path, d: openMouth, fill: ink, strokeWidth: 3, strokeLinejoin: 'round' }]
      : []),
  ];
}
