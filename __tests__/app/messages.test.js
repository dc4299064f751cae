import {randomUUID} from 'node:crypto';
import {fireEvent, waitFor} from '@testing-library/react-native';
import {runQuery} from '../../dev/stack/database.mjs';
import {
  addMember,
  connectSocket,
  createEventWithVendor,
  createPdfFile,
  stack,
} from '../support/fixtures';
import {launchApp, openEventTab} from '../support/TestPhone';

async function openThreadWithPlanner(vendor) {
  const phone = await openEventTab(vendor, 'Messages');
  await phone.pressButtons('New message', 'Paula');
  return phone;
}

function listStoredSequences(phone, eventId) {
  const {messagesByConversationId} = JSON.parse(
    phone.device.storage.entries.get(`v1/messages/${eventId}`),
  );
  return Object.values(messagesByConversationId)
    .flat()
    .map(message => message.sequence);
}

test('an unread message is counted on the Events list', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await launchApp(vendor.account);

  await planner.sendMessage({text: 'Doors at five'});

  await phone.expectText('1 unread');
});

test('an organizer sees who has read a broadcast', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await addMember(planner, 'Otto');
  await planner.sendMessage({text: 'Doors at five'});
  const plannerPhone = await openEventTab(planner, 'Messages');

  await (await openEventTab(vendor, 'Messages')).pressButtons('Everyone');
  await plannerPhone.pressButtons('Everyone', 'Read by 1 of 2');

  expect(await plannerPhone.findByRole('button', {name: 'Otto Co'})).toHaveTextContent(
    /Not read yet/,
  );
});

test('a draft survives leaving the thread', async () => {
  const phone = await openThreadWithPlanner((await createEventWithVendor()).vendor);
  await phone.fillField('Message', 'About the arch');

  await phone.pressButtons('Back', 'New message', 'Paula');

  expect(await phone.findByDisplayValue('About the arch')).toBeOnTheScreen();
});

test('an attachment is uploaded and shown as a tile', async () => {
  const phone = await openThreadWithPlanner((await createEventWithVendor()).vendor);
  phone.device.pickers.pickDocument.mockResolvedValue(createPdfFile());

  await phone.pressButtons('Attach a file', 'Files', 'Send');

  expect(await phone.findByRole('button', {name: 'Open coi.pdf'})).toBeOnTheScreen();
});

test('a refused message does not stall the ones behind it', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const removedVendor = await addMember(planner, 'Otto');
  const phone = await openEventTab(vendor, 'People');
  phone.setAirplaneMode(true);
  for (const name of ['Otto Co', 'Paula']) {
    await phone.pressButtons(`Message ${name}`);
    await phone.fillField('Message', `Hi ${name}`);
    await phone.pressButtons('Send', 'Back');
  }
  await planner.delete(`/members/${removedVendor.id}`);

  phone.setAirplaneMode(false);

  await phone.expectToast('Not saved: Message “Hi Otto Co”');
  await waitFor(async () =>
    expect((await planner.get('/conversations'))[1].lastMessage.text).toBe('Hi Paula'),
  );
});

test('a thread has no gap after more than a page of messages was missed', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const eventId = planner.event.id;
  await planner.sendMessage({recipientMemberId: vendor.id, text: 'Message 1'});
  const phone = await openThreadWithPlanner(vendor);
  phone.setAirplaneMode(true);
  const socket = await connectSocket(planner);
  const sequences = Array.from({length: 70}, (_, index) => index + 1);
  for (const sequence of sequences.slice(1)) {
    await socket.emitWithAck('message:send', {
      id: randomUUID(),
      eventId,
      recipientMemberId: vendor.id,
      text: `Message ${sequence}`,
    });
  }

  phone.setAirplaneMode(false);
  await waitFor(() => expect(listStoredSequences(phone, eventId)).toEqual(sequences.slice(20)));
  await phone.expectNoText(/^Offline/);
  fireEvent(phone.UNSAFE_getByProps({inverted: true}), 'endReached');

  await waitFor(() => expect(listStoredSequences(phone, eventId)).toEqual(sequences));
});

test('a message sent after a restore from backup replaces the cached one with its sequence', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const {conversationId} = await planner.sendMessage({
    recipientMemberId: vendor.id,
    text: 'Dock A',
  });
  const phone = await openThreadWithPlanner(vendor);
  await phone.expectText('Dock A');
  phone.setAirplaneMode(true);
  for (const statement of [
    'DELETE FROM messages WHERE conversation_id = UNHEX(?)',
    'UPDATE conversations SET last_sequence = 0 WHERE id = UNHEX(?)',
  ]) {
    await runQuery(stack.databaseUrl, statement, [conversationId.replaceAll('-', '')]);
  }
  await planner.sendMessage({recipientMemberId: vendor.id, text: 'Dock B'});

  phone.setAirplaneMode(false);

  await phone.expectText('Dock B');
  await phone.expectNoText('Dock A');
});
