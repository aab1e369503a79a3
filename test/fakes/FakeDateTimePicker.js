import { StyleSheet, TextInput } from 'react-native';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };

/** Takes the value as text, in an input labelled "<label> picker". */
export function FakeDateTimePicker({ label, mode, value, accentColor, onChange }) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      defaultValue={value}
      onChangeText={(text) => VALUE_PATTERNS[mode].test(text) && onChange(text)}
      style={[styles.input, { color: accentColor }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 44, fontSize: 20, textAlign: 'center' },
});
