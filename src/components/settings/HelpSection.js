import { useTranslation } from 'react-i18next';
import { LinkRow } from './LinkRow.js';
import { SettingsSection } from './SettingsSection.js';

export function HelpSection() {
  const { t } = useTranslation();
  return (
    <SettingsSection name="help">
      <LinkRow icon="help-buoy-outline" title={t('settings.crisis')} href="/crisis" />
      <LinkRow icon="book-outline" title={t('legal.disclaimer.short')} href="/legal/disclaimer" />
      <LinkRow icon="document-text-outline" title={t('legal.terms.short')} href="/legal/terms" />
    </SettingsSection>
  );
}
