import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { ListRow } from '../ui/index.js';
import { LinkRow } from './LinkRow.js';
import { SettingsSection } from './SettingsSection.js';

export function AccountSection() {
  const { t } = useTranslation();
  const { user } = useServices();
  return (
    <SettingsSection name="account">
      <ListRow icon="person-outline" title={t('settings.email')} subtitle={user.email} />
      <LinkRow icon="key-outline" title={t('settings.password')} href="/settings/password" />
      <LinkRow
        icon="log-out-outline"
        title={t('privacy.signOut.header')}
        href="/settings/sign-out"
      />
      <LinkRow
        icon="trash-outline"
        title={t('privacy.deletion.header')}
        isDestructive
        href="/settings/delete-account"
      />
    </SettingsSection>
  );
}
