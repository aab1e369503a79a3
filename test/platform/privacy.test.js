import { Platform } from 'react-native';
import { biometrics } from '../../src/platform/privacy/biometrics.js';
import { screenPrivacy } from '../../src/platform/privacy/screenPrivacy.js';
import { sharing } from '../../src/platform/privacy/sharing.js';

// The libraries' own JavaScript runs. Each gets the native mock that these tests also hold.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const nativeModules = {
    ExpoLocalAuthentication: { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() },
    ExpoScreenCapture: {
      preventScreenCapture: jest.fn(),
      allowScreenCapture: jest.fn(),
      enableAppSwitcherProtection: jest.fn(),
      disableAppSwitcherProtection: jest.fn(),
    },
    ExpoSharing: { shareAsync: jest.fn() },
  };
  return {
    ...core,
    requireNativeModule: (name) => nativeModules[name] ?? core.requireNativeModule(name),
  };
});
const { requireNativeModule } = jest.requireMock('expo-modules-core');
const nativeAuthentication = requireNativeModule('ExpoLocalAuthentication');
const nativeCapture = requireNativeModule('ExpoScreenCapture');
const nativeSharing = requireNativeModule('ExpoSharing');

const SECURITY_LEVELS = { none: 0, passcode: 1 };

afterEach(() => jest.clearAllMocks());

test.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'failed'],
  [{ success: false, error: 'lockout' }, 'failed'],
])('the prompt result %j is %s', async (result, expected) => {
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(SECURITY_LEVELS.passcode);
  nativeAuthentication.authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticate('Unlock')).toBe(expected);
});

test('the prompt offers the passcode', async () => {
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(SECURITY_LEVELS.passcode);
  nativeAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate('Unlock');

  expect(nativeAuthentication.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
});

test('a phone without a passcode is unavailable', async () => {
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(SECURITY_LEVELS.none);

  expect(await biometrics.authenticate('Unlock')).toBe('unavailable');
});

test("each request for screen privacy reaches the platform's own protection", async () => {
  const methodName = { ios: 'enableAppSwitcherProtection', android: 'preventScreenCapture' };

  await screenPrivacy.enable();
  await screenPrivacy.enable();

  expect(nativeCapture[methodName[Platform.OS]]).toHaveBeenCalledTimes(2);
});

test('one call ends screen privacy, however often it was requested', async () => {
  const methodName = { ios: 'disableAppSwitcherProtection', android: 'allowScreenCapture' };
  await screenPrivacy.enable();
  await screenPrivacy.enable();

  await screenPrivacy.disable();

  expect(nativeCapture[methodName[Platform.OS]]).toHaveBeenCalledTimes(1);
});

test('an archive is shared as a ZIP file', async () => {
  await sharing.shareArchive('file:///export.zip', 'Save');

  expect(nativeSharing.shareAsync).toHaveBeenCalledWith('file:///export.zip', {
    dialogTitle: 'Save',
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});
