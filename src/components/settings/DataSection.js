import { useTranslation } from 'react-i18next';
import { useAudioByteCount } from '../../hooks/privacy/useAudioByteCount.js';
import { formatByteCount } from '../sessions/formatByteCount.js';
import { LinkRow } from './LinkRow.js';
import { SettingsSection } from './SettingsSection.js';

export function DataSection() {
  const { t } = useTranslation();
  const audioByteCount = useAudioByteCount();
  return (
    <SettingsSection name="data">
      <LinkRow icon="download-outline" title={t('privacy.export.header')} href="/settings/export" />
      <LinkRow
        icon="phone-portrait-outline"
        title={t('settings.storage')}
        value={audioByteCount > 0 && formatByteCount(audioByteCount)}
        href="/settings/storage"
      />
      <LinkRow
        icon="shield-checkmark-outline"
        title={t('legal.privacy.short')}
        href="/legal/privacy"
      />
    </SettingsSection>
  );
}
