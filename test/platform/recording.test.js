import { AudioModule } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { fileSystem } from '../../src/platform/fileSystem.js';
import { keepAwake } from '../../src/platform/recording/keepAwake.js';
import { recorder } from '../../src/platform/recording/recorder.js';
import { createFakeFileSystem } from '../fakes/fileSystem.js';

jest.mock('expo-keep-awake');

// Only the native half is replaced, so expo-audio's own option handling runs.
jest.mock('expo-audio/build/AudioModule', () => {
  class AudioRecorder {
    static instances = [];
    static prepare = jest.fn();
    uri = 'file:///container/Documents/ExpoAudio/recording-1.wav';
    isRecording = false;
    subscription = { remove: jest.fn() };
    addListener = jest.fn(() => this.subscription);
    record = jest.fn();
    stop = jest.fn();
    release = jest.fn();
    setInput = jest.fn();
    getStatus = () => ({ isRecording: true });
    getCurrentInput = async () => ({ type: 'BluetoothHFP', uid: 'headset' });
    getAvailableInputs = () => [
      { type: 'BluetoothHFP', uid: 'headset' },
      { type: 'MicrophoneBuiltIn', uid: 'built-in' },
    ];
    constructor(options) {
      this.options = options;
      AudioRecorder.instances.push(this);
    }
    async prepareToRecordAsync(options) {
      AudioRecorder.prepare(options);
    }
  }
  return {
    __esModule: true,
    default: {
      AudioRecorder,
      AudioPlayer: class {},
      setAudioModeAsync: jest.fn(),
      requestRecordingPermissionsAsync: async () => ({ granted: false }),
      requestNotificationPermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
  };
});

const isIos = Platform.OS === 'ios';

async function prepareCapture({ androidApiLevel = 34 } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidApiLevel);
  const onEnd = jest.fn();
  const capture = await recorder.prepareCapture({ onEnd });
  const nativeRecorder = AudioModule.AudioRecorder.instances.at(-1);
  return { capture, nativeRecorder, onEnd, emit: nativeRecorder.addListener.mock.calls[0][1] };
}

afterEach(() => jest.clearAllMocks());

describe('recorder', () => {
  test('the constructor and prepare both get the streamable format of the platform', async () => {
    const { nativeRecorder } = await prepareCapture();

    const expectedOptions = expect.objectContaining({
      directory: 'document',
      sampleRate: 16_000,
      numberOfChannels: 1,
      isMeteringEnabled: true,
      ...Platform.select({
        ios: {
          extension: '.wav',
          outputFormat: 'lpcm',
          linearPCMBitDepth: 16,
          linearPCMIsBigEndian: false,
        },
        android: { extension: '.aac', outputFormat: 'aac_adts', audioEncoder: 'aac' },
      }),
    });
    expect(nativeRecorder.options).toEqual(expectedOptions);
    expect(AudioModule.AudioRecorder.prepare).toHaveBeenCalledWith(expectedOptions);
  });

  test('the format is the extension of the platform', () => {
    expect(recorder.getFormat()).toBe(isIos ? 'wav' : 'aac');
  });

  test('the audio mode allows recording in the background', async () => {
    await prepareCapture();

    expect(AudioModule.setAudioModeAsync.mock.calls).toMatchObject([
      [
        {
          allowsBackgroundRecording: true,
          playsInSilentMode: true,
          ...(isIos && { allowsRecording: true }),
        },
      ],
    ]);
  });

  test('the capture path is relative to the document directory', async () => {
    expect((await prepareCapture()).capture.path).toBe('document/ExpoAudio/recording-1.wav');
  });

  test('a denied microphone permission resolves to false', async () => {
    expect(await recorder.requestPermission()).toBe(false);
  });

  test('Android 12 records in the background without asking for notifications', async () => {
    const { capture } = await prepareCapture({ androidApiLevel: 32 });

    expect(capture.canRecordInBackground).toBe(true);
    expect(AudioModule.requestNotificationPermissionsAsync).not.toHaveBeenCalled();
  });

  test('denied notifications limit only Android 13 to the foreground', async () => {
    AudioModule.requestNotificationPermissionsAsync.mockResolvedValueOnce({ granted: false });

    const { capture } = await prepareCapture({ androidApiLevel: 33 });

    expect(capture.canRecordInBackground).toBe(isIos);
    expect(AudioModule.setAudioModeAsync.mock.calls[0][0].allowsBackgroundRecording).toBe(isIos);
  });

  test('the native recorder gets the time limit', async () => {
    const { capture, nativeRecorder } = await prepareCapture();

    capture.start(600);

    expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 600 });
  });

  test('the cached status is not trusted to say whether it records', async () => {
    expect((await prepareCapture()).capture.isRecording()).toBe(false);
  });

  test('a status without metering is silence', async () => {
    expect((await prepareCapture()).capture.getLevelDb()).toBe(-160);
  });

  test.each([
    [79, -20],
    [80, -160],
  ])('a second reading after %i ms is %i dB', async (elapsedMs, expectedDb) => {
    const { capture, nativeRecorder } = await prepareCapture();
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(0);
    nativeRecorder.getStatus = () => ({ metering: -20 });
    capture.getLevelDb();
    nativeRecorder.getStatus = () => ({ metering: -160 });

    nowSpy.mockReturnValue(elapsedMs);
    const levelDb = capture.getLevelDb();
    nowSpy.mockRestore();

    expect(levelDb).toBe(expectedDb);
  });

  test('only iOS switches from a headset to the built-in microphone', async () => {
    const { capture, nativeRecorder } = await prepareCapture();

    await capture.selectBuiltInMicrophone();

    expect(nativeRecorder.setInput.mock.calls).toEqual(isIos ? [['built-in']] : []);
  });

  test('a clean end is the Stop button of the notification only on Android', async () => {
    const { emit, onEnd } = await prepareCapture();

    emit({ isFinished: true, hasError: false });

    expect(onEnd).toHaveBeenCalledWith({ isStoppedByUser: !isIos });
  });

  test('an end with an error is not a stop by the user', async () => {
    const { emit, onEnd } = await prepareCapture();

    emit({ isFinished: true, hasError: true });

    expect(onEnd).toHaveBeenCalledWith({ isStoppedByUser: false });
  });

  test('stop removes the listener, so its own finish event is not reported', async () => {
    const { capture, nativeRecorder } = await prepareCapture();

    await capture.stop();

    expect(nativeRecorder.subscription.remove).toHaveBeenCalled();
  });

  test('a stop that throws still releases the recorder', async () => {
    const { capture, nativeRecorder } = await prepareCapture();
    nativeRecorder.stop.mockRejectedValue(new Error('permission revoked'));

    await expect(capture.stop()).rejects.toThrow('permission revoked');

    expect(nativeRecorder.release).toHaveBeenCalled();
  });

  test('a failed prepare releases the recorder', async () => {
    AudioModule.AudioRecorder.prepare.mockImplementationOnce(() => {
      throw new Error('Failed to configure audio session');
    });

    await expect(prepareCapture()).rejects.toThrow('Failed to configure audio session');

    expect(AudioModule.AudioRecorder.instances.at(-1).release).toHaveBeenCalled();
  });
});

test('the wake lock is taken and released under one tag', async () => {
  await keepAwake.setActive(true);
  await keepAwake.setActive(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

test('a path outside the two roots is refused', () => {
  expect(() => fileSystem.getSize('/etc')).toThrow('path must start with document/ or cache/');
});

describe.each([
  ['file system adapter', fileSystem],
  ['fake file system', createFakeFileSystem()],
])('%s', (_, files) => {
  const path = 'cache/Test/nested/file';
  afterEach(() => files.removeDirectory('cache/Test'));

  test('a write replaces the file and leaves no temporary file', async () => {
    files.writeBytes(path, Uint8Array.of(1, 2, 3));

    files.writeBytes(path, Uint8Array.of(4));

    expect([...(await files.readBytes(path))]).toEqual([4]);
    expect(files.listNames('cache/Test/nested')).toEqual(['file']);
  });

  test('a range spans appends and ends at the end of the file', () => {
    files.appendBytes(path, Uint8Array.of(1, 2));
    files.appendBytes(path, Uint8Array.of(3, 4));

    expect([...files.readRange(path, 1, 10)]).toEqual([2, 3, 4]);
  });

  test('a removed file has no size', () => {
    files.writeBytes(path, Uint8Array.of(1));

    files.removeFile(path);

    expect(files.getSize(path)).toBeNull();
  });

  test('a missing directory lists no names', () => {
    expect(files.listNames('cache/Test')).toEqual([]);
  });
});
