export const scenes = {
  async notices({ page, capture, signIn, navigate }) {
    await signIn();
    await page.evaluate(() => afterword.services.network.setOnline(false));
    await capture('offline');
    await navigate('/unknown');
    await capture('not-found');
  },
};
