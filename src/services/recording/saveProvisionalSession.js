/**
 * Stores the session of a local recording, so that screens can show it before the server has it.
 * Revision 0 never replaces the server's record.
 */
export function saveProvisionalSession(records, { id, recordedAt, appointmentId }, progress) {
  return records.applyServerRecords('sessions', [
    {
      id,
      revision: 0,
      recordedAt,
      appointmentId,
      consent: true,
      title: null,
      defaultTitle: null,
      themeIds: [],
      chunkCount: null,
      chunksUploaded: 0,
      chunksTranscribed: 0,
      errorCode: null,
      failedChunkIndex: null,
      skippedChunkIndexes: [],
      hasSpeech: null,
      hasSelfHarmLanguage: false,
      canResurface: true,
      isCrisisCardDismissed: false,
      ...progress,
    },
  ]);
}
