import {createEventCacheSlice} from './eventCache';

export const briefsSlice = createEventCacheSlice('briefs');

export const {setData: setBriefs} = briefsSlice.actions;

export const selectBriefs = (state, eventId) => state.briefs[eventId];

/** Selects the confirmed data from which briefs are generated. */
export const selectBriefSources = (state, eventId) =>
  [state.timeline, state.documents, state.requirements, state.members].map(cache => cache[eventId]);
