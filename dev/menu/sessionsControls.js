/** The server gives a chunk three attempts, before and after each Retry. */
const ATTEMPT_COUNT = 3;

function createTranscriberControl(label, fields) {
  return {
    label,
    run: ({ services, admin }) => admin.writeDocument(`devControls/${services.uid}`, fields),
  };
}

export const PROCESSING_CONTROLS = [
  createTranscriberControl('Fail the first chunk until Retry', {
    failingChunkIndex: 0,
    remainingFailureCount: ATTEMPT_COUNT,
  }),
  createTranscriberControl('Fail the first chunk after Retry too', {
    failingChunkIndex: 0,
    remainingFailureCount: 2 * ATTEMPT_COUNT,
  }),
  createTranscriberControl('Transcribe slowly', { delayMs: 8_000 }),
  createTranscriberControl('Transcribe normally', { delayMs: 0, remainingFailureCount: 0 }),
];
