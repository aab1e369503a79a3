import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../hooks/recording/useStorageAction.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';

/** Says why the microphone did not start, and how to fix it. */
export function CaptureFailure({ failure }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const [openSettings] = useAction(() => linking.openSystemSettings());
  const actions = {
    permissionDenied: { label: t('common.openSettings'), onPress: openSettings },
    storageFull: useStorageAction(),
  };
  return (
    <Banner
      icon="mic-off-outline"
      title={t(`recording.failure.${failure}.title`)}
      message={t(`recording.failure.${failure}.message`)}
      action={actions[failure]}
    />
  );
}
