import {computeReorderMoves, listDefaultShiftIds, planShift} from './momentMoves';

const toInstant = time => `2027-06-12T${time}:00.000Z`;
const event = {startsAt: toInstant('08:00'), endsAt: toInstant('22:00')};

function createMoment(title, time, durationMin, fields) {
  return {
    id: title,
    title,
    startsAt: toInstant(time),
    durationMin,
    sortKey: 1,
    taggedVendorIds: [],
    ...fields,
  };
}

function shiftMoments(moments, offsetMin) {
  return planShift({event, moments, includedIds: moments.map(moment => moment.id), offsetMin});
}

test('reordering moments with one start changes only their sort keys', () => {
  const moves = computeReorderMoves(
    createMoment('A', '10:00', 30),
    createMoment('B', '10:00', 10, {sortKey: 2}),
  );

  expect(moves).toEqual([
    {id: 'B', sortKey: 1},
    {id: 'A', sortKey: 2},
  ]);
});

test('reordered moments exchange slots within their span', () => {
  const moves = computeReorderMoves(createMoment('A', '10:00', 30), createMoment('B', '10:45', 60));

  expect(moves).toMatchObject([
    {id: 'B', startsAt: toInstant('10:00')},
    {id: 'A', startsAt: toInstant('11:15')},
  ]);
});

test('a shift stops at the first gap of four hours after the end of all earlier moments', () => {
  const candidates = [
    createMoment('A', '08:00', 300),
    createMoment('B', '09:00', 10),
    createMoment('C', '16:59', 1),
    createMoment('D', '21:00', 10),
  ];

  expect(listDefaultShiftIds(candidates)).toEqual(['A', 'B', 'C']);
});

test('a shift warns only once a moment runs into a fixed one', () => {
  const moments = [
    createMoment('Dancing', '19:00', 50),
    createMoment('Curfew', '20:00', 0, {isFixed: true}),
  ];

  expect(shiftMoments(moments, 10).warnings).toEqual([]);
  expect(shiftMoments(moments, 11).warnings).toEqual(['Dancing now runs into Curfew.']);
});

test('a shift warns about a moment that newly passes the event’s end', () => {
  const moments = [createMoment('Dancing', '21:00', 60), createMoment('Strike', '22:00', 60)];

  expect(shiftMoments(moments, 5).warnings).toEqual(['Dancing now runs past the event’s end.']);
});

test('several moments that pass the event’s end share one warning', () => {
  const moments = ['Dancing', 'Bar', 'Photo booth'].map(title => createMoment(title, '21:00', 60));

  expect(shiftMoments(moments, 5).warnings).toEqual([
    'Dancing and 2 more now run past the event’s end.',
  ]);
});

test('a shift names the moment that would be out of bounds', () => {
  const moments = [createMoment('Dancing', '21:00', 60), createMoment('Strike', '23:00', 60)];

  expect(shiftMoments(moments, 1440).outOfBoundsMoment.title).toBe('Strike');
});
