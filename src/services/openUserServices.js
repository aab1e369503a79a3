import { createAppointments } from './appointments/createAppointments.js';
import { createHomework } from './homework/createHomework.js';
import { createDictation } from './dictation/createDictation.js';
import { createDrafts } from './drafts/createDrafts.js';
import { createDataExport } from './export/createDataExport.js';
import { createLock } from './lock/createLock.js';
import { createMood } from './mood/createMood.js';
import { createNudges } from './nudges/createNudges.js';
import { openCoreServices } from './openCoreServices.js';
import { createPlayback } from './playback/createPlayback.js';
import { createRecaps } from './recaps/createRecaps.js';
import { createRecording } from './recording/createRecording.js';
import { openLocalRecordings } from './recording/openLocalRecordings.js';
import { createPrompts } from './prompts/createPrompts.js';
import { createRecovery } from './recovery/createRecovery.js';
import { createReflections } from './reflections/createReflections.js';
import { createSleep } from './sleep/createSleep.js';
import { createSessions } from './sessions/createSessions.js';
import { createTranscripts } from './sessions/createTranscripts.js';
import { createCheckout } from './subscription/createCheckout.js';
import { createSubscription } from './subscription/createSubscription.js';
import { createUploadQueue } from './upload/createUploadQueue.js';
import { createWidgets } from './widgets/createWidgets.js';

/**
 * The features of a signed-in user, in dependency order. Each factory receives the adapters, the
 * core services and the features above it, and may be asynchronous. A feature may implement
 * `start()` and `stop()` for background work, and `erase()` for data outside the local store.
 */
const FEATURE_FACTORIES = {
  appointments: createAppointments,

  // Recording and sessions
  localRecordings: openLocalRecordings,
  recording: createRecording,
  transcripts: createTranscripts,
  uploads: createUploadQueue,
  playback: createPlayback,
  sessions: createSessions,

  // Subscription
  subscription: createSubscription,
  checkout: createCheckout,

  // Journal
  prompts: createPrompts,
  drafts: createDrafts,
  reflections: createReflections,
  dictation: createDictation,
  mood: createMood,
  sleep: createSleep,

  // Between sessions
  homework: createHomework,
  recaps: createRecaps,
  nudges: createNudges,

  // Privacy and the phone
  lock: createLock,
  dataExport: createDataExport,
  recovery: createRecovery,
  widgets: createWidgets,
};

export async function openUserServices({ adapters, user, api, ...appServices }) {
  const core = await openCoreServices({ adapters, user, api });
  const features = {};
  for (const [name, createFeature] of Object.entries(FEATURE_FACTORIES)) {
    features[name] = await createFeature({ ...adapters, ...appServices, ...core, ...features });
  }
  const lifecycles = [core.sync, ...Object.values(features)];

  function start() {
    lifecycles.forEach((service) => service.start?.());
  }

  async function stop() {
    for (const service of [...lifecycles].reverse()) await service.stop?.();
  }

  async function erase() {
    for (const service of lifecycles) await service.erase?.();
    await core.localStore.erase();
  }

  return { ...core, ...features, start, stop, erase };
}
