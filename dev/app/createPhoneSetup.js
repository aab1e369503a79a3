import Constants from 'expo-constants';
import { createDeviceAdapters } from '../../src/platform/createDeviceAdapters.js';
import { createAuthPersistence } from '../../src/platform/firebase/createAuthPersistence.js';
import { createFakeBilling } from '../../test/fakes/createFakeBilling.js';
import { createFakeIdentityProviders } from '../../test/fakes/identityProviders.js';
import { createFakeClock, createFakeNetwork } from '../../test/fakes/system.js';
import { connectEmulators } from '../connectEmulators.js';
import { connectEmulatorAdmin } from '../emulatorAdmin.js';

/** A development build: the real device, with a clock and a connection that the menu can change. */
export function createPhoneSetup() {
  const [host] = Constants.expoConfig.hostUri.split(':');
  const device = createDeviceAdapters();
  const network = createFakeNetwork();
  device.network.subscribe(network.setOnline);
  const persistence = createAuthPersistence(device);
  return {
    adapters: {
      ...device,
      ...connectEmulators({ network, host, persistence }),
      billing: createFakeBilling({ store: device.billing.store }),
      clock: createFakeClock(),
      identityProviders: createFakeIdentityProviders(),
      supportEmail: 'support@example.com',
      network,
    },
    admin: connectEmulatorAdmin(host),
  };
}
