/** A wedding in three weeks, with documents, answers and briefs in every state. */
import {
  addMoments,
  answerQuestions,
  confirmOwnMoments,
  createDemoEvent,
  getDate,
  getInstant,
  submitSample,
} from './demoEvent.mjs';
import {createSamplePdf} from './samplePdf.mjs';

/** The first Saturday that is at least three weeks away. */
const DAYS_AHEAD = 27 - new Date(getDate(0)).getUTCDay();
const APPROVAL = {status: 'approved'};

const getStart = time => getInstant(DAYS_AHEAD, time);

function addTimeline(members) {
  return addMoments(members, [
    ['booking', getInstant(DAYS_AHEAD - 14, '11:00'), 90, 'Menu tasting', ['catering']],
    ['booking', getInstant(DAYS_AHEAD - 7, '10:00'), 60, 'Final walk-through', ['av', 'florist']],
    [
      'load_in',
      getStart('09:00'),
      90,
      'Tables, chairs and dance floor',
      ['rentals'],
      {note: 'Dock B'},
    ],
    [
      'load_in',
      getStart('11:00'),
      120,
      'Arch and centerpieces',
      ['florist'],
      {note: 'Olive grove first'},
    ],
    ['load_in', getStart('12:30'), 90, 'Kitchen load-in', ['catering']],
    ['load_in', getStart('14:00'), 45, 'Sound check', ['av', 'music'], {note: 'Barrel room'}],
    ['load_in', getStart('14:30'), 15, 'Cake delivery', ['baker']],
    ['event', getStart('15:30'), 30, 'Guest shuttles arrive', ['other']],
    ['event', getStart('16:00'), 30, 'Ceremony', ['photo', 'av', 'music'], {note: 'Olive grove'}],
    ['event', getStart('16:30'), 60, 'Cocktail hour', ['catering', 'music'], {note: 'Terrace'}],
    ['event', getStart('16:40'), 20, 'Move arch to the head table', ['florist']],
    ['event', getStart('17:10'), 20, 'Sunset portraits', ['photo'], {isFixed: true}],
    ['event', getStart('17:45'), 75, 'Dinner', ['catering'], {note: 'Barrel room'}],
    ['event', getStart('19:00'), 20, 'Toasts', ['av', 'photo']],
    ['event', getStart('19:15'), 15, 'Cake cutting', ['photo', 'catering']],
    ['event', getStart('19:30'), 140, 'Dancing', ['music', 'av']],
    ['event', getStart('22:00'), 0, 'Noise curfew', ['music'], {isFixed: true}],
    ['load_out', getStart('23:00'), 90, 'Strike', ['av', 'florist', 'catering']],
    ['load_out', getInstant(DAYS_AHEAD + 1, '09:00'), 60, 'Rentals pickup', ['rentals']],
  ]);
}

async function addDocuments({planner, venue, catering, av, photo, rentals, music}) {
  await venue.post('/venue-rules');
  const [coi, houseRules] = await planner.get('/document-requests');
  await planner.create('/document-requests', {
    type: 'other',
    title: 'Health permit',
    dueAt: getInstant(-1, '23:59:59'),
    vendorIds: [catering.id],
  });

  const samples = [
    {vendor: catering, request: coi, review: APPROVAL},
    {vendor: catering, request: houseRules, review: APPROVAL},
    {vendor: av, request: coi},
    {vendor: av, request: houseRules},
    {vendor: photo, request: coi, review: APPROVAL, expiresOn: getDate(10)},
    {vendor: photo, request: houseRules, review: APPROVAL},
    {vendor: rentals, request: coi, review: APPROVAL},
    {
      vendor: music,
      request: coi,
      review: {status: 'rejected', rejectReason: 'The additional insured is missing.'},
    },
  ];
  for (const sample of samples) {
    await submitSample({planner, ...sample});
  }
}

async function addBriefs({planner, catering, av, photo, florist, rentals}) {
  await planner.create('/questions', {trade: 'av', label: 'Power circuits', answerType: 'number'});
  await answerQuestions(catering, ['0', 'true', '4', '12:00-14:00']);
  await answerQuestions(av, ['3', 'true', '2', '12:30-13:30', '4']);
  await answerQuestions(photo, ['2', 'false', '1']);
  await answerQuestions(florist, ['2', 'true', '1', '10:30-11:30']);
  await answerQuestions(rentals, ['0', 'false', '2', '08:30-10:30']);

  const briefs = await planner.post('/briefs', {
    vendorIds: [catering.id, av.id, florist.id, rentals.id],
  });
  await planner.post('/briefs/send', {briefIds: briefs.map(brief => brief.id)});
}

async function addMessages({planner, venue, florist, catering}) {
  const attachmentKey = await venue.uploadFile(
    await createSamplePdf('Site map', ['Dock B: Vine St gate']),
    'Site map.pdf',
  );
  await planner.sendMessage({
    text: 'Welcome, everyone! Please confirm your moments and send your COI this week.',
  });
  const {conversationId} = await venue.sendMessage({
    text: 'Use the Vine St gate. If it’s closed, call (707) 555-0121.',
    attachmentKey,
  });
  await catering.put(`/conversations/${conversationId}/read`);
  await florist.sendMessage({
    recipientMemberId: planner.id,
    text: 'Is there a water tap near the olive grove?',
  });
  await planner.sendMessage({
    recipientMemberId: florist.id,
    text: 'Yes, behind the tool shed. Tom will unlock it.',
  });
  await florist.sendMessage({recipientMemberId: planner.id, text: 'Perfect, thank you.'});
}

export async function seedWedding(accounts) {
  const members = await createDemoEvent(
    accounts,
    ['venue', 'catering', 'av', 'photo', 'florist', 'rentals', 'music', 'other'],
    {
      name: 'Alvarez–Chen Wedding',
      startsAt: getStart('16:00'),
      endsAt: getStart('23:00'),
    },
  );
  // This vendor has no account; the link in the invitation email opens their page.
  members.baker = await members.planner.create('/members', {
    email: 'orders@sugarloaf.example',
    role: 'vendor',
    company: 'Sugarloaf Bakery',
    trade: 'other',
  });

  const moments = await addTimeline(members);
  for (const vendor of [members.catering, members.av, members.rentals]) {
    await confirmOwnMoments(vendor, moments);
  }
  await addDocuments(members);
  await addBriefs(members);
  await addMessages(members);

  // Makes one sent brief out of date.
  await members.planner.patch(`/moments/${moments.at(-1).id}`, {
    startsAt: getInstant(DAYS_AHEAD + 1, '10:00'),
  });
}
