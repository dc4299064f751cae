import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {DAY_MS, addMinutes, toDate, toWallClock} from './time';

export function formatCalendarDate(date) {
  return format(parseISO(date), 'EEE, MMM d, yyyy');
}

export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Creates the functions that format instants in `timeZone`. */
export function createTimeFormatter(timeZone, uses24HourClock) {
  function formatWallClockTime(time) {
    if (uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  const formatTime = instant => formatWallClockTime(toWallClock(instant, timeZone).time);
  const formatDate = instant => formatCalendarDate(toDate(instant, timeZone));
  const formatShortDate = instant => format(parseISO(toDate(instant, timeZone)), 'MMM d');
  const formatDateTime = instant => `${formatShortDate(instant)}, ${formatTime(instant)}`;

  /** Includes the date unless it is that of `referenceInstant`. */
  function formatRelativeTo(instant, referenceInstant) {
    const isSameDay = toDate(instant, timeZone) === toDate(referenceInstant, timeZone);
    return isSameDay ? formatTime(instant) : formatDateTime(instant);
  }

  /** An event that only runs past midnight has one date. */
  function formatEventDates({startsAt, endsAt}) {
    if (Date.parse(endsAt) - Date.parse(startsAt) <= DAY_MS) {
      return formatDate(startsAt);
    }
    return `${formatShortDate(startsAt)} – ${format(parseISO(toDate(endsAt, timeZone)), 'MMM d, yyyy')}`;
  }

  function formatPeriod({startsAt, durationMin}) {
    const start = formatTime(startsAt);
    return durationMin === 0
      ? start
      : `${start} – ${formatTime(addMinutes(startsAt, durationMin))}`;
  }

  return {
    formatDate,
    formatDateTime,
    formatEventDates,
    formatPeriod,
    formatRelativeTo,
    formatShortDate,
    formatTime,
    formatWallClockTime,
  };
}
