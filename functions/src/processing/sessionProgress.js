/** How long a session with outstanding work is left to the phone before the server resumes it. */
const RESUME_DELAY_MS = 10 * 60_000;

function getStatus({ hasSpeech, errorCode, chunkCount, chunksUploaded, chunksTranscribed }) {
  // Only the analysis sets hasSpeech.
  if (hasSpeech !== null) return 'ready';
  if (errorCode !== null) return 'failed';
  if (chunkCount === null) return 'recording';
  if (chunksUploaded < chunkCount) return 'uploading';
  return chunksTranscribed < chunkCount ? 'transcribing' : 'analyzing';
}

/**
 * Derives `status` and `resumeAt` from the other fields of `session`. `resumeAt` is null unless the
 * server can make progress without the phone.
 */
export function getSessionProgress(session, now) {
  const status = getStatus(session);
  const hasPendingAudio = session.chunksTranscribed < session.chunksUploaded;
  const canResume = status === 'analyzing' || (hasPendingAudio && status !== 'failed');
  return {
    status,
    resumeAt: canResume ? new Date(now.getTime() + RESUME_DELAY_MS).toISOString() : null,
  };
}
