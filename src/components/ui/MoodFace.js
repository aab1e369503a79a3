import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { FACE_VIEW_BOX, listFaceShapes } from '../../theme/faceShapes.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const SHAPES_BY_TAG = { circle: Circle, ellipse: Ellipse, path: Path };

/** Draws one of the five faces. It is decorative, so its parent carries the label. */
export function MoodFace({ face, size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={FACE_VIEW_BOX}>
      {listFaceShapes(face, colors).map(({ tag, ...attributes }, index) => {
        const Shape = SHAPES_BY_TAG[tag];
        return <Shape key={index} {...attributes} />;
      })}
    </Svg>
  );
}
