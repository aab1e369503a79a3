import { useTranslation } from 'react-i18next';
import { useNudgeStatus } from '../../hooks/nudges/useNudgeStatus.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';

/** Explains why nudges that are on cannot arrive. Otherwise it renders nothing. */
export function NudgePermissionBanner() {
  const { t } = useTranslation();
  const { nudges, linking } = useServices();
  const { isBlocked, permission } = useNudgeStatus();
  const isDenied = permission === 'denied';
  const [allowNotifications] = useAction(() =>
    isDenied ? linking.openSystemSettings() : nudges.requestPermission(),
  );
  if (!isBlocked) return null;
  const label = t(isDenied ? 'common.openSettings' : 'nudges.permission.allow');
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('nudges.permission.title')}
      message={t(`nudges.permission.${permission}`)}
      action={{ label, onPress: allowNotifications }}
    />
  );
}
