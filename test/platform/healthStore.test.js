import { NativeModules, Platform } from 'react-native';

// Only the native halves are replaced, so the libraries' own exports and constants are exercised.
const mockHealthKit = {
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => new Proxy(mockHealthKit, { get: (t, key) => t[key] ?? jest.fn() }),
  },
}));
const healthConnectModule = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
};
NativeModules.HealthConnect = healthConnectModule;
const { healthStore } = require('../../src/platform/sleep/healthStore.js');

const RANGE = { startMs: 0, endMs: 10_000 };

function defineAppleHealthTests() {
  const createSample = (value) => ({ value, startDate: new Date(value), endDate: new Date(9) });

  beforeEach(() => {
    mockHealthKit.isHealthDataAvailable.mockReturnValue(true);
    mockHealthKit.queryCategorySamples.mockResolvedValue([]);
  });

  test('the prompt asks to read sleep and to share nothing', async () => {
    await healthStore.requestAccess();

    expect(mockHealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKCategoryTypeIdentifierSleepAnalysis'],
    });
  });

  test('access is unreadable when no sample comes back', async () => {
    expect(await healthStore.requestAccess()).toBe('unreadable');
  });

  test('one in-bed sample of any date proves access', async () => {
    mockHealthKit.queryCategorySamples.mockImplementation(async (_, { filter }) =>
      filter ? [] : [createSample(0)],
    );

    expect(await healthStore.requestAccess()).toBe('granted');
  });

  test('a device without HealthKit is unavailable', async () => {
    mockHealthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await healthStore.requestAccess()).toBe('unavailable');
  });

  test('in-bed and awake samples are not sleep', async () => {
    mockHealthKit.queryCategorySamples.mockResolvedValue([0, 1, 2, 3, 4, 5].map(createSample));

    const intervals = await healthStore.readAsleepIntervals(RANGE);

    expect(intervals.map(({ startMs }) => startMs)).toEqual([1, 3, 4, 5]);
  });
}

function defineHealthConnectTests() {
  const readPermission = { accessType: 'read', recordType: 'SleepSession' };
  const createInterval = (startMs) => ({
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(9).toISOString(),
  });

  beforeEach(() => {
    healthConnectModule.getSdkStatus.mockResolvedValue(3);
    healthConnectModule.requestPermission.mockResolvedValue([]);
  });

  test('the prompt asks only to read sleep', async () => {
    await healthStore.requestAccess();

    expect(healthConnectModule.requestPermission).toHaveBeenCalledWith([readPermission]);
  });

  test('access is denied when the prompt grants nothing', async () => {
    expect(await healthStore.requestAccess()).toBe('denied');
  });

  test('an earlier grant is found without a prompt', async () => {
    healthConnectModule.getGrantedPermissions.mockResolvedValue([readPermission]);

    expect(await healthStore.getAccess()).toBe('granted');
  });

  test('a provider that needs an update is unavailable', async () => {
    healthConnectModule.getSdkStatus.mockResolvedValue(2);

    expect(await healthStore.requestAccess()).toBe('unavailable');
  });

  test('awake and out-of-bed stages are not sleep', async () => {
    const stages = [1, 2, 3, 4, 5, 6, 7].map((stage) => ({ stage, ...createInterval(stage) }));
    healthConnectModule.readRecords.mockResolvedValue({ records: [{ stages }] });

    const intervals = await healthStore.readAsleepIntervals(RANGE);

    expect(intervals.map(({ startMs }) => startMs)).toEqual([2, 4, 5, 6]);
  });

  test('a session with no stages is asleep throughout', async () => {
    const records = [{ ...createInterval(1), stages: [] }];
    healthConnectModule.readRecords.mockResolvedValue({ records });

    expect(await healthStore.readAsleepIntervals(RANGE)).toEqual([{ startMs: 1, endMs: 9 }]);
  });

  test('the settings link opens Health Connect', async () => {
    await healthStore.openSettings();

    expect(healthConnectModule.openHealthConnectSettings).toHaveBeenCalled();
  });
}

describe(`the health store of ${Platform.OS}`, () => {
  Platform.select({ ios: defineAppleHealthTests, android: defineHealthConnectTests })();
});
