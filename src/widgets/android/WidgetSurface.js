import { FlexWidget } from 'react-native-android-widget';
import { RADIUS, SPACING } from '../../theme/metrics.js';

/** The rounded gradient behind a widget. A tap opens `url`. */
export function WidgetSurface({ gradient: [from, to], url, label, style, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SPACING.md + 2,
        borderRadius: RADIUS.extraLarge,
        backgroundGradient: { from, to, orientation: 'TL_BR' },
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
