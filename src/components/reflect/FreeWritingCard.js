import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, HeroCard, Text } from '../ui/index.js';
import { getEditorLink } from './editorLinks.js';

/** Also offers a session note, since Record leads to the paywall once the allowance is spent. */
export function FreeWritingCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { appointments } = useServices();
  const [openSessionNote] = useAction(async () => {
    const occurrence = await appointments.findNearest();
    router.push(getEditorLink({ kind: 'sessionNote', appointmentId: occurrence?.appointmentId }));
  });
  return (
    <HeroCard style={styles.card}>
      <Text variant="title" color="onHero">
        {t('reflect.freeWriting.title')}
      </Text>
      <Text color="onHero">{t('reflect.freeWriting.message')}</Text>
      <View style={styles.actions}>
        <Button
          label={t('reflect.freeWriting.action')}
          icon="create-outline"
          variant="onHero"
          isCompact
          onPress={() => router.push('/reflection/new')}
        />
        <Button
          label={t('reflect.kinds.sessionNote')}
          variant="onHero"
          isCompact
          onPress={openSessionNote}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
});
