import {createSelector, createSlice} from '@reduxjs/toolkit';
import {addPendingItems, applyQueuedWrites, patchPendingItems} from './eventCache';
import {setEvents} from './sharedActions';
import {selectQueuedWrites} from './writeQueueSlice';

export const eventsSlice = createSlice({
  name: 'events',
  initialState: {events: [], isLoaded: false, invitations: [], lastSyncedAt: null},
  reducers: {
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

export const {setInvitations, setLastSyncedAt} = eventsSlice.actions;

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
export const selectInvitations = state => state.events.invitations;
export const selectLastSyncedAt = state => state.events.lastSyncedAt;
export const selectConfirmedEvents = state => state.events.events;
export const selectConfirmedEvent = (state, eventId) =>
  selectConfirmedEvents(state).find(event => event.id === eventId);

export const selectEvents = createSelector(
  [selectConfirmedEvents, selectQueuedWrites],
  (events, writes) => applyQueuedWrites(events, writes, OVERLAYS),
);

export const selectEvent = (state, eventId) =>
  selectEvents(state).find(event => event.id === eventId);
export const selectOwnMemberId = (state, eventId) => selectConfirmedEvent(state, eventId)?.memberId;
