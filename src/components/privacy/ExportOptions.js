import { useTranslation } from 'react-i18next';
import { useAudioByteCount } from '../../hooks/privacy/useAudioByteCount.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatByteCount } from '../sessions/formatByteCount.js';
import { Banner, Button, ListGroup, ListRow, SwitchRow } from '../ui/index.js';
import { TaskScreen } from './TaskScreen.js';

/** `failure` is `failed`, `noSpace` or null. */
export function ExportOptions({ failure, includesAudio, onChangeAudio, onStart }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const audioByteCount = useAudioByteCount();
  return (
    <TaskScreen
      header={t('privacy.export.header')}
      icon="download"
      pastel="blue"
      title={t('privacy.export.title')}
      message={t('privacy.export.message')}
      footer={<Button label={t('privacy.export.start')} onPress={onStart} />}
    >
      {failure && <Banner {...t(`privacy.export.${failure}`, { returnObjects: true })} />}
      {!isOnline && (
        <Banner
          tone="info"
          icon="cloud-offline-outline"
          title={t('privacy.export.offlineTitle')}
          message={t('privacy.export.offline')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="book-outline"
          title={t('privacy.export.journal')}
          subtitle={t('privacy.export.journalSubtitle')}
        />
        <ListRow
          icon="documents-outline"
          title={t('privacy.export.data')}
          subtitle={t('privacy.export.dataSubtitle')}
        />
        {audioByteCount > 0 && (
          <SwitchRow
            icon="mic-outline"
            title={t('privacy.export.audio')}
            subtitle={t('privacy.export.audioSubtitle', { size: formatByteCount(audioByteCount) })}
            isOn={includesAudio}
            onChange={onChangeAudio}
          />
        )}
      </ListGroup>
      <Banner tone="info" icon="lock-open-outline" message={t('privacy.export.notEncrypted')} />
    </TaskScreen>
  );
}
