import { jest } from '@jest/globals';
import { createTaskScheduler } from '../../../src/services/upload/createTaskScheduler.js';
import { listTasks } from '../../../src/services/upload/listTasks.js';
import { INITIAL_UPLOAD_STATE } from '../../../src/services/upload/openUploadStates.js';
import { createTimeoutError, createUnreachableError } from '../../../src/utils/RequestError.js';

describe('listTasks', () => {
  function createJob(id, { session, upload } = {}) {
    return {
      recording: { id, chunkCount: 2, isFinished: false },
      session: {
        revision: 1,
        status: 'recording',
        chunkCount: null,
        skippedChunkIndexes: [],
        ...session,
      },
      upload: { ...INITIAL_UPLOAD_STATE, ...upload },
    };
  }

  function describeTasks(jobs, profile = { plan: 'free', revision: 1 }) {
    return listTasks({ jobs, profile }).map((task) => Object.values(task).join(' ').trim());
  }

  test('a provisional session is created before any chunk is sent', () => {
    expect(describeTasks([createJob('a', { session: { revision: 0 } })])).toEqual(['create a']);
  });

  test('on the free plan a newer recording waits for the audio of an older one', () => {
    const jobs = [
      createJob('older', { upload: { uploadedIndexes: [0] } }),
      createJob('newer', { session: { revision: 0 } }),
    ];

    expect(describeTasks(jobs)).toEqual(['transcribe older 0', 'upload older 1']);
  });

  test('a newer recording does not wait for the transcription of an older one', () => {
    const jobs = [
      createJob('older', { upload: { uploadedIndexes: [0, 1], transcribedIndexes: [0] } }),
      createJob('newer', { session: { revision: 0 } }),
    ];

    expect(describeTasks(jobs)).toEqual(['transcribe older 1', 'create newer']);
  });

  test('the other chunks continue while one has no attempt left', () => {
    const job = createJob('a', {
      session: { status: 'failed' },
      upload: { uploadedIndexes: [0], exhaustedIndexes: [0] },
    });

    expect(describeTasks([job])).toEqual(['upload a 1']);
  });

  test('a refusal is not repeated while the Plus profile is the one that was refused', () => {
    const job = createJob('a', { upload: { refusedProfileRevision: 4 } });

    expect(describeTasks([job], { plan: 'plus', revision: 4 })).toEqual([]);
  });
});

describe('createTaskScheduler', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  /** Returns the scheduler and its `starts`, each `{ atSec, chunkIndex }`. */
  function startScheduler({ kind, taskCount, runTask }) {
    const tasks = Array.from({ length: taskCount }, (_, chunkIndex) => ({
      kind,
      sessionId: 'a',
      chunkIndex,
    }));
    const starts = [];
    const scheduler = createTaskScheduler({
      listTasks: () => tasks,
      runTask(task) {
        starts.push({ atSec: Date.now() / 1000, chunkIndex: task.chunkIndex });
        return runTask(task);
      },
      onError: () => {},
    });
    scheduler.runPendingTasks();
    return { scheduler, starts };
  }

  const failRequest = () => Promise.reject(createUnreachableError('uploadChunk'));

  test('the delay doubles from 2 s and stops growing at 5 min', async () => {
    const { starts } = startScheduler({ kind: 'upload', taskCount: 1, runTask: failRequest });

    await jest.advanceTimersByTimeAsync(1_110_000);

    const delaysSec = starts.slice(1).map(({ atSec }, index) => atSec - starts[index].atSec);
    expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('a failed upload holds back the chunks queued behind it', async () => {
    const { starts } = startScheduler({ kind: 'upload', taskCount: 50, runTask: failRequest });

    await jest.advanceTimersByTimeAsync(2_000);

    expect(starts.map(({ chunkIndex }) => chunkIndex)).toEqual([0, 1, 0, 1]);
  });

  test('after a timeout chunks are uploaded one at a time', async () => {
    const runTask = () => Promise.reject(createTimeoutError('uploadChunk'));
    const { starts } = startScheduler({ kind: 'upload', taskCount: 50, runTask });

    await jest.advanceTimersByTimeAsync(2_000);

    expect(starts.filter(({ atSec }) => atSec === 2)).toHaveLength(1);
  });

  test('at most six chunks are transcribed at once', () => {
    const runTask = () => new Promise(() => {});

    const { starts } = startScheduler({ kind: 'transcribe', taskCount: 50, runTask });

    expect(starts).toHaveLength(6);
  });

  test('resume ends the delay', async () => {
    const { scheduler, starts } = startScheduler({
      kind: 'upload',
      taskCount: 1,
      runTask: failRequest,
    });
    await jest.advanceTimersByTimeAsync(1_000);

    scheduler.resume();

    expect(starts.map(({ atSec }) => atSec)).toEqual([0, 1]);
  });
});
