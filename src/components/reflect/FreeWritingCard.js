import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Button, HeroCard, Text } from '../ui/index.js';

export function FreeWritingCard() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <HeroCard style={styles.card}>
      <Text variant="title" color="onHero">
        {t('reflect.freeWriting.title')}
      </Text>
      <Text color="onHero">{t('reflect.freeWriting.message')}</Text>
      <Button
        label={t('reflect.freeWriting.action')}
        icon="create-outline"
        variant="onHero"
        isCompact
        onPress={() => router.push('/reflection/new')}
        style={styles.action}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  action: { alignSelf: 'flex-start', marginTop: SPACING.md },
});
