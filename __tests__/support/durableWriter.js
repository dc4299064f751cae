import {randomUUID} from 'node:crypto';
import {waitUntil} from '../../dev/stack/network.mjs';
import {buildMoment, createEmailAddress} from './fixtures';

const WRITER_COUNT = 5;
const MAX_INVITATION_COUNT = 200;

/** Creates moments and invitations concurrently, retrying each under one `Idempotency-Key` as the app does. */
export function startWriters(planner) {
  const writers = {momentIds: [], invitedEmails: [], statuses: new Set()};
  let isRunning = true;

  function postUntilAcknowledged(path, body) {
    return waitUntil(async () => {
      const response = await planner
        .sendRequest('POST', path, body, {'Idempotency-Key': body.id})
        .catch(() => null);
      writers.statuses.add(response?.status);
      return response?.ok;
    }, 60_000);
  }

  async function runWriter() {
    while (isRunning) {
      const moment = buildMoment();
      await postUntilAcknowledged('/moments', moment);
      writers.momentIds.push(moment.id);

      if (writers.invitedEmails.length < MAX_INVITATION_COUNT) {
        const email = createEmailAddress();
        await postUntilAcknowledged('/members', {id: randomUUID(), email, role: 'vendor'});
        writers.invitedEmails.push(email);
      }
    }
  }

  const completion = Promise.all(Array.from({length: WRITER_COUNT}, runWriter));
  return Object.assign(writers, {
    waitForProgress() {
      const targetCount = writers.momentIds.length + WRITER_COUNT;
      return waitUntil(() => writers.momentIds.length >= targetCount, 60_000);
    },
    stop() {
      isRunning = false;
      return completion;
    },
  });
}
