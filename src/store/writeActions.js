/** Thunks that add to and manage the write queue. */
import {v7 as generateUuid} from 'uuid';
import {selectIsOffline} from './runtimeSlice';
import {addWrites, removeWrite, updateWrite} from './writeQueueSlice';

/** How long a form waits for a refusal that it can show inline. */
const REFUSAL_TIMEOUT_MS = 2500;

function completeWrite(write) {
  return {id: generateUuid(), createdAt: new Date().toISOString(), ...write};
}

/** Resolves once `writes` are stored on the device; they are sent in the background. */
export function enqueueWrites(...writes) {
  return async (dispatch, _, context) => {
    const completeWrites = writes.map(completeWrite);
    dispatch(addWrites(completeWrites));
    try {
      await context.persistence.saveState();
    } catch (error) {
      completeWrites.forEach(({id}) => dispatch(removeWrite(id)));
      throw error;
    }
    context.connection?.writeProcessor.flushQueue();
  };
}

/** Enqueues the write of a form. It rejects if the server promptly refuses the write. */
export function submitWrite(write) {
  return async (dispatch, getState, {connection}) => {
    const id = generateUuid();
    const refusal = selectIsOffline(getState())
      ? null
      : connection.writeProcessor.waitForRefusal(id, REFUSAL_TIMEOUT_MS);
    await dispatch(enqueueWrites({...write, id}));
    const error = await refusal;
    if (error) {
      throw error;
    }
  };
}

export function retryWrite(write) {
  return (dispatch, _, {connection}) => {
    dispatch(updateWrite({id: write.id, hasFailed: false}));
    return connection.resumeConnection();
  };
}

export function discardWrite(write) {
  return (_, __, {connection}) => connection.writeProcessor.discardWrite(write);
}
