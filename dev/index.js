import '../src/platform/intlPolyfills.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '../src/components/shell/AppRoot.js';
import { openServices } from '../src/services/openServices.js';
import { memoizeAsync } from '../src/utils/memoizeAsync.js';
import { exposeDevTools } from './app/devTools.js';
import { DevMenu } from './menu/DevMenu.js';
import { playSampleInPreview } from './sample/playSampleInPreview.js';

// The phone's adapters load native modules, so the browser must never evaluate them.
const { adapters, admin } =
  Platform.OS === 'web'
    ? require('./app/createPreviewSetup.js').createPreviewSetup()
    : require('./app/createPhoneSetup.js').createPhoneSetup();
const routes = require.context('../app');

const getServices = memoizeAsync(async () => {
  const services = await openServices(adapters);
  if (Platform.OS === 'web') await playSampleInPreview(services);
  exposeDevTools({ services, admin });
  return services;
});

registerRootComponent(function DevApp() {
  return (
    <AppRoot adapters={adapters} getServices={getServices} routes={routes}>
      <DevMenu admin={admin} />
    </AppRoot>
  );
});
