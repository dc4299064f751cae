/**
 * The writes that the server has not confirmed, oldest first. A write is
 * `{id, type, description, createdAt, eventId?, file?, fileKey?, hasFailed?, ...parameters}`.
 */
import {createSelector, createSlice} from '@reduxjs/toolkit';
import {removeById} from '../utils/collections';

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: [],
  reducers: {
    addWrites: (writes, {payload: newWrites}) => [...writes, ...newWrites],
    updateWrite: (writes, {payload: patch}) =>
      writes.map(write => (write.id === patch.id ? {...write, ...patch} : write)),
    removeWrite: (writes, {payload: id}) => removeById(writes, id),
    clearFailures(writes) {
      writes.forEach(write => delete write.hasFailed);
    },
  },
});

export const {addWrites, updateWrite, removeWrite, clearFailures} = writeQueueSlice.actions;

export const selectQueuedWrites = state => state.writeQueue;

/** Selects the writes that the user made deliberately, which excludes read receipts. */
export const selectUserWrites = createSelector([selectQueuedWrites], writes =>
  writes.filter(write => write.type !== 'markRead'),
);
