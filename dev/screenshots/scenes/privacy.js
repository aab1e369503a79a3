export const scenes = {
  async settings({ page, capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    await navigate('/settings');
    await capture('settings');
    await press('Face lock', 'switch');
    await capture('settings-full', { height: 1800 });
    await press('Lock after leaving, 5 min');
    await capture('lock-timeout');
    await press('Cancel');
    await navigate('/settings/appearance');
    await capture('appearance');
    await navigate('/settings/sign-out');
    await capture('sign-out');
    await page.evaluate(() => afterword.services.appState.setState('inactive'));
    await capture('app-switcher-cover');
  },

  async lock({ page, capture, signIn, press }) {
    await signIn({ isOnboarded: false });
    await page.getByLabel('What do you call your therapist?').fill('Dr. K');
    await press('Continue');
    await page.getByText('Carry it into your week').waitFor();
    await press('Continue');
    await press('Face lock', 'switch');
    await capture('onboarding-offer');
    await press('Open my journal');
    await page.evaluate(() => afterword.services.lock.lockNow());
    await capture('locked');
    await page.evaluate(async () => {
      afterword.services.biometrics.result = 'failed';
      await afterword.services.recording.begin({ appointmentId: null });
    });
    await press('Unlock');
    await capture('locked-recording-failed');
    await press('Crisis help');
    await capture('locked-crisis-help');
  },

  async data({ page, capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    await page.evaluate(async () => {
      const { network, recording, recorder, reflections, drafts } = afterword.services;
      network.setOnline(false);
      await recording.begin({ appointmentId: null });
      recorder.recordFor(300);
      await recording.finish();
      await reflections.create({ body: 'I said no, and nothing bad happened.' });
      drafts.put({ id: 'new/', text: 'Something about Sunday', promptId: null });
    });
    await navigate('/settings/sign-out');
    await capture('sign-out-unsynced');
    await press('Erase these and sign out');
    await capture('sign-out-confirmation');
    await press('Cancel');
    await press('Export my data first');
    await capture('export-offline');
    await page.evaluate(() =>
      afterword.services.dataExport.store.setState({ status: 'running', percent: 62 }),
    );
    await capture('export-running');
    await page.evaluate(() => afterword.services.dataExport.store.setState({ status: 'noSpace' }));
    await capture('export-no-space');
    await press('Create export');
    await page.getByText('Your export is ready').waitFor();
    await capture('export-ready');
    await press('Done');
    await navigate('/settings/delete-account');
    await capture('delete-account-offline');
    await page.evaluate(() => afterword.services.network.setOnline(true));
    await capture('delete-account');
    await press('I understand this can’t be undone', 'checkbox');
    await press('Delete my account');
    await page.getByText('Your account was deleted').waitFor();
    await capture('account-deleted');
  },
};
