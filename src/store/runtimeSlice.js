/** State that lasts only as long as the process. */
import {createSlice} from '@reduxjs/toolkit';
import {removeWrite} from './writeQueueSlice';

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    /** `connecting`, `online` or `offline`. */
    connectionStatus: 'connecting',
    activeRoute: null,
    uploadProgressByWriteId: {},
    highlightRevisionsByMomentId: {},
  },
  reducers: {
    setConnectionStatus(state, {payload: status}) {
      state.connectionStatus = status;
    },
    setActiveRoute(state, {payload: route}) {
      state.activeRoute = route;
    },
    setUploadProgress(state, {payload: {writeId, progress}}) {
      state.uploadProgressByWriteId[writeId] = progress;
    },
    addHighlights(state, {payload: {momentIds, revision}}) {
      for (const id of momentIds) {
        state.highlightRevisionsByMomentId[id] = revision;
      }
    },
    removeHighlights({highlightRevisionsByMomentId: revisions}, {payload: {momentIds, revision}}) {
      momentIds.filter(id => revisions[id] === revision).forEach(id => delete revisions[id]);
    },
  },
  extraReducers: builder =>
    builder.addCase(removeWrite, (state, {payload: writeId}) => {
      delete state.uploadProgressByWriteId[writeId];
    }),
});

export const {
  setConnectionStatus,
  setActiveRoute,
  setUploadProgress,
  addHighlights,
  removeHighlights,
} = runtimeSlice.actions;

export const selectIsOffline = state => state.runtime.connectionStatus === 'offline';
export const selectIsSynchronized = state => state.runtime.connectionStatus === 'online';
export const selectActiveRoute = state => state.runtime.activeRoute;
export const selectUploadProgress = (state, writeId) =>
  state.runtime.uploadProgressByWriteId[writeId] ?? 0;
export const selectIsHighlighted = (state, momentId) =>
  momentId in state.runtime.highlightRevisionsByMomentId;
