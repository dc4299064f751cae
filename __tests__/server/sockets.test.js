import {randomUUID} from 'node:crypto';
import {waitUntil} from '../../dev/stack/network.mjs';
import {
  addMember,
  connectSocket,
  createEvent,
  createEventWithVendor,
  createMoment,
  createPdfFile,
} from '../support/fixtures';

function emitMessage(socket, sender, fields) {
  return socket.emitWithAck('message:send', {
    id: randomUUID(),
    eventId: sender.event.id,
    text: 'Hello',
    ...fields,
  });
}

/** Packets arrive in order, so after a round trip the socket has every event emitted before it. */
async function listReceivedNames(socket) {
  await socket.emitWithAck('event:join', {});
  return socket.received.map(([name]) => name);
}

describe('the handshake', () => {
  test('refuses an unknown token', async () => {
    await expect(connectSocket(await createEvent(), {auth: {token: 'unknown'}})).rejects.toThrow(
      'unauthenticated',
    );
  });

  test('works over polling', async () => {
    const planner = await createEvent();
    const socket = await connectSocket(planner, {transports: ['polling']});

    await createMoment(planner);

    expect(await listReceivedNames(socket)).toEqual(['moment:upsert']);
  });
});

test('signing out closes the session’s socket', async () => {
  const planner = await createEvent();
  const socket = await connectSocket(planner);

  await planner.account.delete('/auth/session');

  await expect(waitUntil(() => socket.disconnected)).resolves.toBe(true);
});

test('a non-member cannot join an event’s room', async () => {
  const planner = await createEvent();
  const socket = await connectSocket(await createEvent());

  const acknowledgement = await socket.emitWithAck('event:join', {eventId: planner.event.id});
  await createMoment(planner);

  expect(acknowledgement.status).toBe(404);
  expect(await listReceivedNames(socket)).toEqual([]);
});

describe('a direct message between two vendors', () => {
  async function exchangeMessage() {
    const {planner, vendor: sender} = await createEventWithVendor();
    const recipient = await addMember(planner, 'Otto');
    const members = [sender, recipient, planner, await addMember(planner, 'Ida')];
    const sockets = await Promise.all(members.map(member => connectSocket(member)));
    const attachmentKey = await sender.uploadFile(createPdfFile().bytes, 'plan.pdf');

    const {message} = await emitMessage(sockets[0], sender, {
      recipientMemberId: recipient.id,
      attachmentKey,
    });
    await recipient.put(`/conversations/${message.conversationId}/read`);
    const listStatuses = sendRequest =>
      Promise.all(members.map(async member => (await sendRequest(member)).status));
    return {sockets, message, listStatuses};
  }

  test('and its read state are emitted to those two only', async () => {
    const {sockets} = await exchangeMessage();

    const names = ['message:new', 'message:read'];
    expect(await Promise.all(sockets.map(listReceivedNames))).toEqual([names, names, [], []]);
  });

  test('can be fetched by those two only', async () => {
    const {message, listStatuses} = await exchangeMessage();

    expect(
      await listStatuses(member =>
        member.sendRequest('GET', `/conversations/${message.conversationId}/messages`),
      ),
    ).toEqual([200, 200, 404, 404]);
  });

  test('has an attachment that those two only can download', async () => {
    const {message, listStatuses} = await exchangeMessage();

    expect(
      await listStatuses(member =>
        member.account.sendRequest('GET', `/files/${message.attachmentKey}`),
      ),
    ).toEqual([200, 200, 404, 404]);
  });
});

describe('after a member is removed', () => {
  test('their open socket receives only the notice of the removal', async () => {
    const {planner, vendor} = await createEventWithVendor();
    const socket = await connectSocket(vendor);

    await planner.delete(`/members/${vendor.id}`);
    await createMoment(planner);
    await planner.sendMessage({text: 'Hello'});

    expect(await listReceivedNames(socket)).toEqual(['event:invalidate']);
  });

  test('their past messages stay', async () => {
    const {planner, vendor} = await createEventWithVendor();
    const {conversationId} = await vendor.sendMessage({
      recipientMemberId: planner.id,
      text: 'Hello',
    });

    await planner.delete(`/members/${vendor.id}`);

    expect(await planner.get(`/conversations/${conversationId}/messages`)).toMatchObject([
      {text: 'Hello'},
    ]);
  });
});

test('a resend with the same id stores nothing new', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const socket = await connectSocket(vendor);
  const fields = {id: randomUUID(), recipientMemberId: planner.id};

  const [first, second] = await Promise.all([
    emitMessage(socket, vendor, fields),
    emitMessage(socket, vendor, fields),
  ]);

  expect(second).toEqual(first);
  expect(await listReceivedNames(socket)).toEqual(['message:new']);
});

test.each([
  ['a malformed id', 422, () => ({id: 7})],
  ['blank text', 422, () => ({text: ' '})],
  ['4,001 characters', 422, () => ({text: 'x'.repeat(4001)})],
  ['a packet above 64 KB', 413, () => ({text: 'x'.repeat(70_000)})],
  [
    'another user’s file',
    422,
    async planner => ({attachmentKey: await planner.uploadFile(createPdfFile().bytes, 'a.pdf')}),
  ],
  [
    'a vendor’s broadcast',
    403,
    async planner => ({
      recipientMemberId: null,
      conversationId: (await planner.get('/conversations'))[0].id,
    }),
  ],
])('%s is refused with %i, and the next message is accepted', async (_, status, getFields) => {
  const {planner, vendor} = await createEventWithVendor();
  const socket = await connectSocket(vendor);
  const target = {recipientMemberId: planner.id};

  expect(
    await emitMessage(socket, vendor, {...target, ...(await getFields(planner))}),
  ).toMatchObject({status});
  expect(await emitMessage(socket, vendor, target)).toMatchObject({message: {sequence: 1}});
});
