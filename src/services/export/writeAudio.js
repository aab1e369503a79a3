import { parseChunk } from 'afterword-functions/domain/audio/chunks';
import { createWavHeader, MULAW_ENCODING } from 'afterword-functions/domain/audio/wav';
import { CHUNK_DURATION_SEC, SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';

const MULAW_SILENCE = 0xff;
const CHUNK_SAMPLE_COUNT = CHUNK_DURATION_SEC * SAMPLE_RATE_HZ;

function getSampleCount(recording) {
  return Math.round(recording.durationSec * SAMPLE_RATE_HZ);
}

/** A WAV header has already declared the length, so silence replaces the chunk. ADTS omits it. */
function createGapBytes(recording, chunkIndex) {
  if (recording.format !== 'wav') return new Uint8Array();
  const isLast = chunkIndex === recording.chunkCount - 1;
  const remainingCount = getSampleCount(recording) - chunkIndex * CHUNK_SAMPLE_COUNT;
  return new Uint8Array(isLast ? remainingCount : CHUNK_SAMPLE_COUNT).fill(MULAW_SILENCE);
}

/** Joins the chunks of `recording` into one playable entry. Resolves to the unreadable count. */
export async function writeAudio({ localRecordings, logger }, { entry, recording, onChunk }) {
  let unreadableChunkCount = 0;

  async function readAudioBytes(chunkIndex) {
    try {
      return parseChunk(await localRecordings.readChunk(recording.id, chunkIndex)).audioBytes;
    } catch (error) {
      logger.error(error);
      unreadableChunkCount += 1;
      return createGapBytes(recording, chunkIndex);
    }
  }

  if (recording.format === 'wav') {
    entry.writeBytes(createWavHeader(getSampleCount(recording), MULAW_ENCODING));
  }
  for (let chunkIndex = 0; chunkIndex < recording.chunkCount; chunkIndex += 1) {
    entry.writeBytes(await readAudioBytes(chunkIndex));
    await onChunk();
  }
  entry.close();
  return unreadableChunkCount;
}
