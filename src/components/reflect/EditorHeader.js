import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, IconButton, Text } from '../ui/index.js';

/** Closing asks nothing, because the text is kept as a draft. */
export function EditorHeader({ editor }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { drafts, haptics } = useServices();
  const hasDraft = useStore(editor.store, (state) => state.hasDraft);
  const writeStatus = useStore(drafts.store, (state) => state.writeStatus);
  const [saveReflection, isSaving] = useAction(async () => {
    const reflection = await editor.save();
    haptics.play(reflection ? 'success' : 'warning');
    if (reflection === null) return;
    if (editor.isNew) router.replace(`/reflection/${reflection.id}`);
    else goBack();
  });

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      <Text
        variant="caption"
        typography={{ maxScale: 1.3 }}
        color={writeStatus === 'failed' ? 'warning' : 'textSecondary'}
        align="center"
        style={styles.status}
      >
        {hasDraft ? t(`reflect.editor.draftStatus.${writeStatus}`) : ''}
      </Text>
      <Button
        label={t('common.save')}
        variant="solid"
        isCompact
        isDisabled={!hasDraft || isSaving}
        onPress={saveReflection}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: { flex: 1 },
  save: { paddingHorizontal: SPACING.xl },
});
