import { addLocalDays, getInstant } from 'afterword-functions/domain/localDates';
import { createSessionTitle } from 'afterword-functions/domain/sessionTitle';
import { createTopic } from 'afterword-functions/domain/themes';
import {
  SAMPLE_MOOD_NOTES,
  SAMPLE_REFLECTIONS,
  SAMPLE_SESSIONS,
  SAMPLE_TRANSCRIPT_LINES,
} from './sampleTexts.js';

const APPOINTMENT_ID = 'sample-appointment';
const SESSION_TIME = '16:00';
const LINE_INTERVAL_SEC = 8;
const MOMENT_INTERVAL_SEC = 776;
/** Entries under 30 minutes apart are merged, so a large `moodCount` reaches further back. */
const MAX_MOODS_PER_DAY = 4;
const FACE_CYCLE =
  'good okay great good good low okay good awful okay good low great okay good low good'.split(' ');

function pickCyclic(items, index) {
  return items[index % items.length];
}

function buildTranscript(durationSec, moments) {
  const segments = Array.from({ length: durationSec / LINE_INTERVAL_SEC }, (_, index) => {
    const startSec = index * LINE_INTERVAL_SEC;
    const moment = moments.find((candidate) => candidate.startSec === startSec);
    const text = moment?.quote ?? pickCyclic(SAMPLE_TRANSCRIPT_LINES, index);
    return { startSec, endSec: startSec + LINE_INTERVAL_SEC - 1, text };
  });
  return { segments };
}

function addSession(history, { index, localDate, toInstant, openHomeworkCount }) {
  const id = `sample-session-${index}`;
  const sample = pickCyclic(SAMPLE_SESSIONS, index);
  const recordedAt = toInstant(localDate, SESSION_TIME);
  const chunkCount = 48 + (index % 3) * 2;
  const moments = sample.moments.map(([quote, note], rank) => ({
    id: `${id}_moment-${rank}`,
    sessionId: id,
    startSec: (rank + 1) * MOMENT_INTERVAL_SEC,
    quote,
    note,
    source: 'analysis',
    rank,
    bringUpAt: null,
    createdAt: recordedAt,
  }));
  history.sessions.push({
    id,
    recordedAt,
    appointmentId: APPOINTMENT_ID,
    consent: true,
    title: null,
    defaultTitle: createSessionTitle(sample.themeIds.map((themeId) => createTopic(themeId).name)),
    themeIds: sample.themeIds,
    status: 'ready',
    durationSec: chunkCount * 60,
    chunkCount,
    chunksUploaded: chunkCount,
    chunksTranscribed: chunkCount,
    errorCode: null,
    failedChunkIndex: null,
    skippedChunkIndexes: [],
    hasSpeech: true,
    hasSelfHarmLanguage: false,
    canResurface: true,
    isCrisisCardDismissed: false,
  });
  history.transcripts.push({ id, ...buildTranscript(chunkCount * 60, moments) });
  history.keyMoments.push(...moments);
  for (const topicId of sample.themeIds) {
    const mention = { topicId, sourceType: 'session', sourceId: id, at: recordedAt };
    history.topicMentions.push({ id: `${id}_${topicId}`, ...mention });
  }
  history.prompts.push({
    id: `${id}_prompt`,
    text: sample.prompt,
    sourceSessionId: id,
    themeId: sample.themeIds[0],
    bankPromptId: `sample-${index}`,
    createdAt: recordedAt,
    dismissed: index > 2,
  });
  const isOpen = index < openHomeworkCount;
  history.homework.push({
    id: `${id}_homework`,
    text: sample.homework,
    status: isOpen ? 'open' : 'done',
    dueDate: addLocalDays(localDate, index === 1 ? 17 : 6),
    doneAt: isOpen ? null : toInstant(addLocalDays(localDate, 4), '18:30'),
    sessionId: id,
    startSec: moments.at(-1).startSec,
    createdAt: recordedAt,
  });
}

function addReflection(history, { index, at, paragraphCount }) {
  const id = `sample-reflection-${index}`;
  const [topicId] = pickCyclic(SAMPLE_REFLECTIONS, index);
  const body = Array.from(
    { length: paragraphCount },
    (_, offset) => pickCyclic(SAMPLE_REFLECTIONS, index + offset)[1],
  ).join('\n\n');
  const links = { promptId: null, appointmentId: null, bringUpAt: null };
  history.reflections.push({
    id,
    body,
    kind: 'reflection',
    ...links,
    createdAt: at,
    updatedAt: at,
  });
  const mention = { topicId, sourceType: 'reflection', sourceId: id, at };
  history.topicMentions.push({ id: `${id}_${topicId}`, ...mention });
}

/**
 * Returns records by collection: one session a week, the latest six days before `today`, with the
 * moods and reflections spread evenly over those weeks. The defaults give six months.
 */
export function buildSampleHistory({
  today,
  timeZone,
  sessionCount = 26,
  moodCount = 150,
  reflectionCount = 90,
  reflectionParagraphCount = 1,
  openHomeworkCount = 2,
}) {
  const toInstant = (localDate, localTime) =>
    getInstant({ localDate, localTime, timeZone }).toISOString();
  const getSessionDate = (index) => addLocalDays(today, -6 - 7 * index);
  const spreadDate = (index, count, dayCount = sessionCount * 7) =>
    addLocalDays(today, -1 - Math.floor((index * dayCount) / count));
  const moodDayCount = Math.max(sessionCount * 7, moodCount / MAX_MOODS_PER_DAY);
  const history = {
    appointments: [],
    sessions: [],
    transcripts: [],
    keyMoments: [],
    topics: [],
    topicMentions: [],
    prompts: [],
    reflections: [],
    homework: [],
    moodEntries: [],
  };

  const startDate = getSessionDate(sessionCount - 1);
  history.appointments.push({
    id: APPOINTMENT_ID,
    therapistLabel: 'Dr. K',
    startDate,
    startTime: SESSION_TIME,
    recurrence: 'weekly',
    endDate: null,
    skippedDates: [],
    breakStartDate: null,
    breakEndDate: null,
    movedFromId: null,
    movedFromDate: null,
    createdAt: toInstant(startDate, '09:00'),
  });
  for (let index = 0; index < sessionCount; index += 1) {
    addSession(history, { index, localDate: getSessionDate(index), toInstant, openHomeworkCount });
  }
  for (let index = 0; index < reflectionCount; index += 1) {
    const at = toInstant(spreadDate(index, reflectionCount), `${21 - (index % 3)}:15`);
    addReflection(history, { index, at, paragraphCount: reflectionParagraphCount });
  }
  for (let index = 0; index < moodCount; index += 1) {
    const localDate = spreadDate(index, moodCount, moodDayCount);
    history.moodEntries.push({
      id: `sample-mood-${index}`,
      face: pickCyclic(FACE_CYCLE, index),
      note: index % 3 === 0 ? pickCyclic(SAMPLE_MOOD_NOTES, index) : null,
      at: toInstant(localDate, `${20 - (index % MAX_MOODS_PER_DAY) * 3}:40`),
      localDate,
    });
  }
  const topicIds = new Set(history.topicMentions.map((mention) => mention.topicId));
  history.topics = [...topicIds].map((id) => ({ id, ...createTopic(id) }));
  return history;
}
