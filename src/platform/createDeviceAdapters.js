import { accelerometer } from './accelerometer.js';
import { createHomeScreen } from '../widgets/createHomeScreen.js';
import { Switch } from 'react-native';
import { appState } from './appState.js';
import { audioPlayer } from './audioPlayer.js';
import { backButton } from './backButton.js';
import { clock } from './clock.js';
import { colorScheme } from './colorScheme.js';
import { createBilling } from './createBilling.js';
import { createNudgeSender } from './createNudgeSender.js';
import { crypto } from './crypto.js';
import { DateTimePicker } from './DateTimePicker.js';
import { fileSystem } from './fileSystem.js';
import { hapticsEngine } from './hapticsEngine.js';
import { keyValueStore } from './keyValueStore.js';
import { linking } from './linking.js';
import { locale } from './locale.js';
import { logger } from './logger.js';
import { createNetwork } from './network.js';
import { biometrics } from './privacy/biometrics.js';
import { screenPrivacy } from './privacy/screenPrivacy.js';
import { sharing } from './privacy/sharing.js';
import { keepAwake } from './recording/keepAwake.js';
import { recorder } from './recording/recorder.js';
import { secretStore } from './secretStore.js';
import { healthStore } from './sleep/healthStore.js';
import { speechRecognizer } from './speechRecognizer.js';

/** The adapters for the phone's own APIs. Each has a fake under test/fakes/. */
export function createDeviceAdapters() {
  return {
    accelerometer,
    appState,
    audioPlayer,
    backButton,
    billing: createBilling(),
    biometrics,
    clock,
    colorScheme,
    crypto,
    DateTimePicker,
    fileSystem,
    hapticsEngine,
    healthStore,
    homeScreen: createHomeScreen({ clock, crypto, keyValueStore, secretStore }),
    keepAwake,
    keyValueStore,
    linking,
    locale,
    logger,
    network: createNetwork(),
    nudgeSender: createNudgeSender(),
    recorder,
    screenPrivacy,
    secretStore,
    Switch,
    sharing,
    speechRecognizer,
  };
}
