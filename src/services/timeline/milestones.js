import { sortNewestFirst } from 'afterword-functions/domain/sorting';

const EARLY_MILESTONE_COUNTS = [1, 5, 10, 25];
const MILESTONE_INTERVAL = 50;

function isMilestoneCount(count) {
  return EARLY_MILESTONE_COUNTS.includes(count) || count % MILESTONE_INTERVAL === 0;
}

/**
 * Returns a timeline entry for the 1st, 5th, 10th, 25th and every 50th of `sources`, which are
 * `{ collection, record, at }` of one collection. Its source is the record that reached `count`.
 */
export function listMilestones(sources) {
  return sortNewestFirst(sources, 'at')
    .reverse()
    .flatMap((source, index) => {
      const count = index + 1;
      if (!isMilestoneCount(count)) return [];
      return { ...source, id: `milestone/${source.collection}/${count}`, type: 'milestone', count };
    });
}
