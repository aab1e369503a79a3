import { isRecapDue } from 'afterword-functions/domain/recap';
import { useStore } from 'zustand';
import { useCurrentOccurrence } from '../../hooks/appointments/useCurrentOccurrence.js';
import { useRecapUpdates } from '../../hooks/recap/useRecapUpdates.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { SkeletonCard } from '../ui/index.js';
import { MessageHero } from './MessageHero.js';
import { NextAppointmentCard } from './NextAppointmentCard.js';
import { ScheduleHero } from './ScheduleHero.js';

function HeroSkeleton() {
  return <SkeletonCard lineWidths={['40%', '76%']} blockHeight={60} />;
}

/** Only this branch loads reflections, so an account with recordings launches without them. */
function HeroWithoutRecordings({ occurrence }) {
  const { sync } = useServices();
  const isRestored = useStore(sync.store, (state) => state.isRestored);
  const reflections = useRecords('reflections');
  if (!isRestored) return null;
  if (reflections === undefined) return <HeroSkeleton />;
  if (reflections.some(({ kind }) => kind === 'sessionNote'))
    return <ScheduleHero occurrence={occurrence} />;
  return (
    <>
      <MessageHero name="firstSession" icon="mic" url="/record" />
      <NextAppointmentCard occurrence={occurrence} />
    </>
  );
}

/** The top of Home. A due recap is generated from here, so that it can later be read offline. */
export function HomeHero() {
  const sessions = useRecords('sessions');
  const occurrence = useCurrentOccurrence();
  const now = useNow();
  useRecapUpdates(occurrence && isRecapDue({ occurrence, now }) ? occurrence : null);
  if (sessions === undefined || occurrence === undefined) return <HeroSkeleton />;
  if (sessions.length === 0) return <HeroWithoutRecordings occurrence={occurrence} />;
  return <ScheduleHero occurrence={occurrence} />;
}
