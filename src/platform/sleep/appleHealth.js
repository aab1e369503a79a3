import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { linking } from '../linking.js';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const NO_LIMIT = 0;
const AWAKE_VALUES = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

/** HealthKit answers a denied read with no samples, so one sample of any kind proves access. */
async function getAccess() {
  if (!isHealthDataAvailable()) return 'unavailable';
  const samples = await queryCategorySamples(SLEEP_TYPE, { limit: 1 });
  return samples.length > 0 ? 'granted' : 'unreadable';
}

async function requestAccess() {
  if (isHealthDataAvailable()) await requestAuthorization({ toRead: [SLEEP_TYPE] });
  return getAccess();
}

async function readAsleepIntervals({ startMs, endMs }) {
  const samples = await queryCategorySamples(SLEEP_TYPE, {
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
  });
  return samples
    .filter((sample) => !AWAKE_VALUES.includes(sample.value))
    .map((sample) => ({ startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() }));
}

/** The HealthStore of iOS. */
export const appleHealth = {
  provider: 'appleHealth',
  getAccess,
  requestAccess,
  readAsleepIntervals,
  openSettings: linking.openSystemSettings,
};
