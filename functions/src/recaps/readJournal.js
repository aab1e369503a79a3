import { listCoveredSessions, MAX_COVERED_SESSION_COUNT } from '../../domain/recap.js';
import { toRecord } from '../firestore/userRecords.js';

/** These bound the reads of a recap after a long break. The newest records are kept. */
const MAX_SESSION_COUNT = 20;
const MAX_REFLECTION_COUNT = 50;
const MAX_RECORD_COUNT = 300;

export async function readRecords(query) {
  const snapshot = await query.get();
  return snapshot.docs.map(toRecord).filter((record) => !record.isDeleted);
}

function readNewest(query, field, count) {
  return readRecords(query.orderBy(field, 'desc').limit(count));
}

/** Reads, by collection, a superset of the records that `selectRecapRecords` keeps for `period`. */
export async function readJournal(userRef, period) {
  const readSince = (collection, field, count = MAX_RECORD_COUNT) =>
    readNewest(userRef.collection(collection).where(field, '>=', period.startAt), field, count);
  const readMatching = (collection, field, values) =>
    values.length === 0
      ? []
      : readRecords(userRef.collection(collection).where(field, 'in', values));
  const notesQuery = userRef.collection('reflections').where('kind', '==', 'sessionNote');

  const [sessions, sessionNotes, recentReflections] = await Promise.all([
    readNewest(userRef.collection('sessions'), 'recordedAt', MAX_SESSION_COUNT),
    readNewest(notesQuery, 'createdAt', MAX_COVERED_SESSION_COUNT),
    readSince('reflections', 'createdAt', MAX_REFLECTION_COUNT),
  ]);
  const reflections = [
    ...sessionNotes,
    ...recentReflections.filter(({ kind }) => kind === 'reflection'),
  ];
  const coveredIds = listCoveredSessions({ sessions, reflections }, period).map(
    ({ record }) => record.id,
  );
  const [keyMoments, coveredMentions, recentMentions, topics, open, done, moodEntries] =
    await Promise.all([
      readMatching('keyMoments', 'sessionId', coveredIds),
      readMatching('topicMentions', 'sourceId', coveredIds),
      readSince('topicMentions', 'at'),
      readRecords(userRef.collection('topics')),
      readMatching('homework', 'status', ['open']),
      readSince('homework', 'doneAt'),
      readSince('moodEntries', 'at'),
    ]);
  const topicMentions = [
    ...coveredMentions,
    ...recentMentions.filter(({ sourceId }) => !coveredIds.includes(sourceId)),
  ];
  const homework = [...open, ...done.filter(({ status }) => status === 'done')];
  return { sessions, reflections, keyMoments, topics, topicMentions, homework, moodEntries };
}
