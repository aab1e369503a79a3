/** src/platform/audioPlayer.js for the preview: the browser plays files of the fake `fileSystem`. */
export function createBrowserAudioPlayer(fileSystem) {
  function openFile(uri) {
    const objectUrl = URL.createObjectURL(new Blob([fileSystem.readUri(uri)]));
    const audio = new Audio(objectUrl);
    const listeners = new AbortController();

    function play(onProgress) {
      const { signal } = listeners;
      const reportProgress = () =>
        onProgress({ positionSec: audio.currentTime, isPlaying: !audio.paused });
      return new Promise((resolve, reject) => {
        audio.addEventListener('timeupdate', reportProgress, { signal });
        audio.addEventListener('ended', resolve, { signal });
        audio.play().catch(reject);
      });
    }

    function setRate(rate) {
      audio.playbackRate = rate;
    }

    function close() {
      listeners.abort();
      audio.pause();
      // Loading an empty source cancels the read, which would fail once the URL is revoked.
      audio.removeAttribute('src');
      audio.load();
      URL.revokeObjectURL(objectUrl);
    }

    return { play, setRate, close };
  }

  return { prepare: async () => {}, openFile };
}
