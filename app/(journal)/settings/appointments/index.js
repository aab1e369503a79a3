import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScheduleOverview } from '../../../../src/components/appointments/ScheduleOverview.js';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SkeletonCard,
} from '../../../../src/components/ui/index.js';
import { useRecords } from '../../../../src/hooks/useRecords.js';

export default function AppointmentsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const appointments = useRecords('appointments');
  const addAction = {
    label: t('appointments.add'),
    onPress: () => router.push('/settings/appointments/edit'),
  };
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('appointments.title')}
          trailing={<IconButton icon="add" {...addAction} />}
        />
      }
    >
      {appointments ? (
        <ScheduleOverview appointments={appointments} addAction={addAction} />
      ) : (
        <SkeletonCard />
      )}
    </Screen>
  );
}
