import { countCharacters } from 'afterword-functions/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { useTypography } from '../../theme/useTypography.js';
import { Text } from './Text.js';

/**
 * A labelled input with its `hint` or `error` below. Text past `characterLimit` is kept and
 * reported, never cut; the form must disable saving. Other props reach the TextInput.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit = Infinity,
  value,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { style: fontStyle, maxFontSizeMultiplier } = useTypography('body');
  const [isFocused, setIsFocused] = useState(false);
  const excess = value.length > characterLimit ? countCharacters(value) - characterLimit : 0;
  const message = excess > 0 ? t('common.tooLong', { excess, limit: characterLimit }) : error;
  const restingColor = isFocused ? colors.primary : colors.border;
  useVoiceOverAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        value={value}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.textSecondary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle,
          props.multiline ? styles.multiline : styles.singleLine,
          { color: colors.textPrimary, backgroundColor: colors.surface },
          { borderColor: message ? colors.danger : restingColor },
          inputStyle,
        ]}
        {...props}
      />
      {message || hint ? (
        <Text
          role={message ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
          variant="caption"
          color={message ? 'danger' : 'textSecondary'}
        >
          {message || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 54,
    borderWidth: 1.5,
    borderRadius: RADIUS.medium,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // iOS misplaces single-line text that has a line height.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
