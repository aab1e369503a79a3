import { countDaysBetween } from 'afterword-functions/domain/localDates';
import { isRecapDue } from 'afterword-functions/domain/recap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOccurrenceFormat } from '../../hooks/appointments/useOccurrenceFormat.js';
import { useFieldAboveKeyboard } from '../../hooks/recap/useFieldAboveKeyboard.js';
import { useRecapView } from '../../hooks/recap/useRecapView.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useRefresh } from '../../hooks/useRefresh.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { PageIntro, Screen, ScreenHeader, SectionHeader, SkeletonCard } from '../ui/index.js';
import { BringUpList } from './BringUpList.js';
import { ProgressCards } from './ProgressCards.js';
import { RecapNotes } from './RecapNotes.js';
import { RecapSummary } from './RecapSummary.js';

const HEADING_KEYS_BY_DAY_COUNT = ['today', 'tomorrow'];

/** In the last 24 hours the recap comes first. Earlier in the week the notes do. */
export function RecapScreen({ occurrence }) {
  const { t } = useTranslation();
  const { formatOccurrence } = useOccurrenceFormat();
  const view = useRecapView(occurrence);
  const now = useNow();
  const [isDue] = useState(() => isRecapDue({ occurrence, now }));
  const { scrollProps, fieldProps } = useFieldAboveKeyboard();
  const dayCount = countDaysBetween(useToday(), occurrence.date);
  const headingKey = HEADING_KEYS_BY_DAY_COUNT[Math.max(dayCount, 0)] ?? 'later';
  const day = formatLocalDate(occurrence.date, dayCount < 7 ? 'EEEE' : 'MMMM d');

  const notes = view && (
    <RecapNotes
      previousOccurrence={view.previousOccurrence}
      occurrence={occurrence}
      fieldProps={fieldProps}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('recap.title')} />}
      refresh={useRefresh()}
      {...scrollProps}
    >
      <PageIntro
        title={t(`recap.heading.${headingKey}`)}
        message={formatOccurrence(occurrence, day)}
      />
      {view ? (
        <>
          {!isDue && notes}
          {!isDue && <SectionHeader title={t('recap.soFar')} />}
          <RecapSummary view={view} />
          <ProgressCards view={view} />
          <BringUpList markedItems={view.markedItems} suggestedItems={view.suggestedItems} />
          {isDue && notes}
        </>
      ) : (
        <SkeletonCard blockHeight={96} />
      )}
    </Screen>
  );
}
