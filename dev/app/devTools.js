import { router } from 'expo-router';
import { seedSampleHistory } from '../sampleHistory/seedSampleHistory.js';
import { signInAsTestUser } from '../testLogins.js';

/** Publishes `globalThis.afterword`, through which screenshot scenes and the console drive the app. */
export function exposeDevTools({ services, admin }) {
  globalThis.afterword = {
    admin,
    router,
    get services() {
      return { ...services, ...services.account.store.getState().userServices };
    },
    async signIn({ hasHistory = false, ...options } = {}) {
      const email = `${services.crypto.createId().slice(0, 8)}@example.com`;
      await signInAsTestUser({ services, admin, email, ...options });
      if (hasHistory) await seedSampleHistory({ services: this.services, admin });
    },
  };
}
