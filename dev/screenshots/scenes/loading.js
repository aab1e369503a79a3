const URLS_BY_NAME = {
  home: '/',
  sessions: '/sessions',
  reflect: '/reflect',
  explore: '/explore',
  session: '/session/sample-session-0',
  mood: '/mood',
  topics: '/topics',
  timeline: '/timeline',
  recap: '/recap',
  homework: '/homework',
  appointments: '/settings/appointments',
};

/** Runs in the page. Relaunches the journal with storage that never returns a collection. */
async function relaunchWithStalledRecords() {
  const { account, keyValueStore } = afterword.services;
  const { getMany } = keyValueStore;
  await account.stop();
  keyValueStore.getMany = (keys) =>
    /\/records\/(?!profile)/.test(keys[0]) ? new Promise(() => {}) : getMany(keys);
  await account.restore();
}

export const scenes = {
  async skeletons({ page, capture, signIn, navigate }) {
    await signIn({ hasHistory: true });
    await page.evaluate(relaunchWithStalledRecords);
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    for (const [name, url] of Object.entries(URLS_BY_NAME)) {
      await navigate(url);
      await capture(name);
    }
  },
};
