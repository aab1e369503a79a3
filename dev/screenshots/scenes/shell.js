export const scenes = {
  async notices({ page, capture, signIn, navigate }) {
    await signIn();
    await page.evaluate(() => afterword.services.network.setOnline(false));
    await capture('offline');
    await navigate('/unknown');
    await capture('not-found');
  },

  /** The screen throws on purpose, so this scene logs that error. */
  async error({ page, capture, signIn, navigate }) {
    await signIn();
    await page.evaluate(() => {
      afterword.services.recording.getRecordableSec = () => {
        throw new Error('Scripted failure of the error scene');
      };
    });
    await navigate('/record');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture('error');
  },
};
