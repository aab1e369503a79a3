import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { SPACING } from '../../theme/metrics.js';
import { drawFaceSvg } from '../drawFaceSvg.js';
import { getCheckInContent } from '../widgetContent.js';
import { WidgetSurface } from './WidgetSurface.js';
import { WidgetText } from './WidgetText.js';

const FACE_SIZE = 44;

function FaceOption({ option: { face, name, label, url }, colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={{ flex: 1, width: 0, alignItems: 'center', flexGap: SPACING.xs }}
    >
      <SvgWidget svg={drawFaceSvg(face)} style={{ width: FACE_SIZE, height: FACE_SIZE }} />
      <WidgetText text={name} size={12} color={colors.textSecondary} />
    </FlexWidget>
  );
}

export function CheckInWidget({ colors }) {
  const { title, url, faces } = getCheckInContent();
  return (
    <WidgetSurface
      gradient={colors.backgroundGradient}
      url={url}
      label={title}
      style={{ alignItems: 'center', justifyContent: 'center', flexGap: SPACING.md }}
    >
      <WidgetText text={title} size={18} weight="extraBold" color={colors.textPrimary} />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
        {faces.map((option) => (
          <FaceOption key={option.face} option={option} colors={colors} />
        ))}
      </FlexWidget>
    </WidgetSurface>
  );
}
