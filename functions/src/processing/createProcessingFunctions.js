import { logger } from 'firebase-functions';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from '../../domain/fieldSchemas.js';
import { MAX_CHUNK_COUNT, MAX_SESSION_SEC } from '../../domain/limits.js';
import { createUserEndpoint } from '../http/endpoints.js';
import { analyzeSession } from './analyzeSession.js';
import { createSession } from './createSession.js';
import { deleteSession } from './deleteSession.js';
import { finishSession } from './finishSession.js';
import { RESUME_TIME_BUDGET_SEC, resumeStalledSessions } from './resumeStalledSessions.js';
import { retrySession } from './retrySession.js';
import { transcribeChunk, TRANSCRIPTION_TIMEOUT_SEC } from './transcribeChunk.js';
import { uploadChunk } from './uploadChunk.js';

const MAX_MARKER_COUNT = 1_000;

/** Recognition is synchronous and holds the model in memory, so an instance takes one request. */
const TRANSCRIBER_OPTIONS = { memory: '2GiB', cpu: 2, concurrency: 1 };

function createIntegerSchema(maxValue) {
  const errorMap = (issue, { data }) => ({
    message: `must be an integer from 0 to ${maxValue}, received ${data}`,
  });
  return z.number({ errorMap }).int().min(0).max(maxValue);
}

// The IDs of derived records append a suffix to the session ID and must remain record IDs.
const sessionIdSchema = idSchema.max(64);
const chunkIndexSchema = createIntegerSchema(MAX_CHUNK_COUNT - 1);
const queryChunkIndexSchema = z
  .string()
  .regex(/^\d+$/, 'must be a non-negative integer')
  .transform(Number)
  .pipe(chunkIndexSchema);
const markerOffsetSchema = z
  .number()
  .min(0)
  .max(MAX_SESSION_SEC + 1);

/**
 * Creates the functions that take a recording from its first chunk to `ready`.
 *
 * Besides `auth`, `firestore` and `clock`, the argument holds:
 * - `getCurrentPlan(uid)`, which updates the user's plan fields and resolves to `free` or `plus`,
 *   and `planSecrets`, which it reads.
 * - `transcriber.transcribeAudio(samples, { uid, sessionId, chunkIndex })`, which takes 16 kHz mono
 *   Float32 samples and resolves to `[{ startSec, endSec, text }]`, timed from the first sample.
 * - `analyzer.analyzeTranscript(input)`, as in ../analysis/analyzeTranscript.js.
 */
export function createProcessingFunctions({ planSecrets = [], ...adapters }) {
  const dependencies = { ...adapters, logger };

  function createEndpoint(handler, parameterSchemas, options) {
    return createUserEndpoint({
      auth: dependencies.auth,
      schema: z.object(parameterSchemas),
      options,
      handle: ({ uid, params }) => handler(dependencies, { ...params, uid }),
    });
  }

  return {
    createSession: createEndpoint(
      createSession,
      {
        sessionId: sessionIdSchema,
        recordedAt: instantSchema,
        appointmentId: idSchema.nullable().default(null),
        consent: z.literal(true),
      },
      { secrets: planSecrets },
    ),
    uploadChunk: createUserEndpoint({
      auth: dependencies.auth,
      schema: z.object({ sessionId: sessionIdSchema, chunkIndex: queryChunkIndexSchema }),
      // Each concurrent request holds several copies of a chunk of up to 1 MB.
      options: { memory: '512MiB', concurrency: 20, secrets: planSecrets },
      handle: ({ uid, params, request }) =>
        uploadChunk(dependencies, { ...params, uid, bytes: request.rawBody ?? Buffer.alloc(0) }),
    }),
    transcribeChunk: createEndpoint(
      transcribeChunk,
      { sessionId: sessionIdSchema, chunkIndex: chunkIndexSchema },
      { ...TRANSCRIBER_OPTIONS, timeoutSeconds: TRANSCRIPTION_TIMEOUT_SEC },
    ),
    finishSession: createEndpoint(finishSession, {
      sessionId: sessionIdSchema,
      chunkCount: createIntegerSchema(MAX_CHUNK_COUNT),
      markerOffsetsSec: z.array(markerOffsetSchema).max(MAX_MARKER_COUNT).default([]),
      nextAppointmentDate: localDateSchema.nullable().default(null),
    }),
    analyzeSession: createEndpoint(
      analyzeSession,
      { sessionId: sessionIdSchema },
      { memory: '512MiB' },
    ),
    retrySession: createEndpoint(retrySession, {
      sessionId: sessionIdSchema,
      skippedChunkIndex: chunkIndexSchema.nullable().default(null),
    }),
    deleteSession: createEndpoint(deleteSession, { id: sessionIdSchema }),
    resumeStalledSessions: onSchedule(
      {
        ...TRANSCRIBER_OPTIONS,
        schedule: 'every 5 minutes',
        timeoutSeconds: RESUME_TIME_BUDGET_SEC + TRANSCRIPTION_TIMEOUT_SEC,
      },
      () => resumeStalledSessions(dependencies),
    ),
  };
}
