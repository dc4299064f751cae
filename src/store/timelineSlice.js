import {original} from '@reduxjs/toolkit';
import {indexById, removeById, upsertById} from '../utils/collections';
import {hasSameTime, needsConfirmation, sortMoments} from '../utils/moments';
import {
  addPendingItems,
  createEventCacheSlice,
  createOverlaySelector,
  patchPendingItems,
} from './eventCache';

export const timelineSlice = createEventCacheSlice('timeline', {
  /** Applies the payload of `moment:upsert` or `moment:delete` if it is the next revision. */
  applyRevision(state, {payload: {eventId, revision, moments = [], momentId}}) {
    const timeline = original(state)[eventId];
    if (timeline?.revision === revision - 1) {
      state[eventId] = {
        revision,
        moments: sortMoments(upsertById(removeById(timeline.moments, momentId), moments)),
      };
    }
  },
});

export const {setData: setTimeline, applyRevision} = timelineSlice.actions;

export const selectRevision = (state, eventId) => state.timeline[eventId]?.revision;

function patchMoments(moments, patches) {
  const patchedMoments = patchPendingItems(moments, patches).map((moment, index) =>
    moment === moments[index] || hasSameTime(moment, moments[index])
      ? moment
      : {...moment, confirmedVendorIds: []},
  );
  return sortMoments(patchedMoments);
}

function addConfirmations(moments, {moments: confirmations, vendorId}) {
  const confirmationsById = indexById(confirmations);
  const patches = moments
    .filter(
      moment =>
        confirmationsById[moment.id]?.startsAt === moment.startsAt &&
        needsConfirmation(moment, vendorId),
    )
    .map(({id, confirmedVendorIds}) => ({
      id,
      confirmedVendorIds: [...confirmedVendorIds, vendorId],
    }));
  return patchPendingItems(moments, patches);
}

const NEW_MOMENT_DEFAULTS = {sortKey: Infinity, taggedVendorIds: [], confirmedVendorIds: []};

export const selectMoments = createOverlaySelector(
  (state, eventId) => state.timeline[eventId]?.moments,
  {
    createMoments: (moments, write) =>
      sortMoments(
        addPendingItems(
          moments,
          write.moments.map(moment => ({...NEW_MOMENT_DEFAULTS, ...moment})),
        ),
      ),
    updateMoment: (moments, {momentId, patch}) => patchMoments(moments, [{...patch, id: momentId}]),
    moveMoments: (moments, {moves}) => patchMoments(moments, moves),
    deleteMoment: (moments, {momentId}) => removeById(moments, momentId),
    confirmMoments: addConfirmations,
  },
);
