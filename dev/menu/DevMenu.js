import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text } from '../../src/components/ui/index.js';
import { useServices } from '../../src/hooks/useServices.js';
import { useTheme } from '../../src/theme/ThemeProvider.js';
import { CONTROL_GROUPS } from './controlGroups.js';

/** A handle on the right edge that opens the development controls. */
export function DevMenu({ admin }) {
  const services = useServices();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runControl(control) {
    try {
      await control.run({ services, admin });
      setErrorMessage(null);
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(`${control.label}: ${error.message}`);
    }
  }

  if (!isOpen) {
    return (
      <Pressable
        id="dev-menu"
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.inverseSurface }]}
      >
        <Icon name="construct" size={12} color="onInverse" />
      </Pressable>
    );
  }
  return (
    <Card style={styles.panel}>
      <ScrollView contentContainerStyle={styles.groups}>
        {CONTROL_GROUPS.map(({ title, controls }) => (
          <View key={title} style={styles.controls}>
            <Text variant="sectionLabel" color="textSecondary" style={styles.title}>
              {title}
            </Text>
            {controls.map((control) => (
              <Button
                key={control.label}
                label={control.label}
                variant="muted"
                isCompact
                onPress={() => runControl(control)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      {errorMessage && <Text color="danger">{errorMessage}</Text>}
      <Button label="Close dev menu" variant="secondary" onPress={() => setIsOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '55%',
    paddingVertical: 16,
    paddingHorizontal: 3,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    opacity: 0.6,
  },
  panel: { position: 'absolute', left: 12, right: 12, bottom: 32, maxHeight: '80%' },
  groups: { gap: 16 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%' },
});
