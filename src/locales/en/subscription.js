export const subscription = {
  plusName: 'Afterword Plus',
  seePlus: 'See Plus',
  stores: { appStore: 'the App Store', playStore: 'Google Play' },
  planNames: { yearly: 'Yearly', monthly: 'Monthly' },
  staysYours: 'Your past sessions, journal and moods stay yours, with or without Plus.',
  allowance: {
    minutesLeft_zero: 'No free minutes left',
    minutesLeft_one: '1 free minute left',
    minutesLeft_other: '{{count}} free minutes left',
    neverCutShort: 'A session you start is never cut short by this.',
    description: 'Your first two hours, about two sessions, are free.',
    spent: 'You’ve used your first two hours, about two sessions.',
  },
  notices: {
    spent: {
      title: 'Your free recording time is used up',
      message: 'Choose a plan before your next session, so you’re ready to record when it starts.',
    },
    ended: {
      title: 'Plus isn’t active',
      message:
        'Everything you recorded is still here. You’ll need Plus to record your next session.',
    },
    gracePeriod: {
      title: 'Your Plus payment didn’t go through',
      message: 'You can still record for now. Update your payment in {{store}} to keep Plus.',
    },
    billingRetry: {
      title: 'Your Plus payment didn’t go through',
      message: 'Plus is on hold. It comes back once you update your payment in {{store}}.',
    },
    updatePayment: 'Update payment',
  },
  paywall: {
    title: 'Record every session',
    benefits: {
      sessions: 'Unlimited sessions, up to 3 hours each',
      moments: 'Key moments from every one',
      recap: 'A recap before every appointment',
    },
    restore: 'Restore',
    plans: 'Plans',
    saving: 'Save {{percent}}%',
    billing: { yearly: '{{monthlyPrice}} a month, billed yearly', monthly: 'Billed monthly' },
    subscribe: {
      yearly: 'Subscribe for {{price}} a year',
      monthly: 'Subscribe for {{price}} a month',
    },
    suspended: {
      title: 'You already have a subscription',
      message: 'Resume it in Google Play, so that you’re never billed for two.',
      resume: 'Resume Plus in Google Play',
    },
    renewalTerms:
      'Renews automatically until you cancel it in your subscription settings in {{store}}.',
    terms: 'Terms',
    privacy: 'Privacy',
    busy: {
      loading: 'Getting prices…',
      purchasing: 'Waiting for {{store}}…',
      restoring: 'Looking for your subscription…',
      verifying: 'Checking your subscription…',
    },
    noOffers: {
      offline: {
        title: 'You’re offline',
        message: 'Prices will appear here as soon as you’re connected again.',
      },
      unavailable: {
        title: 'Can’t reach {{store}}',
        message: 'You haven’t been charged. Check that you’re signed in to it on this phone.',
      },
    },
    results: {
      offline: {
        title: 'You’re offline',
        message: 'Connect to the internet, then try again.',
      },
      cancelled: {
        title: 'Purchase cancelled',
        message: 'You haven’t been charged.',
      },
      failed: {
        title: 'The purchase didn’t go through',
        message:
          'Your plan hasn’t changed. Check your payment details in {{store}}, then try again.',
      },
      stalled: {
        title: 'No answer from {{store}} yet',
        message: 'If you’ve paid, Plus turns on as soon as it answers. If not, you can try again.',
      },
      awaitingApproval: {
        title: 'Waiting for approval',
        message: 'Plus turns on by itself once the payment is approved. You can close this screen.',
      },
      notConfirmed: {
        title: 'We couldn’t find that purchase',
        message: 'It can take a moment to show up in {{store}}. Tap Restore in a minute.',
      },
      ownedByAnotherAccount: {
        title: 'Plus is on another Afterword account',
        message: 'Sign in to that account to use it. If you delete it, you can restore Plus here.',
      },
      nothingToRestore: {
        title: 'Nothing to restore',
        message: 'There’s no active subscription on the account this phone uses for {{store}}.',
      },
      restoreFailed: {
        title: 'We couldn’t check your subscription',
        message: 'You haven’t been charged. Tap Restore to try again.',
      },
      switched: {
        title: 'Your plan has changed',
        message: 'The time you already paid for still counts.',
      },
      switchPending: {
        title: 'Your new plan is on its way',
        message: 'You keep Plus in the meantime. You can see when it starts in {{store}}.',
      },
      otherStoreAccount: {
        title: 'Plus was bought with another store account',
        message: 'Sign in to {{store}} with that account, then try again.',
      },
    },
  },
  outcomes: {
    subscribed: {
      title: 'Welcome to Plus',
      message: 'Thank you. From now on you can record every session, for up to 3 hours each.',
    },
    restored: {
      title: 'Plus is restored',
      message: 'Welcome back. You can record as many sessions as you like.',
    },
    alreadyOwned: {
      title: 'You already have Plus',
      message: 'It’s active on this phone, and you haven’t been charged again.',
    },
    verifying: {
      title: 'Turning on Plus',
      message: 'Your payment went through. This only takes a moment.',
    },
    unverified: {
      title: 'Your payment went through',
      message:
        'We couldn’t turn on Plus yet, and we’ll keep trying. You can record in the meantime, and you won’t be charged twice.',
    },
    checkAgain: 'Check again',
    toRecord: 'Continue to recording',
  },
  plan: {
    title: 'Your plan',
    freeName: 'Free plan',
    freeDescription:
      'Your first two hours of recording, about two sessions, and the whole journal.',
    getPlus: 'Get Plus',
    statuses: {
      unlimited: 'Unlimited sessions',
      active: 'Renews {{date}}',
      cancelled: 'Ends {{date}}',
      gracePeriod: 'Payment problem',
      billingRetry: 'Plus is on hold: payment problem',
      paused: 'Plus is paused',
      pending: 'Waiting for your payment to be approved',
      expired: 'Plus ended {{date}}',
      refunded: 'Plus was refunded',
      unverified: 'Paid, and waiting to be confirmed',
    },
    billing: 'Billing',
    period: 'Plan',
    renews: 'Renews',
    ends: 'Ends',
    wontRenew: 'Won’t renew',
    switchTo: { yearly: 'Switch to yearly', monthly: 'Switch to monthly' },
    prices: { yearly: '{{price}} a year', monthly: '{{price}} a month' },
    manage: 'Manage in {{store}}',
    manageHint: 'Cancel or change how you pay',
  },
};
