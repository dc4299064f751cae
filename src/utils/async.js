const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Runs `task` one at a time. `run()` resolves with a run that starts after the call, and all calls
 * during one run share the next run.
 */
export function createSerialTask(task) {
  let currentRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    currentRun = Promise.resolve()
      .then(task)
      .finally(() => {
        currentRun = null;
      });
    return currentRun;
  }

  function run() {
    if (currentRun && !nextRun) {
      nextRun = currentRun.then(startRun, startRun);
    }
    return nextRun ?? startRun();
  }

  return {run, isRunning: () => currentRun !== null};
}

/** Schedules `retry` with exponential backoff and jitter, until `signal` aborts. */
export function createRetryTimer(retry, signal) {
  let attemptCount = 0;
  let timeoutId;
  signal.addEventListener('abort', () => clearTimeout(timeoutId));

  return {
    schedule() {
      clearTimeout(timeoutId);
      if (!signal.aborted) {
        const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
        attemptCount += 1;
        timeoutId = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
      }
    },
    reset() {
      clearTimeout(timeoutId);
      attemptCount = 0;
    },
  };
}

/**
 * Calls `transfer(signal, reportProgress)`. The signal aborts with `parentSignal`, or after
 * `timeoutMs` without a call to `reportProgress`.
 */
export async function runWithIdleTimeout(timeoutMs, parentSignal, transfer) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timeoutId = setTimeout(abortTransfer, timeoutMs);
  const reportProgress = () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortTransfer, timeoutMs);
  };

  parentSignal.addEventListener('abort', abortTransfer);
  try {
    return await transfer(controller.signal, reportProgress);
  } finally {
    clearTimeout(timeoutId);
    parentSignal.removeEventListener('abort', abortTransfer);
  }
}
