import {createEventCacheSlice} from './eventCache';

/** Unsent message text by event id and thread key. */
export const draftsSlice = createEventCacheSlice('drafts', {
  setDraft(state, {payload: {eventId, threadKey, text}}) {
    state[eventId] = {...state[eventId], [threadKey]: text};
  },
});

export const {setDraft} = draftsSlice.actions;

export const selectDraft = (state, eventId, threadKey) => state.drafts[eventId]?.[threadKey] ?? '';
