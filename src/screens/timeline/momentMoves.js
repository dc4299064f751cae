/** Computes the `{id, startsAt?, sortKey?}` moves of a reorder, a shift and their undo. */
import {indexById, sortBy} from '../../utils/collections';
import {getEndMs, getStartMs} from '../../utils/moments';
import {DAY_MS, HOUR_MS, addMinutes} from '../../utils/time';

/** A gap of this length separates one day's program from the next. */
const PROGRAM_GAP_MS = 4 * HOUR_MS;

/** Moves `later` before its neighbor `earlier`. */
export function computeReorderMoves(earlier, later) {
  const earlierSortKey = Math.min(earlier.sortKey, later.sortKey);
  const laterSortKey =
    earlier.sortKey === later.sortKey
      ? earlierSortKey + 0.5
      : Math.max(earlier.sortKey, later.sortKey);
  if (getStartMs(earlier) === getStartMs(later)) {
    return [
      {id: later.id, sortKey: earlierSortKey},
      {id: earlier.id, sortKey: laterSortKey},
    ];
  }

  const spanEnd = Math.max(getEndMs(earlier), getEndMs(later));
  return [
    {id: later.id, startsAt: earlier.startsAt, sortKey: earlierSortKey},
    {id: earlier.id, startsAt: addMinutes(spanEnd, -earlier.durationMin), sortKey: laterSortKey},
  ];
}

export function computeUndoMoves(moves, moments) {
  const momentsById = indexById(moments);
  return moves.map(({id}) => ({
    id,
    startsAt: momentsById[id].startsAt,
    sortKey: momentsById[id].sortKey,
  }));
}

/** Returns `first` and all moments that do not start before it, in chronological order. */
export function listShiftCandidates(moments, first) {
  return sortBy(
    moments.filter(moment => getStartMs(moment) >= getStartMs(first)),
    getStartMs,
    moment => moment.id !== first.id,
  );
}

/** Returns the ids of the `candidates` up to the first gap of four hours or more. */
export function listDefaultShiftIds(candidates) {
  const ids = [];
  let programEnd = getStartMs(candidates[0]);
  for (const moment of candidates) {
    if (getStartMs(moment) - programEnd >= PROGRAM_GAP_MS) {
      break;
    }
    ids.push(moment.id);
    programEnd = Math.max(programEnd, getEndMs(moment));
  }
  return ids;
}

function isInBounds(moment, event) {
  const start = getStartMs(moment);
  return (
    start >= Date.parse(event.startsAt) - 30 * DAY_MS && start <= Date.parse(event.endsAt) + DAY_MS
  );
}

/** Returns whether a moment that was clear of `fixed` now overlaps or passes it. */
function runsIntoMoment(before, after, fixed) {
  const wasBefore = getEndMs(before) <= getStartMs(fixed);
  const wasAfter = getStartMs(before) >= getEndMs(fixed);
  return (
    (wasBefore && getEndMs(after) > getStartMs(fixed)) ||
    (wasAfter && getStartMs(after) < getEndMs(fixed))
  );
}

/** Returns null if `changes` is empty. */
function formatWarning(changes, conflict) {
  const [firstTitle, ...otherTitles] = changes.map(({before}) => before.title);
  if (otherTitles.length > 0) {
    return `${firstTitle} and ${otherTitles.length} more now run ${conflict}.`;
  }
  return firstTitle ? `${firstTitle} now runs ${conflict}.` : null;
}

/** Returns the moves that shift the unfixed `includedIds` by `offsetMin`, and their consequences. */
export function planShift({event, moments, includedIds, offsetMin}) {
  const includedIdSet = new Set(includedIds);
  const changes = moments
    .filter(moment => includedIdSet.has(moment.id) && !moment.isFixed)
    .map(before => ({
      before,
      after: {...before, startsAt: addMinutes(before.startsAt, offsetMin)},
    }));
  const eventEnd = Date.parse(event.endsAt);

  const collisionWarnings = moments
    .filter(moment => moment.isFixed)
    .map(fixed =>
      formatWarning(
        changes.filter(({before, after}) => runsIntoMoment(before, after, fixed)),
        `into ${fixed.title}`,
      ),
    );
  const overrunWarning = formatWarning(
    changes.filter(({before, after}) => getEndMs(before) <= eventEnd && getEndMs(after) > eventEnd),
    'past the event’s end',
  );

  return {
    moves: changes.map(({after}) => ({id: after.id, startsAt: after.startsAt})),
    vendorIds: [...new Set(changes.flatMap(({before}) => before.taggedVendorIds))],
    warnings: [...collisionWarnings, overrunWarning].filter(Boolean),
    outOfBoundsMoment: changes.find(({after}) => !isInBounds(after, event))?.before,
  };
}
