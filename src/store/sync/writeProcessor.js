/** Sends the write queue in order, with one request in flight. */
import {uploadFile} from '../../services/fileService';
import {bindIdempotencyKey} from '../../services/httpClient';
import {createRetryTimer, createSerialTask} from '../../utils/async';
import {describeError, isRefusal} from '../../utils/errors';
import {setUploadProgress} from '../runtimeSlice';
import {removeWrite, selectQueuedWrites, updateWrite} from '../writeQueueSlice';
import {WRITE_OPERATIONS} from './writeOperations';

/** Writes with the same key depend on each other, so a failed upload blocks those behind it. */
function getOrderingKey(write) {
  return `${write.eventId}/${write.submissionId ?? write.requestId ?? write.threadKey ?? write.type}`;
}

function findNextWrite(writes) {
  const blockedKeys = new Set();
  for (const write of writes) {
    if (write.hasFailed) {
      blockedKeys.add(getOrderingKey(write));
    } else if (!blockedKeys.has(getOrderingKey(write))) {
      return write;
    }
  }
  return undefined;
}

export function createWriteProcessor({
  store,
  device,
  persistence,
  http,
  socket,
  synchronizer,
  signal,
}) {
  /** By write id, the callbacks of the screens that wait for a first attempt. */
  const attemptListeners = new Map();
  const retryTimer = createRetryTimer(flushQueue, signal);

  async function uploadWriteFile(write) {
    const reportProgress = progress =>
      store.dispatch(setUploadProgress({writeId: write.id, progress}));
    const {fileKey} = await uploadFile(
      http,
      await device.files.createUploadPart(write.file),
      reportProgress,
    );
    store.dispatch(updateWrite({id: write.id, fileKey}));
  }

  async function sendWrite(write) {
    const {send, usesSocket, applyResult, resources} = WRITE_OPERATIONS[write.type];
    const result = await send(usesSocket ? socket : bindIdempotencyKey(http, write.id), write);

    // The write stays queued, and so visible, until the cache holds its effect.
    const isCached = result && applyResult?.(store, result);
    if (
      !isCached ||
      resources.some(resource => synchronizer.isRefreshing(resource, write.eventId))
    ) {
      await synchronizer.refreshResources(resources, write.eventId);
    }
    await discardWrite(write);
    attemptListeners.get(write.id)?.(null);
  }

  async function discardWrite(write) {
    store.dispatch(removeWrite(write.id));
    if (write.file) {
      await persistence.saveState();
      await device.files.deleteFile(write.file);
    }
  }

  async function reportRefusal(write, error) {
    await discardWrite(write);
    if (attemptListeners.has(write.id)) {
      attemptListeners.get(write.id)(error);
    } else if (write.description) {
      device.showToast({title: `Not saved: ${write.description}`, text: describeError(error)});
    }
  }

  /** Advances `write` by one step. Returns false if the whole queue has to wait for a retry. */
  async function processWrite(write) {
    const needsUpload = write.file && !write.fileKey;
    try {
      await (needsUpload ? uploadWriteFile(write) : sendWrite(write));
    } catch (error) {
      if (isRefusal(error)) {
        await reportRefusal(write, error);
      } else if (needsUpload) {
        store.dispatch(updateWrite({id: write.id, hasFailed: true}));
      } else {
        return false;
      }
    }
    return true;
  }

  const flushTask = createSerialTask(async () => {
    while (!signal.aborted) {
      const write = findNextWrite(selectQueuedWrites(store.getState()));
      if (!write) {
        break;
      }
      if (!(await processWrite(write))) {
        retryTimer.schedule();
        break;
      }
      retryTimer.reset();
    }
    attemptListeners.forEach(listener => listener(null));
  });

  function flushQueue() {
    return flushTask.run().catch(() => retryTimer.schedule());
  }

  /**
   * Resolves with the server's refusal of the write `writeId`, in which case no toast is shown.
   * Resolves with null on success, on a failure that is retried, or after `timeoutMs`.
   */
  function waitForRefusal(writeId, timeoutMs) {
    return new Promise(resolve => {
      const timeoutId = setTimeout(() => listener(null), timeoutMs);
      const listener = refusal => {
        clearTimeout(timeoutId);
        attemptListeners.delete(writeId);
        resolve(refusal);
      };
      attemptListeners.set(writeId, listener);
    });
  }

  return {flushQueue, discardWrite, waitForRefusal};
}
