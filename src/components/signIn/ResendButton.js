import { RESEND_DELAY_SEC } from 'afterword-functions/domain/signInInput';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../ui/index.js';

/** Counts down from when it mounts. It reads the clock, as timers stop while the user is in Mail. */
export function ResendButton({ onPress }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SEC);

  useEffect(() => {
    const readyAtMs = clock.now().getTime() + RESEND_DELAY_SEC * 1_000;
    const timer = setInterval(() => {
      setSeconds(Math.max(0, Math.ceil((readyAtMs - clock.now().getTime()) / 1_000)));
    }, 500);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Button
      variant="text"
      isCompact
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      isDisabled={seconds > 0}
      onPress={onPress}
    />
  );
}
