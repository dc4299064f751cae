import {toEndOfDay, toInstant, toWallClock} from './time';
import {createTimeFormatter} from './timeFormat';

test.each([
  ['an ordinary time', '2027-06-12', '16:30', 'Asia/Kathmandu', '2027-06-12T10:45:00.000Z'],
  [
    'a skipped time moves forward',
    '2027-03-14',
    '02:30',
    'America/New_York',
    '2027-03-14T07:30:00.000Z',
  ],
  [
    'a time after the change',
    '2027-03-14',
    '09:00',
    'America/New_York',
    '2027-03-14T13:00:00.000Z',
  ],
  [
    'a repeated time takes its first occurrence',
    '2027-10-31',
    '02:30',
    'Europe/Berlin',
    '2027-10-31T00:30:00.000Z',
  ],
])('toInstant: %s', (_, date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test('the end of a day is 23:59:59 in the zone', () => {
  expect(toEndOfDay('2027-06-05', 'America/Los_Angeles')).toBe('2027-06-06T06:59:59.000Z');
});

test('midnight is hour 00 of the new day', () => {
  expect(toWallClock('2027-06-12T22:00:00Z', 'Europe/Berlin')).toEqual({
    date: '2027-06-13',
    time: '00:00',
  });
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['16:30', '4:30 PM'],
])('the 12-hour clock shows %s as %s', (time, expected) => {
  expect(createTimeFormatter('UTC', false).formatWallClockTime(time)).toBe(expected);
});

test.each([
  ['past midnight', '2027-06-13T01:00:00Z', 'Sat, Jun 12, 2027'],
  ['for several days', '2027-06-14T18:00:00Z', 'Jun 12 – Jun 14, 2027'],
])('the dates of an event that runs %s', (_, endsAt, expected) => {
  const event = {startsAt: '2027-06-12T16:00:00Z', endsAt};

  expect(createTimeFormatter('UTC', false).formatEventDates(event)).toBe(expected);
});
