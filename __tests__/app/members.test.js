import {
  EVENT_NAME,
  addMember,
  createAccount,
  createEmailAddress,
  createEvent,
  createEventWithVendor,
  createMoment,
  stack,
} from '../support/fixtures';
import {TestPhone, launchApp, openEventTab} from '../support/TestPhone';

async function openPendingMember() {
  const planner = await createEvent();
  const member = await planner.create('/members', {
    email: createEmailAddress(),
    role: 'vendor',
    company: 'Bloom',
  });
  const phone = await openEventTab(planner, 'People');
  await phone.pressButtons('Bloom');
  return {phone, member};
}

test('a pasted list invites everyone who is not yet a member', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(planner, 'People');
  await phone.pressButtons('Invite');

  await phone.fillField(
    'Email addresses',
    `Ann <ann@example.com>; bob@example.com\n${vendor.account.user.email}`,
  );
  await phone.pressButtons('Send invitation');

  await phone.expectText('4 people');
});

test('an invitation appears live on the Events list and can be accepted', async () => {
  const planner = await createEvent();
  const account = await createAccount('Vera', 'vendor');
  const phone = await launchApp(account);

  await planner.create('/members', {email: account.user.email, role: 'vendor'});
  await phone.pressButtons('Accept');

  expect(await phone.findByRole('heading', {name: EVENT_NAME})).toBeOnTheScreen();
});

test('a deep link that arrives before sign-in fills in the invite code afterward', async () => {
  const {email} = (await createAccount('Vera', 'vendor')).user;
  const phone = (await TestPhone.create()).launchApp();
  await phone.fillField('Email', email);

  phone.device.system.openLink('muster://invite/ABC234');
  await phone.pressButtons('Email me a code');
  await phone.fillField('Sign-in code', await stack.inbox.takeSignInCode(email));

  expect(await phone.findByDisplayValue('ABC234')).toBeOnTheScreen();
});

test('resending replaces the code', async () => {
  const {phone, member} = await openPendingMember();

  await phone.pressButtons('Resend invitation');

  await phone.expectText(new RegExp(`^Share code (?!${member.inviteCode})`));
});

test('changing the email invites the new address', async () => {
  const {phone} = await openPendingMember();
  const email = createEmailAddress();

  await phone.pressButtons('Change email');
  await phone.fillField('Email', email);
  await phone.pressButtons('Send invitation');

  expect((await stack.inbox.takeEmail(email, /invited/)).subject).toContain(EVENT_NAME);
});

test('a replacement takes over the moments of a removed vendor', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await addMember(planner, 'Otto');
  await createMoment(planner, {taggedVendorIds: [vendor.id]});
  const phone = await openEventTab(planner, 'People');

  await phone.pressButtons('Vera Co', 'Remove from event', 'Otto Co', 'Remove');
  await phone.openTab('Timeline');

  await phone.expectText('Otto Co');
});

test('removal closes the event on the vendor’s phone', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(vendor, 'Briefs');
  await phone.pressButtons('My requirements');

  await planner.delete(`/members/${vendor.id}`);
  await phone.pressButtons('Back to events');

  await phone.expectText('No events yet');
});

test('the last organizer is led to hand over before deleting the account', async () => {
  const {planner} = await createEventWithVendor();
  const phone = await launchApp(planner.account);
  await phone.pressButtons('Settings', 'Delete my account', 'Delete my account', 'Delete');

  await phone.pressButtons(EVENT_NAME, 'Vera Co', 'Change role', 'Planner', 'Change role');
  await phone.expectText('Planner · Vera Co');
  await phone.pressButtons('Back', 'Back', 'Delete my account', 'Delete');

  await phone.expectText('Sign in or sign up');
});
