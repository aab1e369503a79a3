import './src/platform/intlPolyfills.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from './src/components/shell/AppRoot.js';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters.js';
import { connectFirebase } from './src/platform/firebase/connectFirebase.js';
import { createAuthPersistence } from './src/platform/firebase/createAuthPersistence.js';
import { createIdentityProviders } from './src/platform/identityProviders.js';
import { openServices } from './src/services/openServices.js';
import { memoizeAsync } from './src/utils/memoizeAsync.js';

const { firebaseOptions, functionsUrl, googleClientIds, supportEmail } = Constants.expoConfig.extra;
const device = createDeviceAdapters();
const adapters = {
  ...device,
  identityProviders: createIdentityProviders({ googleClientIds }),
  supportEmail,
  ...connectFirebase({ firebaseOptions, functionsUrl, persistence: createAuthPersistence(device) }),
};
const routes = require.context('./app');

// The phone can mount the app again in a running process, as Android does after a change of text
// size. A second set of services would take the running recording for a crashed one.
const getServices = memoizeAsync(() => openServices(adapters));

registerRootComponent(function App() {
  return <AppRoot adapters={adapters} getServices={getServices} routes={routes} />;
});
