import { DEVICE_CONTROLS, TEST_LOGIN_CONTROLS } from './coreControls.js';
import { LOCK_CONTROLS } from './privacyControls.js';
import { RECORDING_CONTROLS } from './recordingControls.js';
import { REFLECT_CONTROLS } from './reflectControls.js';
import { PROCESSING_CONTROLS } from './sessionsControls.js';
import { PLAN_CONTROLS, STORE_CONTROLS } from './subscriptionControls.js';
import { TILT_CONTROLS } from './tiltControls.js';

/** Each control is `{ label, run({ services, admin }) }`. */
export const CONTROL_GROUPS = [
  { title: 'Test logins', controls: TEST_LOGIN_CONTROLS },
  { title: 'Device', controls: DEVICE_CONTROLS },
  { title: 'Face lock', controls: LOCK_CONTROLS },
  { title: 'Recording', controls: RECORDING_CONTROLS },
  { title: 'Processing', controls: PROCESSING_CONTROLS },
  { title: 'Dictation and nudges', controls: REFLECT_CONTROLS },
  { title: 'Tilt', controls: TILT_CONTROLS },
  { title: 'Plan', controls: PLAN_CONTROLS },
  { title: 'Store', controls: STORE_CONTROLS },
];
