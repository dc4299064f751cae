import {getSubmissionStatus, isCoiExpired, isOverdue} from './documents';

const event = {timeZone: 'America/Los_Angeles', endsAt: '2027-06-13T06:00:00Z'};
const now = Date.parse('2027-05-01T12:00:00Z');

test('a COI must expire after the event’s last day', () => {
  expect(['2027-06-12', '2027-06-13'].map(date => isCoiExpired(date, event, now))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['2027-05-02', 'Renewal due'],
  ['2027-05-01', 'Expired'],
])('an expired submission with expiresOn %s reads "%s"', (expiresOn, expected) => {
  expect(getSubmissionStatus({status: 'expired', expiresOn}, event, now).label).toBe(expected);
});

test('a submitted document is not overdue', () => {
  const request = {dueAt: '2027-04-01T00:00:00Z'};

  expect(['missing', 'submitted'].map(status => isOverdue({status}, request, now))).toEqual([
    true,
    false,
  ]);
});
