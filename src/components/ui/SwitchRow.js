import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { ListRow } from './ListRow.js';

/** A ListRow with the platform's switch. The whole row is the control. */
export function SwitchRow({ isOn, onChange, title, ...props }) {
  const { colors } = useTheme();
  const { Switch } = useServices();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
            thumbColor={colors.onHero}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
