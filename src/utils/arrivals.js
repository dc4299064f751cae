import {getStartMs, isTagged} from './moments';
import {HOUR_MS, toDate, toMilliseconds} from './time';

/** A work day ends at 04:00, so an arrival still counts for a load-out after midnight. */
const WORK_DAY_OFFSET_MS = 4 * HOUR_MS;

export const ARRIVAL_STATUSES = {
  late: {label: 'Late', icon: 'alert-circle', tone: 'error'},
  expected: {label: 'Expected', icon: 'time', tone: 'information'},
  onSite: {label: 'On site', icon: 'location', tone: 'success'},
};

/**
 * Compares a vendor's arrival with their first moment of the current work day.
 * Returns `{status, instant}`, or null if the vendor is neither on site nor needed today.
 */
export function getArrival(member, moments, timeZone, now) {
  const toWorkDay = instant => toDate(toMilliseconds(instant) - WORK_DAY_OFFSET_MS, timeZone);
  const today = toWorkDay(now);
  if (member.arrivedAt && toWorkDay(member.arrivedAt) === today) {
    return {status: 'onSite', instant: member.arrivedAt};
  }

  const starts = moments
    .filter(
      moment =>
        moment.phase !== 'booking' &&
        isTagged(moment, member.id) &&
        toWorkDay(moment.startsAt) === today,
    )
    .map(getStartMs);
  if (starts.length === 0) {
    return null;
  }
  const firstStart = Math.min(...starts);
  return {status: now > firstStart ? 'late' : 'expected', instant: firstStart};
}

export function createArrivalWrite(member, hasArrived) {
  return {
    type: 'setArrival',
    description: `Arrival of ${member.displayName}`,
    memberId: member.id,
    arrivedAt: hasArrived ? new Date().toISOString() : null,
  };
}
