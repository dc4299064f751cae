import {getArrival} from './arrivals';

const moments = ['2027-06-12T10:00:00Z', '2027-06-13T01:00:00Z', '2027-06-13T09:00:00Z'].map(
  startsAt => ({phase: 'event', startsAt, taggedVendorIds: ['vendor']}),
);

test.each([
  ['before the first moment', null, '2027-06-12T09:59:00Z', 'expected'],
  ['after the first moment', null, '2027-06-12T10:01:00Z', 'late'],
  ['after midnight of the arrival’s day', '2027-06-12T09:50:00Z', '2027-06-13T01:30:00Z', 'onSite'],
  ['on the morning after an arrival', '2027-06-12T09:50:00Z', '2027-06-13T08:00:00Z', 'expected'],
  ['on a day without moments', null, '2027-06-11T12:00:00Z', undefined],
])('the status %s', (_, arrivedAt, now, expected) => {
  expect(getArrival({id: 'vendor', arrivedAt}, moments, 'UTC', Date.parse(now))?.status).toBe(
    expected,
  );
});
