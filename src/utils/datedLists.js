import { getInstant, getLocalDate } from 'afterword-functions/domain/localDates';

/**
 * Returns `items`, which are sorted newest first, with `{ id, monthStartDate }` before each month.
 * The time zone is applied once a month, since conversions are slow on the phone.
 */
export function insertMonthHeaders(items, timeZone, getItemInstant = (item) => item.at) {
  const rows = [];
  let monthStartAt = null;
  for (const item of items) {
    const instant = getItemInstant(item);
    if (monthStartAt === null || instant < monthStartAt) {
      const monthStartDate = `${getLocalDate(instant, timeZone).slice(0, 7)}-01`;
      monthStartAt = getInstant({ localDate: monthStartDate, timeZone }).toISOString();
      rows.push({ id: monthStartDate, monthStartDate });
    }
    rows.push(item);
  }
  return rows;
}
