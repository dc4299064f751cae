/** Building blocks of the slices that cache one server resource per event. */
import {createSelector, createSlice} from '@reduxjs/toolkit';
import {indexById} from '../utils/collections';
import {setEvents} from './sharedActions';
import {selectQueuedWrites} from './writeQueueSlice';

/** Creates a slice that maps an event id to the data that the server has confirmed. */
export function createEventCacheSlice(name, reducers = {}) {
  return createSlice({
    name,
    initialState: {},
    reducers: {
      setData(state, {payload: {eventId, data}}) {
        state[eventId] = data;
      },
      ...reducers,
    },
    extraReducers: builder =>
      builder.addCase(setEvents, (state, {payload: events}) => {
        const eventsById = indexById(events);
        Object.keys(state)
          .filter(eventId => !eventsById[eventId])
          .forEach(eventId => delete state[eventId]);
      }),
  });
}

/**
 * Applies the queued `writes` to `confirmed` data. `overlays` maps a write's type to a function
 * `(data, write) => data`, which must be idempotent: the server may already have applied the write.
 */
export function applyQueuedWrites(confirmed, writes, overlays) {
  return writes.reduce((data, write) => overlays[write.type]?.(data, write) ?? data, confirmed);
}

/** Creates a selector `(state, eventId)` that returns undefined until the data is loaded. */
export function createOverlaySelector(selectConfirmed, overlays) {
  return createSelector(
    [selectConfirmed, selectQueuedWrites, (_, eventId) => eventId],
    (confirmed, writes, eventId) =>
      confirmed &&
      applyQueuedWrites(
        confirmed,
        writes.filter(write => write.eventId === eventId),
        overlays,
      ),
  );
}

/** Appends those of `newItems` that are not yet in `items`, marked as pending. */
export function addPendingItems(items, newItems) {
  const itemsById = indexById(items);
  return [
    ...items,
    ...newItems.filter(item => !itemsById[item.id]).map(item => ({...item, isPending: true})),
  ];
}

/** Merges each of `patches` into the item with its id, and marks that item as pending. */
export function patchPendingItems(items, patches) {
  const patchesById = indexById(patches);
  return items.map(item =>
    patchesById[item.id] ? {...item, ...patchesById[item.id], isPending: true} : item,
  );
}
