import { TextWidget } from 'react-native-android-widget';
import { FONTS } from '../../theme/metrics.js';

/** A widget is a picture of fixed size that cannot scroll, so its text keeps its size. */
export function WidgetText({ text, size, weight = 'semiBold', color, maxLines = 1 }) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FONTS[weight], fontSize: size, color }}
    />
  );
}
