import { Redirect, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMicrophoneAction } from '../../hooks/recording/useMicrophoneAction.js';
import { useRecordableSec } from '../../hooks/recording/useRecordableSec.js';
import { useAction } from '../../hooks/useAction.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { AllowanceCard } from '../subscription/AllowanceCard.js';
import { Button, CheckboxCard, Screen, ScreenHeader } from '../ui/index.js';
import { CaptureFailure } from './CaptureFailure.js';
import { ConsentGuide } from './ConsentGuide.js';
import { LowStorageNotice } from './LowStorageNotice.js';

/** A double session, with time to run over. */
const LOW_STORAGE_SEC = 7_200;

/** Asks for the therapist's consent, which is never remembered, and starts the recording. */
export function ConsentView() {
  const { t } = useTranslation();
  const router = useRouter();
  const { recording, appointments } = useServices();
  const { canRecord } = usePlan();
  const recordableSec = useRecordableSec();
  const [hasConsent, setHasConsent] = useState(false);
  const findAppointmentId = async () => (await appointments.findNearest())?.appointmentId ?? null;
  const begin = useMicrophoneAction(async () =>
    recording.begin({ appointmentId: await findAppointmentId() }),
  );
  const [openSessionNote] = useAction(async () => {
    const appointmentId = await findAppointmentId();
    const params = { kind: 'sessionNote', ...(appointmentId && { appointmentId }) };
    router.replace({ pathname: '/reflection/new', params });
  });
  if (!canRecord) return <Redirect href="/paywall?next=record" />;

  const isStorageLow = recordableSec < LOW_STORAGE_SEC;
  const footer = (
    <>
      {begin.failure && <CaptureFailure failure={begin.failure} />}
      {!begin.failure && isStorageLow && <LowStorageNotice recordableSec={recordableSec} />}
      <CheckboxCard
        label={t('recording.consent.agreed')}
        isChecked={hasConsent}
        isSelected={hasConsent}
        onChange={setHasConsent}
      />
      <Button
        icon="mic"
        label={t('recording.consent.start')}
        isDisabled={!hasConsent}
        isLoading={begin.isRunning}
        onPress={begin.run}
      />
      <Button
        variant="text"
        label={t('recording.consent.skip')}
        onPress={openSessionNote}
        style={styles.skip}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader exit="close" title={t('recording.consent.screenTitle')} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <ConsentGuide isCompact={begin.failure !== null || isStorageLow} />
      <AllowanceCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  skip: { marginVertical: -SPACING.sm },
});
