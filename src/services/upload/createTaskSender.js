const INVALID_AUDIO_STATUSES = [400, 413];

/**
 * Returns `sendTask(task)`, which makes the request of a task and stores nothing. It resolves to
 * `{ state, session }`, where `session` is absent without a successful response, and rejects when
 * the request should be repeated after a delay.
 *
 * `state` is one of transcribeChunk's states, or `created`, `uploaded`, `rejected`, `finished`,
 * `analyzed`, `refused` (the allowance is spent) or `deleted`.
 */
export function createTaskSender({ api, localRecordings, appointments, logger }) {
  async function createSession({ sessionId }) {
    const { recordedAt, appointmentId } = localRecordings.get(sessionId);
    const params = { sessionId, recordedAt, appointmentId, consent: true };
    return { state: 'created', ...(await api.call('createSession', params)) };
  }

  async function uploadChunk({ sessionId, chunkIndex }) {
    const bytes = await localRecordings.readChunk(sessionId, chunkIndex).catch((error) => {
      logger.error(error);
      return null;
    });
    if (bytes === null) return { state: 'rejected' };
    try {
      const response = await api.call('uploadChunk', { sessionId, chunkIndex }, { bytes });
      return { state: 'uploaded', ...response };
    } catch (error) {
      if (INVALID_AUDIO_STATUSES.includes(error.status)) return { state: 'rejected' };
      throw error;
    }
  }

  async function transcribeChunk({ sessionId, chunkIndex }) {
    try {
      return await api.call('transcribeChunk', { sessionId, chunkIndex });
    } catch (error) {
      // The server keeps working after the client's timeout, and a later call gets the result.
      if (error.code === 'timeout') return { state: 'inProgress' };
      throw error;
    }
  }

  async function finishSession({ sessionId }) {
    const { chunkCount, markerOffsetsSec, recordedAt } = localRecordings.get(sessionId);
    const nextAppointmentDate = await appointments.findFollowingDate(recordedAt);
    const params = { sessionId, chunkCount, markerOffsetsSec, nextAppointmentDate };
    return { state: 'finished', ...(await api.call('finishSession', params)) };
  }

  async function analyzeSession({ sessionId }) {
    return { state: 'analyzed', ...(await api.call('analyzeSession', { sessionId })) };
  }

  const sendersByKind = {
    create: createSession,
    upload: uploadChunk,
    transcribe: transcribeChunk,
    finish: finishSession,
    analyze: analyzeSession,
  };

  return async function sendTask(task) {
    try {
      return await sendersByKind[task.kind](task);
    } catch (error) {
      if (error.status === 402) return { state: 'refused' };
      if (error.status === 410) return { state: 'deleted' };
      throw error;
    }
  };
}
