import {randomUUID} from 'node:crypto';
import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import {MemberClient} from '../stack/apiClient.mjs';
import {createSamplePdf} from './samplePdf.mjs';

const TIME_ZONE = 'America/Los_Angeles';
const DAY_MS = 86_400_000;

/** Returns the local date `dayOffset` days from today. */
export function getDate(dayOffset) {
  return formatInTimeZone(Date.now() + dayOffset * DAY_MS, TIME_ZONE, 'yyyy-MM-dd');
}

export function getInstant(dayOffset, time) {
  return fromZonedTime(`${getDate(dayOffset)}T${time}`, TIME_ZONE).toISOString();
}

/** Creates an event and resolves with its members by account key. The planner creates it. */
export async function createDemoEvent(accounts, memberKeys, fields) {
  const planner = await MemberClient.createEvent(accounts.planner, {
    timeZone: TIME_ZONE,
    venueName: 'Harvest Hall',
    venueAddress: '1200 Main St, Napa, CA 94559',
    ...fields,
  });
  const members = {planner};
  for (const key of memberKeys) {
    members[key] = await planner.addMember(accounts[key]);
  }
  return members;
}

/** A row is `[phase, startsAt, durationMin, title, vendor keys, other fields]`. */
export async function addMoments(members, rows) {
  const moments = rows.map(([phase, startsAt, durationMin, title, vendorKeys, fields]) => ({
    id: randomUUID(),
    phase,
    startsAt,
    durationMin,
    title,
    taggedVendorIds: vendorKeys.map(key => members[key].id),
    ...fields,
  }));
  return (await members.planner.post('/moments/batch', {moments})).moments;
}

export function confirmOwnMoments(vendor, moments) {
  return vendor.put('/confirmations', {
    moments: moments.filter(moment => moment.taggedVendorIds.includes(vendor.id)),
  });
}

/** `values` follow the order of the questions that `member` sees. */
export async function answerQuestions(member, values) {
  const questions = await member.get('/questions');
  for (const [index, value] of values.entries()) {
    await member.put(`/questions/${questions[index].id}/answer`, {value});
  }
}

/** Has `vendor` submit a sample file and, if `review` is given, has `planner` review it. */
export async function submitSample({planner, vendor, request, review, expiresOn = getDate(300)}) {
  const {company} = vendor.account.user;
  const pdf = await createSamplePdf(request.title, [
    `Business: ${company}`,
    `Valid until: ${expiresOn}`,
  ]);
  const fileKey = await vendor.uploadFile(pdf, `${company} - ${request.title}.pdf`);
  const submission = await vendor.submitDocument(request.id, {fileKey, expiresOn});
  if (review) {
    await planner.put(`/submissions/${submission.id}/review`, {fileKey, ...review});
  }
}
