import { i18n } from '../../locales/i18n.js';
import { createExcerpt } from '../../utils/excerpt.js';
import { formatDuration, formatOffset } from '../../utils/formatting.js';
import { findGeneralPrompt } from '../prompts/generalPrompts.js';
import { getSourceText } from '../recaps/sourceText.js';
import { indexByField, sortByField } from './fieldIndex.js';
import { renderLink, renderText } from './journalHtml.js';

function renderDetails(...details) {
  return renderText('small', details.filter(Boolean).join(' · '));
}

/**
 * Returns the sections of the readable journal, each `{ name, rows, render }` with its rows oldest
 * first. `render(row)` returns the HTML fragments of one row. Every collection must be loaded.
 */
export function listJournalSections({ records, sessionsById, draftRows, dates }) {
  const getRows = (collection) => records.getStore(collection).getState().records;
  const findMoments = indexByField(getRows('keyMoments'), 'sessionId');
  const findMentions = indexByField(getRows('topicMentions'), 'sourceId');

  function listTopics(sourceId) {
    return findMentions(sourceId)
      .map(({ topicId }) => records.getLoaded('topics', topicId)?.name)
      .filter(Boolean)
      .join(', ');
  }

  function renderPrompt(promptId) {
    if (!promptId) return '';
    const prompt = records.getLoaded('prompts', promptId) ?? findGeneralPrompt(promptId);
    return renderText('h3', prompt?.text);
  }

  const renderMoment = ({ startSec, quote, note }) =>
    renderText('blockquote', quote) + renderDetails(formatOffset(startSec), note);

  const renderSession = ({ session, title, transcriptPath, audioPath }) => [
    renderText('h3', title),
    renderDetails(
      dates.formatInstant(session.recordedAt),
      formatDuration(session.durationSec),
      listTopics(session.id),
    ),
    ...sortByField(findMoments(session.id), 'startSec').map(renderMoment),
    renderLink(transcriptPath, i18n.t('privacy.journal.transcript')),
    renderLink(audioPath, i18n.t('privacy.journal.audio')),
  ];

  const renderReflection = ({ id, createdAt, promptId, body }) => [
    renderDetails(dates.formatInstant(createdAt), listTopics(id)),
    renderPrompt(promptId),
    renderText('p', body),
  ];

  const renderDraft = ({ updatedAt, promptId, text }) =>
    renderReflection({ createdAt: updatedAt, promptId, body: text });

  const renderHomework = ({ text, status, dueDate, doneAt }) => [
    renderText('p', text),
    renderDetails(
      i18n.t(`privacy.journal.homeworkStatuses.${status}`),
      doneAt && dates.formatInstant(doneAt),
      dueDate && i18n.t('privacy.journal.due', { date: dates.formatDate(dueDate) }),
    ),
  ];

  const renderMood = ({ face, localDate, note }) => [
    renderDetails(dates.formatDate(localDate)),
    renderText('h3', i18n.t(`common.faces.${face}`)),
    renderText('p', note),
  ];

  /** A recap refers to the records that it quotes. A deleted one leaves no line. */
  function renderRecapSource({ collection, id, text }) {
    const record = records.getLoaded(collection, id);
    if (record === null) return '';
    const heading = text && i18n.t('privacy.journal.bringUp', { text });
    const quote = createExcerpt(getSourceText(collection, record) ?? '');
    return renderText('p', heading) + renderText('blockquote', quote);
  }

  const renderRecap = ({ occurrenceDate, summary, highlights = [], bringUp = [], userNotes }) => [
    renderDetails(dates.formatDate(occurrenceDate)),
    renderText('h3', summary),
    ...[...highlights, ...bringUp].map(renderRecapSource),
    renderText('p', userNotes && i18n.t('privacy.journal.recapNotes', { text: userNotes })),
  ];

  const listRows = (collection, dateField) => sortByField(getRows(collection), dateField);
  return [
    { name: 'sessions', rows: [...sessionsById.values()], render: renderSession },
    { name: 'reflections', rows: listRows('reflections', 'createdAt'), render: renderReflection },
    { name: 'drafts', rows: sortByField(draftRows, 'updatedAt'), render: renderDraft },
    { name: 'homework', rows: listRows('homework', 'createdAt'), render: renderHomework },
    { name: 'moodEntries', rows: listRows('moodEntries', 'at'), render: renderMood },
    { name: 'recaps', rows: listRows('recaps', 'occurrenceDate'), render: renderRecap },
  ];
}
