import { useRecords } from '../../hooks/useRecords.js';
import { HomeworkSection } from '../homework/HomeworkSection.js';
import { TodayPromptCard } from '../reflect/TodayPromptCard.js';
import { SkeletonCard } from '../ui/index.js';
import { PrivacyNote } from './PrivacyNote.js';

/** The lower part of Home. It mounts after the hero, whose records it would otherwise delay. */
export function HomeSections({ onCompleteHomework }) {
  const appointments = useRecords('appointments');
  const sessions = useRecords('sessions');
  if (appointments === undefined || sessions === undefined) return <SkeletonCard />;
  return (
    <>
      <TodayPromptCard />
      <HomeworkSection sessions={sessions} onComplete={onCompleteHomework} />
      {sessions.length === 0 && <PrivacyNote />}
    </>
  );
}
