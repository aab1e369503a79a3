import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import { isRefusedForAllowance } from '../upload/listTasks.js';

function getFailedChunkIndex({ session, upload }) {
  const rejectedIndex = upload.rejectedIndexes.find(
    (index) => !session.skippedChunkIndexes.includes(index),
  );
  return session.failedChunkIndex ?? rejectedIndex ?? null;
}

function getDisplayStatus(inputs, { chunkCount, uploadedCount, transcribedCount }) {
  const { session, recording, upload, profile, isOnline, isSignInRequired } = inputs;
  if (session.status === 'ready') return session.hasSpeech ? 'ready' : 'noSpeech';
  if (recording?.isFinished === false) return 'recording';
  if (session.status === 'failed' || getFailedChunkIndex(inputs) !== null) return 'failed';
  if (recording === null && session.status === 'recording') return 'recording';
  const needsAdmission = session.revision === 0 || uploadedCount < chunkCount;
  if (needsAdmission && isRefusedForAllowance(upload, profile)) return 'needsPlus';
  if (isSignInRequired) return 'needsSignIn';
  if (!isOnline) return 'waitingForNetwork';
  if (uploadedCount < chunkCount) return 'uploading';
  return transcribedCount < chunkCount ? 'transcribing' : 'analyzing';
}

/**
 * Combines the server's view of a session with this phone's. `recording` is the local recording or
 * null, and `upload` its UploadState.
 *
 * `status` is `recording`, `waitingForNetwork`, `needsPlus`, `needsSignIn`, `uploading`,
 * `transcribing`, `analyzing`, `failed`, `noSpeech` or `ready`. `canSkipChunk` is true once the
 * chunk at `failedChunkIndex` has failed again after a retry.
 */
export function getSessionProgress(inputs) {
  const { session, recording, upload } = inputs;
  const counts = {
    chunkCount: recording?.chunkCount ?? session.chunkCount ?? session.chunksUploaded,
    uploadedCount: session.chunksUploaded,
    transcribedCount: session.chunksTranscribed,
  };
  const status = getDisplayStatus(inputs, counts);
  const failedChunkIndex = status === 'failed' ? getFailedChunkIndex(inputs) : null;
  return {
    ...counts,
    status,
    durationSec: recording?.durationSec ?? session.durationSec,
    hasAudio: recording !== null,
    isAudioDeleted: recording === null && upload.isComplete,
    failedChunkIndex,
    canSkipChunk: upload.retriedIndexes.includes(failedChunkIndex),
  };
}

/** Whether a session that another phone recorded is old enough for that phone to have abandoned it. */
export function canFinishWithoutAudio({ session, progress, now }) {
  const isOverdue = now - new Date(session.recordedAt) > MAX_SESSION_SEC * 1000;
  const needsAudio = ['recording', 'uploading', 'transcribing'].includes(progress.status);
  return !progress.hasAudio && needsAudio && isOverdue && progress.uploadedCount > 0;
}
