import { FlexWidget } from 'react-native-android-widget';
import { SPACING } from '../../theme/metrics.js';
import { getShowingUpContent } from '../widgetContent.js';
import { WidgetSurface } from './WidgetSurface.js';
import { WidgetText } from './WidgetText.js';

const CIRCLE_SIZE = 32;

function CountRow({ row: { count, text, color }, colors }) {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: SPACING.sm }}>
      <FlexWidget
        style={{
          width: CIRCLE_SIZE,
          height: CIRCLE_SIZE,
          borderRadius: CIRCLE_SIZE / 2,
          backgroundColor: color,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <WidgetText text={String(count)} size={15} weight="extraBold" color={colors.onPastel} />
      </FlexWidget>
      <WidgetText text={text} size={12} weight="bold" color={colors.textPrimary} maxLines={2} />
    </FlexWidget>
  );
}

export function ShowingUpWidget({ week, colors }) {
  const { title, subtitle, rows, emptyText, label, url } = getShowingUpContent(week);
  return (
    <WidgetSurface
      gradient={colors.backgroundGradient}
      url={url}
      label={label}
      style={{ justifyContent: 'space-between' }}
    >
      <FlexWidget>
        <WidgetText text={title} size={17} weight="extraBold" color={colors.textPrimary} />
        <WidgetText text={subtitle} size={12} color={colors.textSecondary} />
      </FlexWidget>
      {rows.length === 0 ? (
        <WidgetText text={emptyText} size={13} color={colors.textSecondary} maxLines={3} />
      ) : (
        <FlexWidget style={{ flexGap: 6 }}>
          {rows.map((row) => (
            <CountRow key={row.text} row={row} colors={colors} />
          ))}
        </FlexWidget>
      )}
    </WidgetSurface>
  );
}
