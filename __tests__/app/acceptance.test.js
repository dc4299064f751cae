import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {waitFor} from '@testing-library/react-native';
import {getServerBinaryPath} from '../../dev/stack/server.mjs';
import {addDays, toDate, toEndOfDay, toWallClock} from '../../src/utils/time';
import {
  EVENT_NAME,
  VALID_EXPIRY,
  addMember,
  createAccount,
  createCoiRequest,
  createEmailAddress,
  createEvent,
  createEventWithVendor,
  createMoment,
  createPdfFile,
  getInstant,
  stack,
} from '../support/fixtures';
import {TestPhone, launchApp, openEventTab} from '../support/TestPhone';

const MB = 1024 * 1024;

function runReminderJob() {
  return promisify(execFile)(getServerBinaryPath(), ['send-reminders'], {env: stack.variables});
}

/** Returns a zone in which reminders are being sent and the date is not about to change. */
function findDaytimeZone() {
  return ['America/Los_Angeles', 'Europe/London', 'Asia/Singapore'].find(zone =>
    /^(1\d|2[01])/.test(toWallClock(Date.now(), zone).time),
  );
}

test('1. Onboarding', async () => {
  const phone = (await TestPhone.create()).launchApp();
  const email = createEmailAddress();

  await phone.fillField('Email', email);
  await phone.pressButtons('Email me a code');
  await phone.fillField('Sign-in code', await stack.inbox.takeSignInCode(email));
  await phone.pressControl('radio', 'Planner');
  await phone.fillField('Your name', 'Paula');
  await phone.pressButtons('Continue', 'New event');
  await phone.fillField('Event name', EVENT_NAME);
  await phone.pressButtons('Create event');
  await phone.expectText('No moments yet');
  await phone.pressButtons('Back');

  expect(await phone.findByRole('button', {name: EVENT_NAME})).toHaveTextContent(/0\/0 documents/);
});

test('2. Invitation', async () => {
  const plannerPhone = await openEventTab(await createEvent(), 'People');
  const vendorAccount = await createAccount('Vera', 'vendor');
  const vendorPhone = await launchApp(vendorAccount);

  await plannerPhone.pressButtons('Invite');
  await plannerPhone.fillField('Email addresses', vendorAccount.user.email);
  await plannerPhone.pressButtons('Send invitation');
  const {text} = await stack.inbox.takeEmail(vendorAccount.user.email, /invited/);
  await vendorPhone.pressButtons('Enter invite code');
  await vendorPhone.fillField('Invite code', text.match(/^[A-Z\d]{6}$/m)[0]);

  expect(await vendorPhone.findByRole('heading', {name: EVENT_NAME})).toBeOnTheScreen();
  expect(await plannerPhone.findByRole('button', {name: 'Vera Co'})).toHaveTextContent(/Accepted/);
});

test('3. COI request', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const plannerPhone = await openEventTab(planner, 'Documents');
  const vendorPhone = await openEventTab(vendor, 'Documents');

  await plannerPhone.pressButtons('New request');
  await plannerPhone.pressControl('switch', 'All vendors');
  await plannerPhone.pressButtons('Vendors: None');
  await plannerPhone.pressControl('checkbox', 'Vera Co');
  await plannerPhone.pressButtons('Done', 'Send request');

  await vendorPhone.expectText('Certificate of insurance');
  await vendorPhone.expectText('Missing');
  await plannerPhone.expectText('0/1 documents');
});

test('4. Upload and approve', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createCoiRequest(planner);
  const plannerPhone = await openEventTab(planner, 'Documents');
  const vendorPhone = await openEventTab(vendor, 'Documents');
  vendorPhone.device.pickers.pickDocument.mockResolvedValue(createPdfFile(2 * MB));

  await vendorPhone.pressButtons('Upload', 'Files');
  await vendorPhone.pickDateOrTime('Policy expiry date', VALID_EXPIRY);
  await vendorPhone.pressButtons('Submit');
  await plannerPhone.pressButtons('Vera Co, Liability COI: Submitted', 'Approve');

  await vendorPhone.expectText('Approved');
  await plannerPhone.expectText('1/1 documents');
});

test('5. Oversize file', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createCoiRequest(planner);
  const phone = await openEventTab(vendor, 'Documents');
  phone.device.pickers.pickDocument.mockResolvedValue(createPdfFile(20 * MB));
  const filterRequest = jest.spyOn(phone.proxy, 'filterRequest');

  await phone.pressButtons('Upload', 'Files');

  await phone.expectText('File exceeds 15 MB');
  expect(filterRequest.mock.calls.join()).not.toContain('POST /files');
});

test('6. Automatic reminder', async () => {
  const timeZone = findDaytimeZone();
  const {planner, vendor} = await createEventWithVendor({timeZone});
  await createCoiRequest(planner, {
    dueAt: toEndOfDay(addDays(toDate(Date.now(), timeZone), 3), timeZone),
  });
  const [submission] = await planner.get('/submissions');

  await runReminderJob();
  await runReminderJob();

  expect(await planner.get(`/submissions/${submission.id}/reminders`)).toMatchObject([
    {kind: 'auto', channel: 'email'},
  ]);
  await waitFor(() =>
    expect(stack.inbox.listEmails(vendor.account.user.email, /^Reminder/)).toHaveLength(1),
  );
});

test('7. Live timeline', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createMoment(planner, {taggedVendorIds: [vendor.id]});
  const plannerPhone = await openEventTab(planner, 'Timeline');
  const vendorPhone = await openEventTab(vendor, 'Timeline');
  await vendorPhone.pressButtons('Confirm');
  await plannerPhone.expectText('1/1 confirmed');

  await plannerPhone.pressButtons('Ceremony', 'Edit');
  await plannerPhone.pickDateOrTime('Starts', '18:30');
  await plannerPhone.pressButtons('Save');

  await vendorPhone.expectText('18:30', {timeout: 3000});
  await vendorPhone.expectText('Just changed');
  expect(vendorPhone.getByRole('button', {name: 'Confirm Ceremony'})).toBeOnTheScreen();
});

test('8. Broadcast', async () => {
  const planner = await createEvent();
  const vendorPhones = [];
  for (const name of ['Vera', 'Otto', 'Ida']) {
    vendorPhones.push(await openEventTab(await addMember(planner, name), 'Messages'));
  }
  const plannerPhone = await openEventTab(planner, 'Messages');

  await plannerPhone.pressButtons('Everyone');
  await plannerPhone.fillField('Message', 'Doors open at five');
  await plannerPhone.pressButtons('Send', 'Back');
  for (const phone of vendorPhones) {
    await phone.expectText('Doors open at five');
  }
  await vendorPhones[0].pressButtons('Everyone', 'Reply privately');
  await vendorPhones[0].fillField('Message', 'Which door?');
  await vendorPhones[0].pressButtons('Send');

  expect(await plannerPhone.findByRole('button', {name: 'Vera Co'})).toHaveTextContent(
    /Which door\?/,
  );
});

test('9. Brief generation', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createMoment(planner, {taggedVendorIds: [vendor.id]});
  await createMoment(planner, {
    taggedVendorIds: [vendor.id],
    title: 'Strike',
    startsAt: getInstant('23:00'),
  });
  const plannerPhone = await openEventTab(planner, 'Briefs');
  const vendorPhone = await openEventTab(vendor, 'Briefs');
  await vendorPhone.pressButtons('My requirements');
  await vendorPhone.fillField('Meals', '4');
  await vendorPhone.pressButtons('Save');
  await plannerPhone.pressButtons('Venue answers');
  await plannerPhone.fillField('Wi-Fi network and password', 'Crew / grapes');
  await plannerPhone.pressButtons('Save');
  await waitFor(async () => expect(await planner.get('/answers')).toHaveLength(2));

  await plannerPhone.pressButtons('Vera Co', 'Generate brief', 'Send brief');

  for (const text of [/^Version 1 /, 'Meals: 4', 'Ceremony', 'Strike', 'Crew / grapes']) {
    await vendorPhone.expectText(text);
  }
});

test('10. Offline queue', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createMoment(planner);
  const plannerPhone = await openEventTab(planner, 'Messages');
  const vendorPhone = await launchApp(vendor.account);
  vendorPhone.setAirplaneMode(true);

  await vendorPhone.pressButtons(EVENT_NAME);
  await vendorPhone.expectText('Ceremony');
  await vendorPhone.expectText(/^Offline – last synced .*\d\d:\d\d$/);
  await vendorPhone.openTab('People');
  await vendorPhone.pressButtons('Message Paula');
  await vendorPhone.fillField('Message', 'At the dock');
  await vendorPhone.pressButtons('Send');
  expect(await vendorPhone.findByLabelText('Pending')).toBeOnTheScreen();
  vendorPhone.setAirplaneMode(false);

  await plannerPhone.expectText('At the dock');
  expect(await vendorPhone.findByLabelText('Sent')).toBeOnTheScreen();
});

test('11. Account deletion', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await vendor.sendMessage({recipientMemberId: planner.id, text: 'See you there'});
  const plannerPhone = await openEventTab(planner, 'Messages');
  const vendorPhone = await launchApp(vendor.account);

  await vendorPhone.pressButtons('Settings', 'Delete my account', 'Delete my account', 'Delete');

  await vendorPhone.expectText('Sign in or sign up');
  expect(await plannerPhone.findByRole('button', {name: 'Deleted user'})).toHaveTextContent(
    /See you there/,
  );
});
