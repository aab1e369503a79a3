import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SessionDetail } from '../../../src/components/sessions/SessionDetail.js';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonCard,
} from '../../../src/components/ui/index.js';
import { useRecord } from '../../../src/hooks/useRecords.js';

/** `/session/<id>?atSec=<seconds>&view=<highlights or transcript>&play=1` */
export default function SessionRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, atSec, view, play } = useLocalSearchParams();
  const session = useRecord('sessions', id);

  if (session) {
    return (
      <SessionDetail
        key={id}
        session={session}
        atSec={Number(atSec) || 0}
        shouldPlay={play === '1'}
        view={view === 'transcript' ? 'transcript' : 'highlights'}
        onChangeView={(nextView) => router.setParams({ view: nextView })}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      {session === undefined ? (
        <SkeletonCard blockHeight={200} />
      ) : (
        <EmptyState
          icon="albums"
          title={t('sessions.missing.title')}
          message={t('sessions.missing.message')}
          action={{
            label: t('sessions.missing.action'),
            onPress: () => router.dismissTo('/sessions'),
          }}
        />
      )}
    </Screen>
  );
}
