import { concatBytes } from '@noble/hashes/utils.js';
import {
  CHUNK_DURATION_SEC,
  MAX_CHUNK_SEC,
  MAX_SESSION_SEC,
} from 'afterword-functions/domain/limits';
import { CAPTURE_FORMATS } from './captureFormats.js';
import { createPartFiles } from './createPartFiles.js';
import { readCapture } from './readCapture.js';

/**
 * Turns the capture files of the unfinished recording `id` into encrypted 60-second chunks.
 *
 * New frames first go into parts, and a minute of parts becomes a chunk. Every step is stored
 * before the next, so opening the splitter after a kill at any write continues where it left off.
 * Calls must not overlap.
 */
export async function openSplitter({ localRecordings, localStore, fileSystem, logger }, id) {
  const getRow = () => localRecordings.get(id);
  const format = CAPTURE_FORMATS[getRow().format];
  const countFrames = (durationSec) => Math.ceil(durationSec * format.framesPerSec);
  const maxFrameCount = countFrames(MAX_SESSION_SEC);
  const minRemainderFrameCount = countFrames(MAX_CHUNK_SEC - CHUNK_DURATION_SEC);
  const getChunkStartFrame = (chunkIndex) => countFrames(chunkIndex * CHUNK_DURATION_SEC);

  const partFiles = createPartFiles({
    fileSystem,
    logger,
    cipher: await localStore.getCipher(),
    directory: `${localRecordings.getDirectory(id)}/parts`,
  });
  let parts = await partFiles.readFrom(getChunkStartFrame(getRow().chunkCount));
  partFiles.removeAllExcept(parts);

  function getFrameCount() {
    const lastPart = parts.at(-1);
    if (!lastPart) return getChunkStartFrame(getRow().chunkCount);
    return lastPart.startFrame + lastPart.frameCount;
  }

  /** A part never crosses a chunk boundary, so a chunk consists of whole parts. */
  function readNextPart() {
    const { capturePath, chunkCount, cursor } = getRow();
    const startFrame = getFrameCount();
    if (capturePath === null || startFrame >= maxFrameCount) return null;
    const boundary = getChunkStartFrame(chunkCount + 1);
    const endFrame = startFrame < boundary ? boundary : getChunkStartFrame(chunkCount + 2);
    const frames = readCapture({
      fileSystem,
      format,
      path: capturePath,
      cursor: parts.at(-1)?.cursor ?? cursor,
      maxFrameCount: endFrame - startFrame,
    });
    return frames && { ...frames, startFrame };
  }

  async function saveChunk(endFrame, changes) {
    const chunkParts = parts.filter((part) => part.startFrame < endFrame);
    const audioBytes = concatBytes(...chunkParts.map((part) => part.audioBytes));
    await localRecordings.appendChunk(id, format.createChunk(audioBytes), {
      ...changes,
      durationSec: endFrame / format.framesPerSec,
      cursor: chunkParts.at(-1).cursor,
    });
    parts = parts.slice(chunkParts.length);
    partFiles.removeAllExcept(parts);
  }

  /** Waits for a second beyond the boundary, so that a shorter remainder joins the last chunk. */
  async function saveCompleteChunk() {
    const endFrame = getChunkStartFrame(getRow().chunkCount + 1);
    if (getFrameCount() >= endFrame + minRemainderFrameCount) await saveChunk(endFrame);
  }

  /** Stores every new frame of the capture file, at most a minute at a time. */
  async function split() {
    for (;;) {
      await saveCompleteChunk();
      const part = readNextPart();
      if (part === null) return;
      await partFiles.write(part);
      parts.push(part);
    }
  }

  /** Stores the rest of the capture file and deletes it. Its recorder must have stopped. */
  async function closeCapture() {
    await split();
    const { capturePath } = getRow();
    if (capturePath === null) return;
    fileSystem.removeFile(capturePath);
    await localRecordings.update(id, { capturePath: null });
  }

  /** Stores the last chunk and marks the row as finished, together with `changes`. */
  async function finish(changes) {
    await closeCapture();
    const finalChanges = { ...changes, isFinished: true };
    if (parts.length > 0) await saveChunk(getFrameCount(), finalChanges);
    else await localRecordings.update(id, finalChanges);
  }

  return {
    getDurationSec: () => getFrameCount() / format.framesPerSec,
    split,
    closeCapture,
    finish,
  };
}
