export const scenes = {
  async welcome({ page, capture, press }) {
    await capture('welcome');
    await press('Continue with email');
    await capture('welcome-disclaimer-required');
    await press(/I understand/, 'checkbox');
    await page.evaluate(() => afterword.services.network.setOnline(false));
    await press('Continue with Google');
    await capture('welcome-offline');
    await page.evaluate(() => afterword.services.network.setOnline(true));
    await press('Continue with email');
    await capture('email');
    await press('Use a password instead');
    await page.getByLabel('Email', { exact: true }).fill(`${Date.now()}@example`);
    await page.getByLabel('Password').fill('incorrect');
    await press('Sign in');
    await capture('password-invalid-email');
    await press(/Get a code instead/);
    await page.getByLabel('Email', { exact: true }).fill(`${Date.now()}@example.com`);
    await press('Email me a code');
    await page.getByLabel('Six-digit code').fill('123');
    await press(/^Continue$/);
    await capture('code-incomplete');
  },

  async help({ page, capture, navigate, press }) {
    await navigate('/crisis');
    await capture('crisis');
    await press(/United States/);
    await capture('crisis-countries');
    await press('Australia', 'radio');
    await page.evaluate(() => (afterword.services.linking.canOpenUrls = false));
    await press(/Call 13/);
    await capture('crisis-cannot-dial');
    await press(/Australia/);
    await press('Somewhere else', 'radio');
    await capture('crisis-elsewhere');
    for (const name of ['privacy', 'terms', 'disclaimer']) {
      await navigate(`/legal/${name}`);
      await capture(name);
    }
  },

  async onboarding({ page, capture, signIn, press }) {
    await signIn({ isOnboarded: false });
    await page.getByLabel('What do you call your therapist?').fill('Dr. K');
    await press('Thursday', 'radio');
    await capture('onboarding-schedule');
    await press(/Time zone/);
    await capture('onboarding-time-zone');
    await press('Back');
    await press('Continue');
    await capture('onboarding-nudges');
  },

  async account({ page, capture, signIn, navigate }) {
    await signIn();
    await navigate('/settings/password');
    await capture('set-password');
    await page.evaluate(async () => {
      const { records, sync } = afterword.services;
      await records.create('keyMoments', {
        sessionId: 'missing',
        startSec: 0,
        quote: 'Resting isn’t something I have to earn.',
        note: '',
        source: 'transcript',
        rank: 0,
        createdAt: new Date().toISOString(),
      });
      await sync.syncNow();
    });
    await navigate('/unsynced');
    await capture('unsynced');
    await page.evaluate(async () => {
      await afterword.services.auth.signOut();
      await afterword.services.sync.syncNow();
    });
    await capture('sign-in-again');
  },
};
