import { AudioModule } from 'expo-audio';
import { audioPlayer } from '../../src/platform/audioPlayer.js';

// Only the native half is replaced, so expo-audio's own source and option handling runs.
jest.mock('expo-audio/build/AudioModule', () => {
  class AudioPlayer {
    static lastInstance = null;
    calls = [];
    constructor(source) {
      this.source = source;
      AudioPlayer.lastInstance = this;
    }
    addListener(eventName, listener) {
      this.listeners = { [eventName]: listener };
      return { remove: () => this.calls.push('removeListener') };
    }
    play = () => this.calls.push('play');
    pause = () => this.calls.push('pause');
    remove = () => this.calls.push('remove');
    release = () => this.calls.push('release');
    setPlaybackRate(rate) {
      this.rate = rate;
    }
  }
  return {
    __esModule: true,
    default: { AudioPlayer, AudioRecorder: class {}, setAudioModeAsync: jest.fn() },
  };
});

const URI = 'file:///cache/playback/1/0.aac';

function openFile() {
  const file = audioPlayer.openFile(URI);
  const nativePlayer = AudioModule.AudioPlayer.lastInstance;
  const emitStatus = (status) =>
    nativePlayer.listeners.playbackStatusUpdate({ currentTime: 0, error: null, ...status });
  return { file, nativePlayer, emitStatus };
}

test('audio plays in silent mode', async () => {
  await audioPlayer.prepare();

  expect(AudioModule.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('a file loads without playing', () => {
  expect(openFile().nativePlayer).toMatchObject({ source: { uri: URI }, calls: [] });
});

test('the rate reaches the native player', () => {
  const { file, nativePlayer } = openFile();

  file.setRate(1.5);

  expect(nativePlayer.rate).toBe(1.5);
});

test('the paused status of a loading file is not reported', async () => {
  const { file, emitStatus } = openFile();
  const reports = [];
  const playing = file.play((progress) => reports.push(progress));

  emitStatus({ playing: false });
  emitStatus({ playing: true, currentTime: 0.25 });
  emitStatus({ playing: false, didJustFinish: true });
  await playing;

  expect(reports).toEqual([{ positionSec: 0.25, isPlaying: true }]);
});

test('a file that failed to load rejects when it is played', async () => {
  const { file, emitStatus } = openFile();

  emitStatus({ playing: false, error: 'Source error' });

  await expect(file.play(() => {})).rejects.toThrow('Source error');
});

test('closing silences the player before it is released', () => {
  const { file, nativePlayer } = openFile();

  file.close();

  expect(nativePlayer.calls).toEqual(['removeListener', 'pause', 'remove', 'release']);
});
