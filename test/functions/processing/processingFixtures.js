import { jest } from '@jest/globals';
import { analyzeSession } from 'afterword-functions/src/processing/analyzeSession';
import { createSession } from 'afterword-functions/src/processing/createSession';
import { deleteSession } from 'afterword-functions/src/processing/deleteSession';
import { finishSession } from 'afterword-functions/src/processing/finishSession';
import { resumeStalledSessions } from 'afterword-functions/src/processing/resumeStalledSessions';
import { retrySession } from 'afterword-functions/src/processing/retrySession';
import { transcribeChunk } from 'afterword-functions/src/processing/transcribeChunk';
import { uploadChunk } from 'afterword-functions/src/processing/uploadChunk';
import { createToneChunk } from '../../../dev/transcription/createToneChunk.js';
import { createFakeAnalyzer } from '../../fakes/createFakeAnalyzer.js';
import { admin, createServerUser } from '../../support/adminEmulators.js';

export const RECORDED_AT = '2026-03-04T15:00:00.000Z';

function transcribeChunkIndex(samples, { chunkIndex }) {
  return [{ startSec: 0.5, endSec: 1, text: `chunk ${chunkIndex}` }];
}

/**
 * Creates a user and the processing handlers, called in process against the Firestore emulator.
 * `sessionId` defaults to `first`. Tests replace members of `dependencies` to script a failure.
 */
export async function createProcessingServer({ profile, startTime = Date.now() } = {}) {
  const { uid, userRef } = await createServerUser({ profile });
  let elapsedMs = 0;
  const dependencies = {
    firestore: admin.firestore,
    clock: { now: () => new Date(startTime + elapsedMs) },
    getCurrentPlan: async () => (await userRef.get()).get('plan'),
    transcriber: { transcribeAudio: transcribeChunkIndex },
    analyzer: createFakeAnalyzer(),
    logger: { warn: jest.fn(), error: jest.fn() },
  };
  const callHandler = (handler, params) =>
    handler(dependencies, { uid, sessionId: 'first', ...params });

  const server = {
    userRef,
    dependencies,
    advanceClock: (durationMs) => (elapsedMs += durationMs),
    createSession: (params) =>
      callHandler(createSession, {
        recordedAt: RECORDED_AT,
        appointmentId: null,
        consent: true,
        ...params,
      }),
    uploadChunk: (chunkIndex, { durationSec = 2, ...params } = {}) =>
      callHandler(uploadChunk, { chunkIndex, bytes: createToneChunk(durationSec), ...params }),
    transcribeChunk: (chunkIndex) => callHandler(transcribeChunk, { chunkIndex }),
    finishSession: (chunkCount, params) =>
      callHandler(finishSession, {
        chunkCount,
        markerOffsetsSec: [],
        nextAppointmentDate: null,
        ...params,
      }),
    analyzeSession: (params) => callHandler(analyzeSession, params),
    retrySession: (skippedChunkIndex = null) => callHandler(retrySession, { skippedChunkIndex }),
    deleteSession: (id = 'first') => callHandler(deleteSession, { id }),
    resumeStalledSessions: () => resumeStalledSessions(dependencies),

    /** Takes the session `first` to the status `analyzing`. */
    async transcribeSession(chunkCount) {
      await server.createSession();
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
        await server.uploadChunk(chunkIndex);
        await server.transcribeChunk(chunkIndex);
      }
      await server.finishSession(chunkCount);
    },
    readDocument: async (path) => (await admin.firestore.doc(`users/${uid}/${path}`).get()).data(),
    readUsedSec: async () => (await userRef.get()).get('freeSecondsUsed'),
    async listLiveRecords(collectionPath) {
      const { docs } = await userRef.collection(collectionPath).get();
      return docs.map((record) => record.data()).filter((record) => !record.isDeleted);
    },
    async listPendingAudio() {
      const query = admin.firestore.collection('pendingAudio').where('uid', '==', uid).select();
      return (await query.get()).docs;
    },
  };
  return server;
}

/** Makes the next transcription wait. `started` resolves once it is running. */
export function stallTranscriber(server) {
  const { transcriber } = server.dependencies;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const started = new Promise((resolve) => {
    server.dependencies.transcriber = {
      async transcribeAudio(...args) {
        server.dependencies.transcriber = transcriber;
        resolve();
        await resumed;
        return transcriber.transcribeAudio(...args);
      },
    };
  });
  return { started, resume };
}

export function failTranscriber(server, failureCount) {
  let remainingCount = failureCount;
  server.dependencies.transcriber = {
    transcribeAudio(...args) {
      remainingCount -= 1;
      if (remainingCount >= 0) throw new Error('scripted failure');
      return transcribeChunkIndex(...args);
    },
  };
}
