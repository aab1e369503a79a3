import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import { i18n } from '../../locales/i18n.js';

export const LIMIT_WARNING_SEC = MAX_SESSION_SEC - 600;
export const LIMIT_WARNING_ID = 'recording-limit';

/**
 * Schedules the notification that warns of the time limit while audio is being recorded, and
 * cancels it otherwise. The system delivers it, because a locked phone shows no screen of the app
 * and may run no timer.
 */
export async function updateLimitWarning({ nudgeSender, clock }, { isRecording, durationSec }) {
  const delaySec = LIMIT_WARNING_SEC - durationSec;
  if (isRecording && delaySec > 0) {
    await nudgeSender.schedule({
      id: LIMIT_WARNING_ID,
      title: i18n.t('recording.limitNotification.title'),
      body: i18n.t('recording.limitNotification.message'),
      url: '/',
      scheduledFor: new Date(clock.now().getTime() + delaySec * 1000).toISOString(),
    });
  } else if ((await nudgeSender.listScheduledIds()).includes(LIMIT_WARNING_ID)) {
    await nudgeSender.cancel(LIMIT_WARNING_ID);
  }
}
