import {isRescheduling, moveToDate, toScheduleFields, toScheduleValues} from './eventSchedule';

const overnightEvent = {
  startsAt: '2027-06-12T20:00:00.000Z',
  endsAt: '2027-06-13T02:00:00.000Z',
  timeZone: 'UTC',
};
const threeDayEvent = {...overnightEvent, endsAt: '2027-06-14T22:00:00.000Z'};

test.each([overnightEvent, threeDayEvent])(
  'an event until $endsAt survives the form unchanged',
  event => {
    expect(toScheduleFields(toScheduleValues(event))).toEqual(event);
  },
);

test('a new first day keeps the number of days', () => {
  expect(moveToDate(toScheduleValues(threeDayEvent), '2027-07-30').endDate).toBe('2027-08-01');
});

test('an additional day is not a rescheduling', () => {
  const values = toScheduleValues(threeDayEvent);

  expect(isRescheduling(values, {...values, endDate: '2027-06-15'})).toBe(false);
});
