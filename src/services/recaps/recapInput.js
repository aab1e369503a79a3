import { selectRecapRecords } from 'afterword-functions/domain/recap';
import { hashText } from '../records/textHashes.js';

/** The collections on which a recap draws. */
export const RECAP_COLLECTIONS = [
  'appointments',
  'sessions',
  'keyMoments',
  'topics',
  'topicMentions',
  'reflections',
  'homework',
  'moodEntries',
  'recaps',
];

/** Returns a hash that changes with any record of the recap, and each day, as homework gets late. */
export function hashRecapInput({ journal, period, today }) {
  const { coveredSessions, ...selection } = selectRecapRecords(journal, period);
  const versions = [
    ...coveredSessions.map(({ record }) => record),
    ...Object.values(selection).flat(),
  ]
    .map(({ id, revision }) => `${id}:${revision}`)
    .sort();
  return hashText([today, period.startAt, ...versions].join());
}
