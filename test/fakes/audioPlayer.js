/** A player that advances only when told. `playingFile` is the open file that is playing. */
export function createFakeAudioPlayer() {
  const openFiles = new Set();

  function openFile(uri) {
    const file = { uri, rate: 1, isPlaying: false };
    openFiles.add(file);
    return {
      play: (onProgress) =>
        new Promise((resolve, reject) => {
          Object.assign(file, { isPlaying: true, onProgress, finish: resolve, fail: reject });
          onProgress({ positionSec: 0, isPlaying: true });
        }),
      setRate(rate) {
        file.rate = rate;
      },
      close: () => void openFiles.delete(file),
    };
  }

  return {
    prepare: async () => {},
    openFile,
    openFiles,
    get playingFile() {
      return [...openFiles].find((file) => file.isPlaying) ?? null;
    },
  };
}
