import {createSelector, createSlice} from '@reduxjs/toolkit';
import {addPendingItems, applyQueuedWrites, patchPendingItems} from './eventCache';
import {setEvents} from './sharedActions';
import {selectQueuedWrites} from './writeQueueSlice';

export const eventsSlice = createSlice({
  name: 'events',
  initialState: {events: [], isLoaded: false, invitations: [], lastSyncedAt: null},
  reducers: {
    addEvent(state, {payload: event}) {
      if (!state.events.some(({id}) => id === event.id)) {
        state.events.push(event);
      }
    },
    setInvitations(state, {payload: invitations}) {
      state.invitations = invitations;
    },
    setLastSyncedAt(state, {payload: instant}) {
      state.lastSyncedAt = instant;
    },
  },
  extraReducers: builder =>
    builder.addCase(setEvents, (state, {payload: events}) => {
      state.events = events;
      state.isLoaded = true;
    }),
});

export const {addEvent, setInvitations, setLastSyncedAt} = eventsSlice.actions;

const OVERLAYS = {
  createEvent: (events, {event, role}) =>
    addPendingItems(events, [
      {
        ...event,
        role,
        memberId: null,
        compliance: {approvedCount: 0, requiredCount: 0},
        unreadCount: 0,
      },
    ]),
  updateEvent: (events, {eventId, patch}) => patchPendingItems(events, [{...patch, id: eventId}]),
};

export const selectAreEventsLoaded = state => state.events.isLoaded;
export const selectLastSyncedAt = state => state.events.lastSyncedAt;
export const selectConfirmedEvents = state => state.events.events;
export const selectConfirmedEvent = (state, eventId) =>
  selectConfirmedEvents(state).find(event => event.id === eventId);

export const selectEvents = createSelector(
  [selectConfirmedEvents, selectQueuedWrites],
  (events, writes) => applyQueuedWrites(events, writes, OVERLAYS),
);

/** Omits an invitation that was accepted after the invitations were fetched. */
export const selectInvitations = createSelector(
  [state => state.events.invitations, selectConfirmedEvents],
  (invitations, events) =>
    invitations.filter(({eventId}) => !events.some(({id}) => id === eventId)),
);

export const selectEvent = (state, eventId) =>
  selectEvents(state).find(event => event.id === eventId);
export const selectOwnMemberId = (state, eventId) => selectConfirmedEvent(state, eventId)?.memberId;
