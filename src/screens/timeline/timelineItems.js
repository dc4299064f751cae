import {sortBy} from '../../utils/collections';
import {getEndMs, getStartMs, isTagged} from '../../utils/moments';
import {HOUR_MS, toDate} from '../../utils/time';

const LIVE_LEAD_TIME_MS = 2 * HOUR_MS;

/** Returns the current and next moments while the event runs, from load-in to load-out; else null. */
export function getLiveState(event, moments, now) {
  const onSiteMoments = sortBy(
    moments.filter(moment => moment.phase !== 'booking'),
    getStartMs,
  );
  const start = Math.min(Date.parse(event.startsAt), ...onSiteMoments.map(getStartMs));
  const end = Math.max(Date.parse(event.endsAt), ...onSiteMoments.map(getEndMs));
  if (event.status !== 'active' || now < start - LIVE_LEAD_TIME_MS || now > end) {
    return null;
  }

  const upcomingMoments = onSiteMoments.filter(moment => getStartMs(moment) > now);
  const current = onSiteMoments
    .filter(moment => getStartMs(moment) <= now && now < getEndMs(moment))
    .pop();
  const [next] = upcomingMoments;
  return current || next
    ? {current, next, ownNext: upcomingMoments.find(moment => isTagged(moment, event.memberId))}
    : null;
}

/** Interleaves `moments` with phase and day headings and, unless `now` is null, the "Now" marker. */
export function buildTimelineItems(moments, timeZone, now) {
  const markedMoment =
    now === null
      ? undefined
      : sortBy(
          moments.filter(moment => getStartMs(moment) > now),
          getStartMs,
        )[0];
  const marker = {id: 'now', type: 'now'};

  const items = moments.flatMap((moment, index) => {
    const previous = moments[index - 1];
    const date = toDate(moment.startsAt, timeZone);
    return [
      previous?.phase !== moment.phase && {id: moment.phase, type: 'phase'},
      (!previous || toDate(previous.startsAt, timeZone) !== date) && {
        id: `${moment.phase}/${date}`,
        type: 'day',
        date,
      },
      moment === markedMoment && marker,
      {id: moment.id, type: 'moment', moment},
    ].filter(Boolean);
  });
  return now !== null && !markedMoment && items.length > 0 ? [...items, marker] : items;
}
