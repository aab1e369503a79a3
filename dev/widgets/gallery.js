import { loadAsync } from 'expo-font';
import { createRoot } from 'react-dom/client';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { FONT_FILES } from '../../src/theme/fontFiles.js';
import { renderWidget } from '../../src/widgets/android/renderWidget.js';

// A browser entry that draws the Android widgets' element trees with CSS.

const SAMPLE_WEEK = { reflectionCount: 3, homeworkCount: 2 };
const HEIGHT = 158;
const SAMPLES = [
  { id: 'CheckIn', name: 'CheckIn', width: 332 },
  { id: 'ShowingUp', name: 'ShowingUp', width: 158, week: SAMPLE_WEEK },
  { id: 'ShowingUp-empty', name: 'ShowingUp', width: 158, week: null },
  { id: 'RecordSession', name: 'RecordSession', width: 158 },
];

function toCss({ width, height, flexGap, backgroundGradient: gradient, ...style } = {}) {
  const toLength = (length) => (length === 'match_parent' ? '100%' : length);
  return {
    ...style,
    boxSizing: 'border-box',
    width: toLength(width),
    height: toLength(height),
    minWidth: toLength(width),
    gap: flexGap,
    backgroundImage: gradient && `linear-gradient(135deg, ${gradient.from}, ${gradient.to})`,
  };
}

function WidgetNode({ element: { type, props } }) {
  const style = toCss(props.style);
  if (type === TextWidget) return <div style={style}>{props.text}</div>;
  if (type === SvgWidget) {
    return <img alt="" style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} />;
  }
  if (type !== FlexWidget) return <WidgetNode element={type(props)} />;
  return (
    <div style={{ display: 'flex', flexDirection: 'column', ...style }}>
      {[props.children].flat().map((child, index) => (
        <WidgetNode key={index} element={child} />
      ))}
    </div>
  );
}

function Gallery() {
  return ['light', 'dark'].map((scheme) => (
    <div key={scheme} style={{ display: 'flex', gap: 16, margin: 16 }}>
      {SAMPLES.map(({ id, name, width, week }) => (
        <div key={id} id={`${id}-${scheme}`} style={{ width, height: HEIGHT }}>
          <WidgetNode element={renderWidget(name, week)[scheme]} />
        </div>
      ))}
    </div>
  ));
}

loadAsync(FONT_FILES).then(() =>
  createRoot(document.getElementById('gallery')).render(<Gallery />),
);
