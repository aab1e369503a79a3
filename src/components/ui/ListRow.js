import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from './Icon.js';
import { IconBadge } from './IconBadge.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A word as long as "Appointments" must fit on one line of a 320 pt screen. */
const TITLE_TYPE = { maxScale: 1.75 };

/**
 * One row of a ListGroup. With `onPress` it is a button and ends in a chevron.
 * `leading` replaces the icon tile, and `trailing` replaces the chevron.
 */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...props
}) {
  const { isLargeText } = useTheme();
  const valueText = value ? (
    <Text variant="caption" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      {leading}
      {icon && !isLargeText && (
        <IconBadge icon={icon} color={isDestructive ? 'danger' : 'primary'} />
      )}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          typography={TITLE_TYPE}
          color={isDestructive ? 'danger' : 'textPrimary'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      pressedScale={0.99}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: 9,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
