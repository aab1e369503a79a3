import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

const RECORD_TYPE = 'SleepSession';

/** Health Connect's STAGE_TYPE_AWAKE_IN_BED, which the library's SleepStageType omits. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

async function checkAccess(getPermissions) {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await initialize();
  const isGranted = (await getPermissions()).some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPE,
  );
  return isGranted ? 'granted' : 'denied';
}

/** A session with no stages is asleep throughout. */
function getAsleepIntervals(session) {
  const intervals = session.stages?.length
    ? session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage))
    : [session];
  return intervals.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
}

/** The default page holds 1,000 sessions, far more than the four weeks that the app reads. */
async function readAsleepIntervals({ startMs, endMs }) {
  const { records } = await readRecords(RECORD_TYPE, {
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(startMs).toISOString(),
      endTime: new Date(endMs).toISOString(),
    },
  });
  return records.flatMap(getAsleepIntervals);
}

/** The HealthStore of Android. */
export const healthConnect = {
  provider: 'healthConnect',
  getAccess: () => checkAccess(getGrantedPermissions),
  requestAccess: () =>
    checkAccess(() => requestPermission([{ accessType: 'read', recordType: RECORD_TYPE }])),
  readAsleepIntervals,
  openSettings: async () => openHealthConnectSettings(),
};
