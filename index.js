import './src/platform/intlPolyfills.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from './src/components/shell/AppRoot.js';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters.js';
import { connectFirebase } from './src/platform/firebase/connectFirebase.js';
import { createAuthPersistence } from './src/platform/firebase/createAuthPersistence.js';
import { createIdentityProviders } from './src/platform/identityProviders.js';
import { openServices } from './src/services/openServices.js';

const { firebaseOptions, functionsUrl, googleClientIds, supportEmail } = Constants.expoConfig.extra;
const device = createDeviceAdapters();
const adapters = {
  ...device,
  identityProviders: createIdentityProviders({ googleClientIds }),
  supportEmail,
  ...connectFirebase({ firebaseOptions, functionsUrl, persistence: createAuthPersistence(device) }),
};
const routes = require.context('./app');

function getServices() {
  return openServices(adapters);
}

registerRootComponent(function App() {
  return <AppRoot adapters={adapters} getServices={getServices} routes={routes} />;
});
