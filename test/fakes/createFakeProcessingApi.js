/**
 * The processing functions for one session, in memory, for tests too numerous for the emulators.
 * `uploadsByIndex` keeps the body of every uploadChunk call that arrived, repeats included.
 */
export function createFakeProcessingApi() {
  const uploadsByIndex = new Map();
  const transcribedIndexes = new Set();
  let chunkCount = null;
  let revision = 0;
  let isAnalyzed = false;

  function getStatus() {
    if (isAnalyzed) return 'ready';
    if (chunkCount === null) return 'recording';
    if (uploadsByIndex.size < chunkCount) return 'uploading';
    return transcribedIndexes.size < chunkCount ? 'transcribing' : 'analyzing';
  }

  const handlers = {
    createSession() {},
    uploadChunk({ chunkIndex }, bytes) {
      uploadsByIndex.set(chunkIndex, [...(uploadsByIndex.get(chunkIndex) ?? []), bytes]);
    },
    transcribeChunk({ chunkIndex }) {
      if (!uploadsByIndex.has(chunkIndex)) return { state: 'audioMissing' };
      transcribedIndexes.add(chunkIndex);
      return { state: 'transcribed' };
    },
    finishSession(params) {
      chunkCount ??= params.chunkCount;
    },
    analyzeSession() {
      isAnalyzed ||= getStatus() === 'analyzing';
    },
  };

  async function call(name, params, { bytes } = {}) {
    const result = handlers[name](params, bytes);
    revision += 1;
    const session = {
      id: params.sessionId,
      revision,
      chunkCount,
      status: getStatus(),
      skippedChunkIndexes: [],
    };
    return { ...result, session };
  }

  return { uploadsByIndex, call };
}
