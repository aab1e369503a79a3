import { MOOD_FACES } from 'afterword-functions/domain/collections';

/** Replaces the history with `counts` entries of each face, an hour apart and in the past. */
function setFaceCounts(page, counts) {
  const faces = MOOD_FACES.flatMap((face, index) => Array(counts[index]).fill(face));
  return page.evaluate(async (entryFaces) => {
    const { records, clock, crypto } = afterword.services;
    const oldIds = (await records.getAll('moodEntries')).map((entry) => entry.id);
    await records.purge('moodEntries', oldIds);
    const entries = entryFaces.map((face, index) => {
      const at = new Date(clock.now() - (index + 9) * 3_600_000).toISOString();
      const fields = { face, note: null, at, localDate: at.slice(0, 10) };
      return { ...fields, id: crypto.createId(), revision: 1 };
    });
    await records.applyServerRecords('moodEntries', entries);
  }, faces);
}

async function signInLateInMonth({ page, signIn }, options) {
  await page.evaluate(() => {
    const { clock, appState } = afterword.services;
    const date = clock.now();
    date.setUTCDate(24);
    clock.setNow(date.setUTCHours(19, 10));
    appState.setState('inactive');
    appState.setState('active');
  });
  await signIn(options);
}

export const scenes = {
  async history(scene) {
    const { capture, navigate, press } = scene;
    await signInLateInMonth(scene, { hasHistory: true });
    await navigate('/mood');
    await capture('history', { height: 1600 });
    await press('All time', 'tab');
    await capture('history-all-time', { height: 1300 });
    await press(/^Low, \d+ check-ins/);
    await capture('history-filtered', { height: 1600 });
    await press(/(Good|Okay|Low|Great|Awful), Session day$/);
    await capture('day');
    await press(/^\w+, .*\d:\d\d/);
    await capture('edit');
  },

  async counts(scene) {
    const { page, capture, navigate } = scene;
    await signInLateInMonth(scene);
    await navigate('/explore');
    await capture('card-empty');
    await navigate('/mood');
    await capture('history-empty');
    await setFaceCounts(page, [0, 0, 0, 1, 0]);
    await capture('history-one');
    await setFaceCounts(page, [9, 9, 9, 9, 9]);
    await capture('history-equal');
    await setFaceCounts(page, [0, 1, 0, 500, 0]);
    await capture('history-500-to-1');
    await page.evaluate(() => {
      const { clock, appState } = afterword.services;
      clock.advance(10 * 86_400_000);
      appState.setState('inactive');
      appState.setState('active');
    });
    await page.getByText('No check-ins yet this month').waitFor();
    await capture('history-empty-month', { height: 1000 });
    await navigate('/mood-entry/missing');
    await capture('entry-missing');
  },

  async checkIn({ page, capture, signIn, navigate, press }) {
    await signIn();
    await press(/^Good$/);
    await capture('check-in-good', { height: 1500 });
    await press(/^Awful$/);
    await capture('check-in-awful', { height: 1100 });
    await navigate('/check-in?face=low');
    await capture('check-in-link');
    await page.getByLabel('Note (optional)').fill('I keep thinking about killing myself.');
    await capture('check-in-crisis');
    await page.getByLabel('Note (optional)').fill('Slept badly, and the meeting ran long.');
    await capture('check-in-keyboard', { height: 320 });
    await press('Cancel');
    await capture('check-in-discard');
  },

  async sleep({ page, capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    await page.evaluate(() => afterword.services.sleep.setEnabled(true));
    await navigate('/explore');
    await capture('cards', { height: 1400 });
    await page.evaluate(() => {
      afterword.services.healthStore.intervals = [];
      return afterword.services.sleep.refreshDays();
    });
    await capture('sleep-empty', { height: 1400 });
    await page.evaluate(() => {
      afterword.services.healthStore.readError = new Error('The scene fails this read on purpose');
      return afterword.services.sleep.refreshDays();
    });
    await capture('sleep-failed', { height: 1400 });
    await navigate('/settings');
    await press('Sleep', 'switch');
    await page.evaluate(() => (afterword.services.healthStore.promptAnswer = 'denied'));
    await press('Sleep', 'switch');
    await capture('sleep-denied');
  },
};
