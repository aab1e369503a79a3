import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

const TITLE_TYPE = { maxScale: 1.25 };

/**
 * A form in a sheet. Save awaits `onSave` if `isEdited`, then closes. While `hasUnsavedText`, a
 * stray gesture keeps the sheet open, and Cancel and Android's Back ask before `onDiscard`.
 */
export function EditSheet({
  title,
  isEdited,
  hasUnsavedText = isEdited,
  isValid,
  onSave,
  onDiscard,
  children,
}) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isCompact = useIsHeightCompact();
  const promptToDiscard = useDiscardPrompt(onDiscard);
  const [saveChanges, isSaving] = useAction(async () => {
    if (isEdited) await onSave();
    goBack();
  });

  const handleBack = useEffectEvent(promptToDiscard);
  useEffect(() => {
    if (hasUnsavedText && isFocused) return backButton.intercept(() => handleBack());
  }, [backButton, hasUnsavedText, isFocused]);

  const saveProps = { label: t('common.save'), isDisabled: !isValid, onPress: saveChanges };
  return (
    <Sheet isDismissible={!hasUnsavedText} onClose={goBack}>
      {/* Above a keyboard, Save replaces the title, since the end of the form is out of sight. */}
      <View style={styles.header}>
        {!isCompact && (
          <Text role="heading" variant="heading" typography={TITLE_TYPE} style={styles.title}>
            {title}
          </Text>
        )}
        <Button
          label={t('common.cancel')}
          variant="text"
          onPress={hasUnsavedText ? promptToDiscard : goBack}
        />
        {isCompact && <Button variant="solid" isCompact {...saveProps} />}
      </View>
      {children}
      {!isCompact && <Button isLoading={isSaving} {...saveProps} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  title: { flex: 1 },
});
