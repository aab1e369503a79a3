import { createDelays } from './createDelays.js';

/** The server runs one instance for each transcription, and all write to one session document. */
const MAX_RUNNING_COUNTS = { create: 1, upload: 2, transcribe: 6, finish: 1, analyze: 1 };

function getTaskKey({ sessionId, kind, chunkIndex }) {
  return `${sessionId}/${kind}/${chunkIndex}`;
}

/** A failed request delays its whole group, or each queued chunk would fail in turn. */
function getGroupKey({ sessionId, kind }) {
  return `${sessionId}/${kind}`;
}

/**
 * Runs the tasks of `listTasks()` in order, with a concurrency limit for each kind and backoff.
 * `runTask(task)` resolves to whether the task must wait before it runs again.
 */
export function createTaskScheduler({ listTasks, runTask, onError }) {
  const runningKinds = new Map();
  const delays = createDelays(runPendingTasks);
  let hasUploadTimedOut = false;
  let isStopped = false;

  function hasCapacity(kind) {
    // Parallel uploads share a slow connection, on which one alone may beat the timeout.
    const maxCount = kind === 'upload' && hasUploadTimedOut ? 1 : MAX_RUNNING_COUNTS[kind];
    return [...runningKinds.values()].filter((other) => other === kind).length < maxCount;
  }

  function canStartTask(task) {
    return (
      hasCapacity(task.kind) &&
      !runningKinds.has(getTaskKey(task)) &&
      !delays.isActive(getTaskKey(task)) &&
      !delays.isActive(getGroupKey(task))
    );
  }

  async function startTask(task) {
    runningKinds.set(getTaskKey(task), task.kind);
    try {
      const shouldWait = await runTask(task);
      delays.reset(getGroupKey(task));
      if (shouldWait && !isStopped) delays.extend(getTaskKey(task));
    } catch (error) {
      if (isStopped) return;
      if (task.kind === 'upload' && error.code === 'timeout') hasUploadTimedOut = true;
      delays.extend(getGroupKey(task));
      onError(error);
    }
    runningKinds.delete(getTaskKey(task));
    runPendingTasks();
  }

  function runPendingTasks() {
    if (isStopped) return;
    for (const task of listTasks()) {
      if (canStartTask(task)) startTask(task);
    }
  }

  /** Ends every delay, for when the cause of the failures may have passed. */
  function resume() {
    hasUploadTimedOut = false;
    delays.clear();
    runPendingTasks();
  }

  function stop() {
    isStopped = true;
    delays.clear();
  }

  return { runPendingTasks, resume, stop };
}
