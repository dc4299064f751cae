/** A two-day conference that is in progress when it is seeded. */
import {formatInTimeZone} from 'date-fns-tz';
import {
  addMoments,
  answerQuestions,
  confirmOwnMoments,
  createDemoEvent,
  getInstant,
  submitSample,
} from './demoEvent.mjs';

const MINUTE_MS = 60_000;
const DAY_MIN = 1440;
const ELAPSED_MIN = 120;
const PREFERRED_LOCAL_HOUR = 11;

const VENUES = [
  ['Pacific/Honolulu', 'Harbor Pavilion', '40 Pier Rd, Honolulu, HI'],
  ['America/Los_Angeles', 'The Cannery', '85 Dock St, Oakland, CA'],
  ['America/New_York', 'Foundry Hall', '12 Congress St, Portland, ME'],
  ['America/Sao_Paulo', 'Casa das Artes', 'Rua Augusta 900, São Paulo, Brazil'],
  ['Europe/London', 'Tramshed', '8 Canal Walk, Bristol, UK'],
  ['Europe/Athens', 'Gasworks Forum', 'Pireos 100, Athens, Greece'],
  ['Asia/Kolkata', 'Lakeside Centre', '14 Residency Rd, Bengaluru, India'],
  ['Asia/Singapore', 'Quayside Hall', '3 River Valley Rd, Singapore'],
  ['Australia/Brisbane', 'The Woolstore', '21 Wharf St, Brisbane QLD'],
  ['Pacific/Auckland', 'Shed Nine', '9 Quay St, Auckland, New Zealand'],
].map(([timeZone, venueName, venueAddress]) => ({timeZone, venueName, venueAddress}));

/** Returns the venue where it is late morning, so that the program's hours are believable. */
function chooseVenue() {
  const getDistance = ({timeZone}) =>
    Math.abs(formatInTimeZone(Date.now(), timeZone, 'H') - PREFERRED_LOCAL_HOUR);
  return VENUES.toSorted((left, right) => getDistance(left) - getDistance(right))[0];
}

export async function seedConference(accounts) {
  const halfHourMs = 30 * MINUTE_MS;
  const startMs = Math.floor(Date.now() / halfHourMs) * halfHourMs - ELAPSED_MIN * MINUTE_MS;
  const getStart = offsetMin => new Date(startMs + offsetMin * MINUTE_MS).toISOString();

  const members = await createDemoEvent(accounts, ['catering', 'av', 'photo', 'rentals', 'music'], {
    name: 'Tidewater Product Summit',
    startsAt: getStart(0),
    endsAt: getStart(DAY_MIN + 240),
    ...chooseVenue(),
  });
  const {planner, catering, av, photo, music} = members;

  const moments = await addMoments(members, [
    ['load_in', getStart(-150), 60, 'Stage and seating', ['rentals']],
    ['load_in', getStart(-90), 60, 'AV set-up and mic check', ['av']],
    ['event', getStart(-30), 30, 'Registration and coffee', ['catering'], {note: 'Foyer'}],
    ['event', getStart(0), 75, 'Opening keynote', ['av'], {note: 'Main stage'}],
    ['event', getStart(75), 30, 'Coffee break', ['catering']],
    [
      'event',
      getStart(105),
      75,
      'Customer panel',
      ['av', 'photo'],
      {note: 'Main stage, four handheld mics'},
    ],
    ['event', getStart(180), 60, 'Lunch', ['catering'], {note: 'Courtyard'}],
    ['event', getStart(240), 15, 'Group photo', ['photo']],
    ['event', getStart(255), 165, 'Workshops', ['av']],
    ['event', getStart(420), 120, 'Evening reception', ['catering', 'music']],
    ['event', getStart(555), 0, 'Building closes', [], {isFixed: true}],
    ['event', getStart(DAY_MIN), 180, 'Roadmap sessions', ['av']],
    ['event', getStart(DAY_MIN + 180), 60, 'Closing lunch', ['catering', 'photo']],
    ['load_out', getStart(DAY_MIN + 240), 120, 'Strike', ['av', 'rentals']],
  ]);

  const request = await planner.create('/document-requests', {
    type: 'coi',
    title: 'Certificate of insurance',
    dueAt: getInstant(-7, '23:59:59'),
    appliesToAllVendors: true,
  });
  for (const vendor of [catering, av, photo, members.rentals, music]) {
    await submitSample({planner, vendor, request, review: {status: 'approved'}});
    await confirmOwnMoments(vendor, moments);
  }
  for (const [vendor, offsetMin] of [
    [members.rentals, -160],
    [av, -95],
    [catering, -55],
  ]) {
    await vendor.put(`/members/${vendor.id}/arrival`, {arrivedAt: getStart(offsetMin)});
  }

  await answerQuestions(planner, [
    'Green room, during lunch',
    'Summit-Crew / tidewater',
    'Level 2 of the garage',
    'Rear service door',
  ]);
  const briefs = await planner.post('/briefs');
  await planner.post('/briefs/send', {briefIds: briefs.map(brief => brief.id)});
  await planner.sendMessage({
    text: 'Keynote went well. The panel may run a little long, so keep an eye on the timeline.',
  });
}
