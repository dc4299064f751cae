import {sortBy} from '../../utils/collections';
import {getEndMs, getStartMs} from '../../utils/moments';

/** Returns `{vendorId, first, second}` for each moment that starts while its vendor is in another. */
export function findOverlaps(moments) {
  const overlaps = [];
  const lastEndingByVendor = new Map();
  for (const moment of sortBy(moments, getStartMs, getEndMs)) {
    for (const vendorId of moment.taggedVendorIds) {
      const previous = lastEndingByVendor.get(vendorId);
      if (previous && getStartMs(moment) < getEndMs(previous)) {
        overlaps.push({vendorId, first: previous, second: moment});
      }
      if (!previous || getEndMs(moment) > getEndMs(previous)) {
        lastEndingByVendor.set(vendorId, moment);
      }
    }
  }
  return overlaps;
}
