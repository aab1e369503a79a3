import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';

/** Says once that audio stays on this phone, and always why a session does not play. */
export function AudioNotice({ progress }) {
  const { t } = useTranslation();
  const { userPreferences } = useServices();
  const isDismissed = useStore(userPreferences.store, (state) => state.isAudioNoticeDismissed);
  const [dismissNotice] = useAction(() => userPreferences.update({ isAudioNoticeDismissed: true }));

  if (!progress.hasAudio) {
    const reason = progress.isAudioDeleted ? 'deleted' : 'onOtherPhone';
    return (
      <Banner tone="info" icon="volume-mute-outline" message={t(`sessions.audio.${reason}`)} />
    );
  }
  if (isDismissed) return null;
  return (
    <Banner
      tone="info"
      icon="phone-portrait-outline"
      title={t('sessions.audio.localTitle')}
      message={t('sessions.audio.localMessage')}
      action={{ label: t('sessions.audio.dismiss'), onPress: dismissNotice }}
    />
  );
}
