import { i18n } from '../../locales/i18n.js';
import { renderArticle, renderDocumentStart, renderLink, renderText } from './journalHtml.js';

const ROWS_PER_STEP = 200;

function getHeading({ name, rows }) {
  return i18n.t(`privacy.journal.sections.${name}`, { count: rows.length });
}

/** Writes the readable journal. `notes` are sentences under its title. */
export async function writeJournal({ entry, sections, notes, onRows }) {
  const filledSections = sections.filter(({ rows }) => rows.length > 0);
  entry.writeText(renderDocumentStart(i18n.t('privacy.journal.title')));
  for (const note of notes) entry.writeText(renderText('p', note));
  for (const section of filledSections) {
    entry.writeText(renderLink(`#${section.name}`, getHeading(section)));
  }
  for (const section of filledSections) {
    entry.writeText(`\n<section id="${section.name}">${renderText('h2', getHeading(section))}\n`);
    for (let start = 0; start < section.rows.length; start += ROWS_PER_STEP) {
      const rows = section.rows.slice(start, start + ROWS_PER_STEP);
      for (const row of rows) entry.writeText(renderArticle(section.render(row)));
      await onRows(rows.length);
    }
    entry.writeText('</section>');
  }
  entry.close();
}
