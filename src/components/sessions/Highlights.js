import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { Banner, SectionHeader, SkeletonCard } from '../ui/index.js';
import { KeyMomentCard } from './KeyMomentCard.js';
import { SuggestedHomeworkCard } from './SuggestedHomeworkCard.js';

/** A session's key moments, undefined while they load, and its homework. */
export function Highlights({ sessionId, moments, ...cardProps }) {
  const { t } = useTranslation();
  const homework = (useRecords('homework') ?? [])
    .filter((item) => item.sessionId === sessionId && item.status !== 'dismissed')
    .sort((a, b) => a.startSec - b.startSec);
  return (
    <>
      <SectionHeader title={t('sessions.moments.title')} />
      {moments === undefined && <SkeletonCard />}
      {moments?.length === 0 && (
        <Banner
          tone="info"
          icon="bookmark-outline"
          title={t('sessions.moments.emptyTitle')}
          message={t('sessions.moments.emptyMessage')}
        />
      )}
      {moments?.map((moment) => (
        <KeyMomentCard key={moment.id} moment={moment} {...cardProps} />
      ))}
      {homework.length > 0 && <SectionHeader title={t('sessions.homework.title')} />}
      {homework.map((item) => (
        <SuggestedHomeworkCard key={item.id} item={item} {...cardProps} />
      ))}
    </>
  );
}
