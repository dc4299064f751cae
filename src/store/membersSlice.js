import {createSelector} from '@reduxjs/toolkit';
import {indexById, sortBy} from '../utils/collections';
import {normalizeText} from '../utils/text';
import {createEventCacheSlice, createOverlaySelector, patchPendingItems} from './eventCache';

export const membersSlice = createEventCacheSlice('members');

export const {setData: setMembers} = membersSlice.actions;

const selectAllMembers = createOverlaySelector((state, eventId) => state.members[eventId], {
  setArrival: (members, {memberId, arrivedAt}) =>
    patchPendingItems(members, [{id: memberId, arrivedAt}]),
});

/** Includes removed members, whose names past messages and history still show. */
export const selectMembersById = createSelector([selectAllMembers], (members = []) =>
  indexById(members),
);

/** Selects the members who have not been removed, by name. */
export const selectCurrentMembers = createSelector([selectAllMembers], (members = []) =>
  sortBy(
    members.filter(member => member.inviteState !== 'removed'),
    member => normalizeText(member.displayName),
  ),
);

export const selectVendors = createSelector([selectCurrentMembers], members =>
  members.filter(member => member.role === 'vendor'),
);
