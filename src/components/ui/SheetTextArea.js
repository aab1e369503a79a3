import { StyleSheet } from 'react-native';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { TextField } from './TextField.js';

/** A sheet's only multiline field. Long text scrolls inside, so the caret clears the keyboard. */
export function SheetTextArea(props) {
  const { isLargeText } = useTheme();
  const isCompact = useIsHeightCompact();
  return (
    <TextField
      multiline
      isLabelHidden={isCompact && isLargeText}
      inputStyle={isCompact ? styles.compactInput : styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104, maxHeight: 168 },
  compactInput: { minHeight: 104, maxHeight: 104 },
});
