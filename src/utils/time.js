/**
 * Conversions between instants and wall-clock values. A date is `YYYY-MM-DD`, a time is `HH:mm`,
 * and an instant is an RFC 3339 string or milliseconds since the epoch.
 */
import {fromZonedTime} from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CACHED_INSTANT_COUNT = 10_000;
const convertersByZone = new Map();

export function toMilliseconds(instant) {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function addMinutes(instant, minuteCount) {
  return new Date(toMilliseconds(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

function getConverter(timeZone) {
  if (!convertersByZone.has(timeZone)) {
    // date-fns-tz formats through the device's zone, which is an hour off in its daylight saving gap.
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    convertersByZone.set(timeZone, {format, cache: new Map()});
  }
  return convertersByZone.get(timeZone);
}

/** Returns `{date, time}`. Results are cached, because each Intl call in Hermes is a native call. */
export function toWallClock(instant, timeZone) {
  const {format, cache} = getConverter(timeZone);
  if (!cache.has(instant)) {
    if (cache.size >= MAX_CACHED_INSTANT_COUNT) {
      cache.clear();
    }
    const [month, day, year, hour, minute] = format
      .format(new Date(instant))
      .match(/\d+/g)
      .map(digits => digits.padStart(2, '0'));
    cache.set(instant, {
      date: `${year}-${month}-${day}`,
      time: `${hour === '24' ? '00' : hour}:${minute}`,
    });
  }
  return cache.get(instant);
}

export function toDate(instant, timeZone) {
  return toWallClock(instant, timeZone).date;
}

/** A time that daylight saving skips moves forward; a repeated time takes its first occurrence. */
export function toInstant(date, time, timeZone) {
  const applyOffsetOfDay = dayOffset =>
    fromZonedTime(`${addDays(date, dayOffset)}T${time}`, timeZone).getTime() - dayOffset * DAY_MS;
  const candidates = [applyOffsetOfDay(-2), applyOffsetOfDay(2)];
  const exactCandidate = candidates.find(candidate =>
    time.startsWith(toWallClock(candidate, timeZone).time),
  );
  return new Date(exactCandidate ?? candidates[0]).toISOString();
}

export function toEndOfDay(date, timeZone) {
  return toInstant(date, '23:59:59', timeZone);
}
