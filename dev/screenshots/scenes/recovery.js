import { TEST_PASSWORD } from '../../testLogins.js';

/** Ends the app, damages its storage, and launches it again. */
function relaunchAfterLoss(page, loss) {
  return page.evaluate(async ({ isKeyLost, corruptNames = [] }) => {
    const { account, uid, keyValueStore, secretStore } = afterword.services;
    await account.stop();
    if (isKeyLost) await secretStore.remove(`key.${uid}`);
    for (const name of corruptNames) await keyValueStore.set(`${uid}/${name}`, 'AAAA');
    await account.restore();
  }, loss);
}

const setOnline = (page, isOnline) =>
  page.evaluate((value) => afterword.services.network.setOnline(value), isOnline);

export const scenes = {
  async restore({ page, capture, signIn, press }) {
    await signIn({ hasHistory: true });
    await page.evaluate(async (password) => {
      const { account, auth, database, network, user } = afterword.services;
      const { listChanges } = database;
      const pendingCollections = ['sessions', 'reflections', 'moodEntries'];
      network.setOnline(false);
      const offlineError = await listChanges().catch((error) => error);
      const failure = new Promise((_, reject) => (afterword.failPull = () => reject(offlineError)));
      database.listChanges = (uid, collection, options) =>
        pendingCollections.includes(collection) ? failure : listChanges(uid, collection, options);
      await account.signOut();
      network.setOnline(true);
      await account.completeSignIn(await auth.signInWithPassword(user.email, password));
    }, TEST_PASSWORD);
    await page.getByText(/items so far/).waitFor();
    await capture('restoring');
    await press('Sessions', 'tab');
    await capture('restoring-sessions');
    await press('Home', 'tab');
    await page.evaluate(() => afterword.failPull());
    await capture('restore-failed');
    await setOnline(page, false);
    await capture('restore-offline');
  },

  async losses({ page, capture, signIn, press }) {
    await page.evaluate(() => afterword.services.deviceStore.reportLoss('user'));
    await capture('welcome');
    await signIn({ hasHistory: true });
    await relaunchAfterLoss(page, { corruptNames: ['records/sessions/0', 'outbox/0'] });
    await page.getByText('Back from your account').waitFor();
    await capture('corrupt-value');
    await press('Got it');
    await relaunchAfterLoss(page, { isKeyLost: true });
    await page.getByText('Back from your account').waitFor();
    await capture('lost-key', { height: 1_100 });
  },
};
