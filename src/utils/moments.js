import {groupBy, sortBy} from './collections';
import {MINUTE_MS} from './time';

export const PHASES = {
  booking: {label: 'Booking'},
  load_in: {label: 'Load-in'},
  event: {label: 'Event'},
  load_out: {label: 'Load-out'},
};

const PHASE_ORDER = Object.keys(PHASES);

export function getStartMs(moment) {
  return Date.parse(moment.startsAt);
}

export function getEndMs(moment) {
  return getStartMs(moment) + moment.durationMin * MINUTE_MS;
}

/** Returns `moments` in display order: phase, start, sort key. */
export function sortMoments(moments) {
  return sortBy(
    moments,
    moment => PHASE_ORDER.indexOf(moment.phase),
    getStartMs,
    moment => moment.sortKey,
    moment => moment.id,
  );
}

export function isTagged(moment, vendorId) {
  return moment.taggedVendorIds.includes(vendorId);
}

/** Returns a function from a vendor id to that vendor's moments, after one pass over `moments`. */
export function createVendorMomentLookup(moments) {
  const tags = moments.flatMap(moment =>
    moment.taggedVendorIds.map(vendorId => ({vendorId, moment})),
  );
  const tagsByVendor = groupBy(tags, tag => tag.vendorId);
  return vendorId => (tagsByVendor.get(vendorId) ?? []).map(tag => tag.moment);
}

export function needsConfirmation(moment, vendorId) {
  return isTagged(moment, vendorId) && !moment.confirmedVendorIds.includes(vendorId);
}

export function hasSameTime(left, right) {
  return getStartMs(left) === getStartMs(right) && left.durationMin === right.durationMin;
}
