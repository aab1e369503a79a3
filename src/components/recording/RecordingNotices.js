import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../hooks/recording/useStorageAction.js';
import { Banner } from '../ui/index.js';

/** More would push the timer off the screen. */
const MAX_NOTICE_COUNT = 2;

/** Most urgent first. */
const NOTICES = [
  { name: 'saveFailed', isAboutStorage: true, applies: (state) => state.hasSaveFailed },
  { name: 'interrupted', icon: 'call-outline', applies: (state) => state.status === 'interrupted' },
  {
    name: 'storageFull',
    icon: 'server-outline',
    isAboutStorage: true,
    applies: (state) => state.pauseReason === 'storageFull',
  },
  {
    name: 'recovered',
    icon: 'shield-checkmark-outline',
    tone: 'info',
    applies: (state) => state.pauseReason === 'recovered',
  },
  { name: 'silent', icon: 'mic-off-outline', applies: (state) => state.isSilent },
  { name: 'nearLimit', icon: 'hourglass-outline', applies: (state) => state.isNearLimit },
  {
    name: 'foregroundOnly',
    icon: 'phone-portrait-outline',
    applies: (state) => state.status === 'recording' && !state.canRecordInBackground,
  },
  {
    name: 'gap',
    icon: 'information-circle-outline',
    tone: 'info',
    applies: (state) => state.status === 'recording' && state.hasGap,
  },
];

export function RecordingNotices({ state }) {
  const { t } = useTranslation();
  const storageAction = useStorageAction();
  const notices = NOTICES.filter(({ applies }) => applies(state)).slice(0, MAX_NOTICE_COUNT);
  return notices.map((notice) => (
    <Banner
      key={notice.name}
      icon={notice.icon}
      tone={notice.tone}
      title={t(`recording.notice.${notice.name}.title`)}
      message={t(`recording.notice.${notice.name}.message`)}
      action={notice.isAboutStorage ? storageAction : undefined}
    />
  ));
}
