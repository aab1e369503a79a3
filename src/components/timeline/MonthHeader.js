import { useToday } from '../../hooks/useNow.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { SectionHeader } from '../ui/index.js';

/** A row of `insertMonthHeaders`. It names the year unless that is the current one. */
export function MonthHeader({ monthStartDate }) {
  const isCurrentYear = useToday().slice(0, 4) === monthStartDate.slice(0, 4);
  return (
    <SectionHeader title={formatLocalDate(monthStartDate, isCurrentYear ? 'MMMM' : 'MMMM yyyy')} />
  );
}
