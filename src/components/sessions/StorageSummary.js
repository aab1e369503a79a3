import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { Banner, HeroCard, Text } from '../ui/index.js';
import { formatByteCount } from './formatByteCount.js';

export function StorageSummary({ recordings }) {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const byteCount = recordings.reduce((total, recording) => total + recording.byteCount, 0);
  return (
    <>
      <HeroCard>
        <Text variant="sectionLabel" color="onHero">
          {t('sessions.storage.total')}
        </Text>
        <Text variant="display" color="onHero">
          {formatByteCount(byteCount)}
        </Text>
        <Text variant="label" color="onHero">
          {t('sessions.storage.summary', {
            count: recordings.length,
            available: formatByteCount(fileSystem.getAvailableBytes()),
          })}
        </Text>
      </HeroCard>
      <Banner
        tone="info"
        icon="phone-portrait-outline"
        title={t('sessions.audio.localTitle')}
        message={t('sessions.audio.localMessage')}
      />
    </>
  );
}
