import {createSelector, createSlice} from '@reduxjs/toolkit';
import {applyQueuedWrites} from './eventCache';
import {selectQueuedWrites} from './writeQueueSlice';

export const sessionSlice = createSlice({
  name: 'session',
  // `userId` outlives an expired session: it identifies the owner of the write queue.
  initialState: {userId: null, user: null},
  reducers: {
    setUser: (_, {payload: user}) => ({userId: user.id, user}),
  },
});

export const {setUser} = sessionSlice.actions;

export const selectUser = createSelector(
  [state => state.session.user, selectQueuedWrites],
  (user, writes) =>
    user &&
    applyQueuedWrites(user, writes, {
      updateProfile: (current, {patch}) => ({...current, ...patch}),
    }),
);
