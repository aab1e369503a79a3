import { useTranslation } from 'react-i18next';
import { useMoodHistory } from '../../hooks/mood/useMoodHistory.js';
import { useToday } from '../../hooks/useNow.js';
import { useRefresh } from '../../hooks/useRefresh.js';
import { Banner, ListScreen, SectionHeader, SegmentedControl } from '../ui/index.js';
import { formatMonth } from './CalendarHeader.js';
import { MoodCalendar } from './MoodCalendar.js';
import { MoodEntryCard } from './MoodEntryCard.js';
import { MoodSummaryCard } from './MoodSummaryCard.js';
import { MoodTrendCard } from './MoodTrendCard.js';

const PERIODS = ['month', 'year', 'all'];

function renderEntry({ item }) {
  return <MoodEntryCard entry={item} />;
}

/** The mood history of a user who has `entries`. */
export function MoodHistoryList({ header, entries }) {
  const { t } = useTranslation();
  const today = useToday();
  const refresh = useRefresh();
  const history = useMoodHistory(entries);
  const { period, selectedFace, month } = history;
  return (
    <ListScreen
      header={header}
      refresh={refresh}
      data={history.listEntries}
      renderItem={renderEntry}
    >
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`mood.periods.${value}`) }))}
        value={period}
        onChange={history.setPeriod}
      />
      <MoodSummaryCard
        period={period}
        faceCounts={history.faceCounts}
        selectedFace={selectedFace}
        onToggleFace={history.toggleFace}
      />
      <MoodCalendar
        month={month}
        entries={history.monthEntries}
        selectedFace={selectedFace}
        onChangeMonth={history.setMonth}
      />
      <MoodTrendCard period={period} entries={history.periodEntries} />
      {selectedFace === null ? (
        <SectionHeader title={t('mood.history.monthList', { month: formatMonth(month, today) })} />
      ) : (
        <SectionHeader
          title={t('mood.history.faceList', {
            face: t(`common.faces.${selectedFace}`),
            period: t(`mood.periods.${period}`),
          })}
          action={{ label: t('mood.history.showAll'), onPress: () => history.toggleFace(null) }}
        />
      )}
      {history.listEntries.length === 0 && (
        <Banner tone="info" icon="calendar-outline" message={t('mood.history.emptyList')} />
      )}
    </ListScreen>
  );
}
