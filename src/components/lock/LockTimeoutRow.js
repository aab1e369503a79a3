import { useTranslation } from 'react-i18next';
import { useLockSettings } from '../../hooks/privacy/useLockSettings.js';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { DEFAULT_LOCK_TIMEOUT_MS } from '../../services/lock/lockTimeout.js';
import { ListRow } from '../ui/index.js';

const MINUTE_COUNT = DEFAULT_LOCK_TIMEOUT_MS / 60_000;

export function LockTimeoutRow() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { choose } = useFeedback();
  const { lockTimeoutMs } = useLockSettings();
  const [chooseTimeout] = useAction(async () => {
    const timeoutMs = await choose({
      title: t('lock.timeout.title'),
      message: t('lock.timeout.message'),
      options: [
        { value: 0, label: t('lock.timeout.immediately'), icon: 'flash-outline' },
        {
          value: DEFAULT_LOCK_TIMEOUT_MS,
          label: t('lock.timeout.minutes', { count: MINUTE_COUNT }),
          icon: 'timer-outline',
        },
      ],
    });
    if (timeoutMs !== null) await lock.setLockTimeout(timeoutMs);
  });
  const valueKey = lockTimeoutMs === 0 ? 'immediately' : 'shortMinutes';
  return (
    <ListRow
      icon="timer-outline"
      title={t('lock.timeout.title')}
      value={t(`lock.timeout.${valueKey}`, { count: MINUTE_COUNT })}
      onPress={chooseTimeout}
    />
  );
}
