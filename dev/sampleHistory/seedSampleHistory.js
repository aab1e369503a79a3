import { getLocalDate } from 'afterword-functions/domain/localDates';
import { buildSampleHistory } from './buildSampleHistory.js';

/** Writes sample history for the signed-in user, on Plus, and syncs it to the phone. */
export async function seedSampleHistory({ services, admin, ...counts }) {
  const { uid, clock, sync } = services;
  const timeZone = services.getTimeZone();
  const today = getLocalDate(clock.now(), timeZone);
  const history = buildSampleHistory({ today, timeZone, ...counts });
  const planRenewsAt = `${Number(today.slice(0, 4)) + 1}-05-07T12:00:00.000Z`;
  await Promise.all(
    Object.entries({ ...history, profile: [{ plan: 'plus', planRenewsAt }] }).map(
      ([collection, records]) => admin.writeRecords(uid, collection, records),
    ),
  );
  await sync.syncNow();
}
