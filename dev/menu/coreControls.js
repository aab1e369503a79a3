import { seedSampleHistory } from '../sampleHistory/seedSampleHistory.js';
import { signInAsTestUser } from '../testLogins.js';

const MINUTE_MS = 60_000;

function createClockControl(label, minuteCount) {
  return {
    label,
    run({ services }) {
      services.clock.advance(minuteCount * MINUTE_MS);
      // The app reads the clock on foreground, which only the preview's fake can simulate.
      services.appState.setState?.('inactive');
      services.appState.setState?.('active');
    },
  };
}

export const TEST_LOGIN_CONTROLS = [
  {
    label: 'Sign in as a new user',
    run: ({ services, admin }) =>
      signInAsTestUser({ services, admin, email: `new-${Date.now()}@example.com` }),
  },
  {
    label: 'Sign in with six months of history',
    async run({ services, admin }) {
      const userServices = await signInAsTestUser({ services, admin, email: 'sample@example.com' });
      if ((await userServices.records.getAll('sessions')).length > 0) return;
      await seedSampleHistory({ services: { ...services, ...userServices }, admin });
    },
  },
];

export const DEVICE_CONTROLS = [
  { label: 'Go offline', run: ({ services }) => services.network.setOnline(false) },
  { label: 'Go online', run: ({ services }) => services.network.setOnline(true) },
  createClockControl('Clock +31 minutes', 31),
  createClockControl('Clock +1 day', 24 * 60),
];
