import { parseChunk, sliceChunk } from 'afterword-functions/domain/audio/chunks';
import { CHUNK_DURATION_SEC } from 'afterword-functions/domain/limits';

/** iOS reports a pause just before it reports the end of a file. */
const END_TOLERANCE_SEC = 0.5;

/**
 * Plays a recording from `startSec` to its end and returns `{ setRate, close }`. Only the current
 * chunk and the next are decrypted, into `directory`, which `close` removes.
 *
 * `listener` has `onPosition(positionSec)`, `onInterruption()`, `onEnd()` and `onError(error)`.
 */
export function playChunks(dependencies, { recording, startSec, rate, directory, listener }) {
  const { audioPlayer, fileSystem, localRecordings } = dependencies;
  const lastIndex = recording.chunkCount - 1;
  const openTracks = new Set();
  let currentRate = rate;
  let isClosed = false;

  function reportProgress(track, { positionSec, isPlaying }) {
    listener.onPosition(track.startSec + positionSec);
    const isAtEnd = positionSec > track.durationSec - END_TOLERANCE_SEC;
    if (!isPlaying && !isAtEnd) listener.onInterruption();
  }

  /** Android cannot seek in ADTS, so the chunk is cut at `offsetSec` and played from its start. */
  async function openTrack(chunkIndex, offsetSec) {
    const slice = sliceChunk(await localRecordings.readChunk(recording.id, chunkIndex), offsetSec);
    if (isClosed) return null;
    const { format, durationSec } = parseChunk(slice.bytes);
    const track = {
      path: `${directory}/${chunkIndex}.${format}`,
      startSec: chunkIndex * CHUNK_DURATION_SEC + slice.startSec,
      durationSec,
    };
    fileSystem.writeBytes(track.path, slice.bytes);
    track.file = audioPlayer.openFile(fileSystem.getUri(track.path));
    track.file.setRate(currentRate);
    openTracks.add(track);
    return track;
  }

  function closeTrack(track) {
    openTracks.delete(track);
    track.file.close();
    fileSystem.removeFile(track.path);
  }

  async function playTracks() {
    await audioPlayer.prepare();
    const firstIndex = Math.min(Math.floor(startSec / CHUNK_DURATION_SEC), lastIndex);
    let track = await openTrack(firstIndex, startSec - firstIndex * CHUNK_DURATION_SEC);
    for (let nextIndex = firstIndex + 1; track !== null && !isClosed; nextIndex += 1) {
      const currentTrack = track;
      const playing = currentTrack.file.play((progress) => reportProgress(currentTrack, progress));
      // The next chunk loads during this one, which keeps the gap between them short.
      const opening = nextIndex <= lastIndex ? openTrack(nextIndex, 0) : null;
      // A chunk that fails to load is reported only after this one has played.
      await Promise.all([playing, Promise.allSettled([opening])]);
      if (isClosed) return;
      closeTrack(currentTrack);
      track = await opening;
    }
    if (!isClosed) listener.onEnd();
  }

  function setRate(nextRate) {
    currentRate = nextRate;
    openTracks.forEach((track) => track.file.setRate(nextRate));
  }

  function close() {
    isClosed = true;
    openTracks.forEach(closeTrack);
    fileSystem.removeDirectory(directory);
  }

  playTracks().catch((error) => isClosed || listener.onError(error));
  return { setRate, close };
}
