import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHasAudio } from '../../hooks/homework/useHasAudio.js';
import { SuggestedHomeworkCard } from '../sessions/SuggestedHomeworkCard.js';
import { ListGroup, SectionHeader } from '../ui/index.js';
import { HomeworkRow } from './HomeworkRow.js';
import { getPlaybackLink } from './HomeworkSource.js';

function Suggestion({ item }) {
  const router = useRouter();
  const hasAudio = useHasAudio(item.sessionId);
  const openSource = () => router.push(getPlaybackLink(item));
  return <SuggestedHomeworkCard item={item} hasAudio={hasAudio} onOpenOffset={openSource} />;
}

/** `row` is a homework record, or `{ section }` for the header above a group of them. */
export function HomeworkListItem({ row, onComplete }) {
  const { t } = useTranslation();
  if (row.section) return <SectionHeader title={t(`homework.sections.${row.section}`)} />;
  if (row.status === 'suggested') return <Suggestion item={row} />;
  return (
    <ListGroup>
      <HomeworkRow item={row} onComplete={onComplete} />
    </ListGroup>
  );
}
