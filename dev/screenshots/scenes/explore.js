import { createTopic } from 'afterword-functions/domain/themes';

const SETTLE_MS = 2_500;

/** Replaces the mentions with those of today's reflections: `counts` by theme ID. */
function setTopicCounts(page, counts) {
  const topics = Object.keys(counts).map((id) => ({ id, ...createTopic(id), revision: 1 }));
  const topicIds = Object.entries(counts).flatMap(([id, count]) => Array(count).fill(id));
  return page.evaluate(
    async ({ topics, topicIds }) => {
      const { records, clock, crypto } = afterword.services;
      const oldIds = (await records.getAll('topicMentions')).map(({ id }) => id);
      await records.purge('topicMentions', oldIds);
      const mentions = topicIds.map((topicId) => {
        const id = crypto.createId();
        const at = clock.now().toISOString();
        return { id, topicId, sourceType: 'reflection', sourceId: id, at, revision: 1 };
      });
      await records.applyServerRecords('topics', topics);
      await records.applyServerRecords('topicMentions', mentions);
    },
    { topics, topicIds },
  );
}

/** Each variant has its own canvas width, so the circles fall anew before its picture. */
function captureSettled(capture, name, options) {
  return capture(name, { settleMs: SETTLE_MS, ...options });
}

export const scenes = {
  async tab({ page, capture, signIn, navigate }) {
    await signIn({ hasHistory: true });
    await navigate('/explore');
    await captureSettled(capture, 'explore', { height: 1300 });
    await setTopicCounts(page, {
      boundaries: 14,
      work: 10,
      self_esteem: 7,
      family: 6,
      anxiety: 5,
      sleep: 4,
      perfectionism: 3,
      grief: 2,
      money: 1,
      relationship: 1,
      trauma: 1,
    });
    await captureSettled(capture, 'explore-many');
  },

  async newAccount({ page, capture, signIn, navigate }) {
    await signIn();
    await navigate('/explore');
    await captureSettled(capture, 'explore-empty', { height: 1100 });
    await navigate('/timeline');
    await capture('timeline-empty');
    await navigate('/topics');
    await capture('topics-empty');
    await navigate('/explore');
    await setTopicCounts(page, { work: 1, relationship: 1 });
    await captureSettled(capture, 'explore-two');
  },

  async pages({ capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    await navigate('/timeline');
    await capture('timeline', { height: 1100 });
    await navigate('/topics?period=all');
    await capture('topics');
    await press(/^Boundaries, \d+ mentions/);
    await capture('topic', { height: 1100 });
    await press('Rename topic');
    await capture('topic-rename');
  },

  async search({ page, capture, signIn, navigate }) {
    await signIn({ hasHistory: true });
    await navigate('/search');
    await capture('search-start');
    await page.getByLabel('Search your journal').fill('rest');
    await page.getByText('In your transcripts').waitFor({ state: 'attached' });
    await capture('search-results', { height: 1400 });
    await page.getByLabel('Search your journal').fill('xylophone');
    await page.getByText('Nothing found').waitFor();
    await capture('search-none');
  },
};
