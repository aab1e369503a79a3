import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { SPACING } from '../../theme/metrics.js';
import { formatByteCount } from '../sessions/formatByteCount.js';
import { Banner, Button, Card, Text } from '../ui/index.js';
import { TaskScreen } from './TaskScreen.js';

const LISTED_COUNTS = [
  'sessions',
  'recordings',
  'reflections',
  'drafts',
  'homework',
  'moodEntries',
];

function Fact({ label, value }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.fact}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export function ExportResult({ manifest, byteCount, onShare }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { counts, isPhoneOnly, unreadableChunkCount } = manifest;
  const footer = (
    <>
      <Button label={t('privacy.export.share')} icon="share-outline" onPress={onShare} />
      <Button label={t('common.done')} variant="secondary" onPress={goBack} />
    </>
  );
  return (
    <TaskScreen
      header={t('privacy.export.header')}
      icon="checkmark"
      pastel="mint"
      title={t('privacy.export.ready')}
      message={t('privacy.export.readyMessage')}
      footer={footer}
    >
      {isPhoneOnly && (
        <Banner
          icon="cloud-offline-outline"
          title={t('privacy.export.phoneOnlyTitle')}
          message={t('privacy.export.phoneOnly')}
        />
      )}
      {unreadableChunkCount > 0 && (
        <Banner message={t('privacy.export.unreadableAudio', { count: unreadableChunkCount })} />
      )}
      <Card>
        {LISTED_COUNTS.filter((name) => counts[name] > 0).map((name) => (
          <Fact
            key={name}
            label={t(`privacy.export.counts.${name}`)}
            value={t('privacy.export.count', { count: counts[name] })}
          />
        ))}
        <Fact label={t('privacy.export.fileSize')} value={formatByteCount(byteCount)} />
      </Card>
    </TaskScreen>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
