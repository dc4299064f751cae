/** Conversions between an event's instants and the wall-clock fields of its form. */
import {addDays, countDaysBetween, toInstant, toWallClock} from '../../utils/time';

export function toScheduleValues({startsAt, endsAt, timeZone}) {
  const start = toWallClock(startsAt, timeZone);
  const end = toWallClock(endsAt, timeZone);
  const values = {
    date: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
    timeZone,
  };
  return {...values, isMultiDay: getEndDate(values) !== end.date};
}

/** For a single-day event, an end time that is not after the start means the next day. */
export function getEndDate({date, startTime, endDate, endTime, isMultiDay}) {
  if (isMultiDay) {
    return endDate;
  }
  return endTime <= startTime ? addDays(date, 1) : date;
}

export function toScheduleFields(values) {
  const {date, startTime, endTime, timeZone} = values;
  return {
    startsAt: toInstant(date, startTime, timeZone),
    endsAt: toInstant(getEndDate(values), endTime, timeZone),
    timeZone,
  };
}

/** Returns `values` starting on `date`, with the same number of days. */
export function moveToDate(values, date) {
  return {...values, date, endDate: addDays(date, countDaysBetween(values.date, values.endDate))};
}

/** Returns whether saving `values` moves the event's moments and due dates. */
export function isRescheduling(initialValues, values) {
  const startDayCount = countDaysBetween(initialValues.date, values.date);
  const endDayCount = countDaysBetween(getEndDate(initialValues), getEndDate(values));
  return (
    values.timeZone !== initialValues.timeZone ||
    (startDayCount !== 0 && startDayCount === endDayCount)
  );
}
