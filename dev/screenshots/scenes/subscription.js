const SPENT = { profile: { freeSecondsUsed: 7_200 } };
const SUBSCRIBE = 'Subscribe for $69.99 a year';

/** Adds the steps that the scenes below share to a scene's own tools. */
function addSteps(tools) {
  const { page, press, capture } = tools;

  async function runDevControl(label) {
    await press('Dev menu');
    await press(label);
    await page.waitForSelector('#dev-menu');
  }

  async function captureWhenShown(name, text) {
    await page.getByText(text).last().waitFor();
    await capture(name);
  }

  return { ...tools, runDevControl, captureWhenShown };
}

export const scenes = {
  async offers(tools) {
    const { signIn, navigate, press, capture, runDevControl, captureWhenShown } = addSteps(tools);
    await signIn(SPENT);
    await runDevControl('Store never answers');
    await navigate('/paywall');
    await captureWhenShown('loading', 'Getting prices…');
    await runDevControl('Store is unavailable');
    await captureWhenShown('store-unavailable', 'Can’t reach the App Store');
    await runDevControl('Store answers normally');
    await runDevControl('Go offline');
    await captureWhenShown('offline', 'Prices will appear here');
    await runDevControl('Go online');
    await captureWhenShown('paywall', SUBSCRIBE);
    await capture('paywall-whole', { height: 1500 });
    await press('Restore');
    await captureWhenShown('nothing-to-restore', 'Nothing to restore');
    await runDevControl("Add another account's purchase");
    await press('Restore');
    await captureWhenShown('owned-by-another-account', 'Plus is on another Afterword account');
    await runDevControl('Add a purchase to restore');
    await press(SUBSCRIBE);
    await captureWhenShown('already-owned', 'You already have Plus');
  },

  async purchase(tools) {
    const { signIn, navigate, press, runDevControl, captureWhenShown } = addSteps(tools);

    async function purchaseAfter(controlLabel) {
      await runDevControl(controlLabel);
      await press(SUBSCRIBE);
    }

    await signIn(SPENT);
    await navigate('/paywall?next=record');
    await purchaseAfter('Purchase stalls');
    await captureWhenShown('purchasing', 'Waiting for the App Store…');
    await captureWhenShown('stalled', 'No answer from the App Store yet');
    await runDevControl('Purchase is cancelled');
    await captureWhenShown('cancelled', 'Purchase cancelled');
    await purchaseAfter('Purchase fails');
    await captureWhenShown('failed', 'The purchase didn’t go through');
    await purchaseAfter('Purchase needs approval');
    await captureWhenShown('awaiting-approval', 'Waiting for approval');
    await runDevControl('Verification fails');
    await purchaseAfter('Store answers normally');
    await captureWhenShown('unverified', 'We couldn’t turn on Plus yet');
    await runDevControl('Verification works');
    await captureWhenShown('welcome', 'Welcome to Plus');
  },

  /** The whole path: reach the limit, buy, record, expire and restore. */
  async lifecycle(tools) {
    const { page, signIn, navigate, press, runDevControl, captureWhenShown } = addSteps(tools);
    await signIn();
    await runDevControl('Reach the free limit');
    await captureWhenShown('home-limit-reached', 'Your free recording time is used up');
    await navigate('/record');
    await press(SUBSCRIBE);
    await press('Continue to recording');
    await press('My therapist agreed', 'checkbox');
    await press('Start recording');
    await page.getByRole('button', { name: 'Pause' }).waitFor();
    await runDevControl('Fast-forward 1 minute');
    await press('Stop');
    await press('Stop and save');
    await page.getByText('Highlights').waitFor();
    await navigate('/settings');
    await captureWhenShown('settings-plus', 'Renews');
    await runDevControl('Expire Plus');
    await navigate('/record');
    await runDevControl('Add a purchase to restore');
    await press('Restore');
    await captureWhenShown('restored', 'Plus is restored');
  },

  async plan(tools) {
    const { signIn, navigate, press, runDevControl, captureWhenShown } = addSteps(tools);
    await signIn({ profile: { freeSecondsUsed: 3_120 } });
    await navigate('/settings/plan');
    await captureWhenShown('plan-free', '68 free minutes left');
    await runDevControl('Recover the payment');
    await captureWhenShown('plan-plus', 'Renews');
    await press(/^Switch to monthly/);
    await captureWhenShown('plan-switched', 'Your plan has changed');
    await runDevControl('Cancel Plus');
    await captureWhenShown('plan-cancelled', 'Won’t renew');
    await runDevControl('Enter the grace period');
    await captureWhenShown('plan-payment-problem', 'You can still record for now');
    await runDevControl('Reach the free limit');
    await runDevControl('Expire Plus');
    await captureWhenShown('plan-ended', 'Plus ended');
  },

  async paused({ capture, navigate, page, signIn }) {
    const subscription = {
      store: 'playStore',
      planId: 'monthly',
      status: 'paused',
      expiresAt: null,
    };
    await signIn({ profile: { ...SPENT.profile, subscription } });
    await navigate('/paywall');
    await page.getByText('Resume Plus in Google Play').waitFor();
    await capture('paused-on-play');
  },
};
