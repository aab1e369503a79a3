import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createProcessingFunctions } from 'afterword-functions/src/processing/createProcessingFunctions';
import { extractiveAnalyzer } from 'afterword-functions/src/processing/extractiveAnalyzer';
import { plans } from '../subscriptions/fakeStorePlans.js';
import { createControlledTranscriber } from '../transcription/createControlledTranscriber.js';

const admin = connectAdmin();

export const {
  createSession,
  uploadChunk,
  transcribeChunk,
  finishSession,
  analyzeSession,
  retrySession,
  deleteSession,
  resumeStalledSessions,
} = createProcessingFunctions({
  ...admin,
  getCurrentPlan: plans.getCurrentPlan,
  analyzer: extractiveAnalyzer,
  transcriber: createControlledTranscriber({
    firestore: admin.firestore,
    defaultName: process.env.AFTERWORD_TRANSCRIBER ?? 'scripted',
  }),
});
