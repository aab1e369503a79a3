import { createFakeNudgeSender } from '../../dev/nudges/createFakeNudgeSender.js';
import { createFakeAccelerometer } from './accelerometer.js';
import { createFakeAudioPlayer } from './audioPlayer.js';
import { createFakeFileSystem } from './fileSystem.js';
import { createFakeHealthStore } from './healthStore.js';
import { createFakeHomeScreen } from './homeScreen.js';
import { createFakeKeepAwake, createFakeRecorder } from './recorder.js';
import { createFakeBilling } from './createFakeBilling.js';
import { createFakeIdentityProviders } from './identityProviders.js';
import { createFakeBiometrics, createFakeScreenPrivacy, createFakeSharing } from './privacy.js';
import { createFakeSpeechRecognizer } from './speechRecognizer.js';
import { createFakeKeyValueStore, createFakeSecretStore } from './storage.js';
import {
  createFakeAppState,
  createFakeBackButton,
  createFakeClock,
  createFakeHapticsEngine,
  createFakeLinking,
  createFakeLocale,
  createFakeLogger,
  createFakeNetwork,
} from './system.js';
import { webCrypto } from './webCrypto.js';

/** A phone in memory, for tests and the browser preview. It loads in plain Node. */
export function createFakeDevice() {
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem();
  return {
    accelerometer: createFakeAccelerometer(),
    appState: createFakeAppState(),
    audioPlayer: createFakeAudioPlayer(),
    backButton: createFakeBackButton(),
    billing: createFakeBilling(),
    biometrics: createFakeBiometrics(),
    clock,
    colorScheme: { setAppearance() {} },
    crypto: webCrypto,
    fileSystem,
    hapticsEngine: createFakeHapticsEngine(),
    healthStore: createFakeHealthStore(),
    homeScreen: createFakeHomeScreen(),
    keepAwake: createFakeKeepAwake(),
    identityProviders: createFakeIdentityProviders(),
    supportEmail: 'support@example.com',
    keyValueStore: createFakeKeyValueStore(),
    linking: createFakeLinking(),
    locale: createFakeLocale(),
    logger: createFakeLogger(),
    network: createFakeNetwork(),
    nudgeSender: createFakeNudgeSender(),
    recorder: createFakeRecorder({ fileSystem, clock }),
    screenPrivacy: createFakeScreenPrivacy(),
    secretStore: createFakeSecretStore(),
    sharing: createFakeSharing({ fileSystem }),
    speechRecognizer: createFakeSpeechRecognizer(),
  };
}
