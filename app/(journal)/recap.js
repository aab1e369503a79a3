import { getRecapId } from 'afterword-functions/domain/recap';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RecapScreen } from '../../src/components/recap/RecapScreen.js';
import { EmptyState, Screen, ScreenHeader, SkeletonCard } from '../../src/components/ui/index.js';
import { useCurrentOccurrence } from '../../src/hooks/appointments/useCurrentOccurrence.js';

export default function RecapRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const occurrence = useCurrentOccurrence();
  if (occurrence) return <RecapScreen key={getRecapId(occurrence)} occurrence={occurrence} />;
  return (
    <Screen header={<ScreenHeader title={t('recap.title')} />}>
      {occurrence === undefined ? (
        <SkeletonCard blockHeight={96} />
      ) : (
        <EmptyState
          icon="calendar"
          title={t('recap.noAppointment.title')}
          message={t('recap.noAppointment.message')}
          action={{
            label: t('recap.noAppointment.action'),
            onPress: () => router.push('/settings/appointments'),
          }}
        />
      )}
    </Screen>
  );
}
