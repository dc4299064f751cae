import {waitFor} from '@testing-library/react-native';
import {
  createCoiRequest,
  createEventWithVendor,
  createMoment,
  getInstant,
  submitCoi,
} from '../support/fixtures';
import {launchApp, openEventTab} from '../support/TestPhone';

function expectNotificationBodies(phone, bodies) {
  return waitFor(() =>
    expect(phone.device.notifications.showNotification.mock.calls.map(([{body}]) => body)).toEqual(
      bodies,
    ),
  );
}

async function createBusyEvent() {
  const {planner, vendor} = await createEventWithVendor();
  const moment = await createMoment(planner, {taggedVendorIds: [vendor.id]});
  const laterMoment = await createMoment(planner, {
    title: 'Strike',
    startsAt: getInstant('23:00'),
    taggedVendorIds: [vendor.id],
  });
  const submission = await submitCoi(vendor, await createCoiRequest(planner));
  const openRequest = await createCoiRequest(planner, {title: 'Auto COI'});
  return {planner, vendor, moment, laterMoment, submission, openRequest};
}

test.each([
  ['Doors at five', ({planner}) => planner.sendMessage({text: 'Doors at five'})],
  [
    'Ceremony was removed from your moments',
    ({planner, moment}) => planner.delete(`/moments/${moment.id}`),
  ],
  [
    'Ceremony moved to 18:20 (+1 more)',
    ({planner, moment, laterMoment}) =>
      planner.patch('/moments', {
        moments: [
          {id: moment.id, startsAt: getInstant('18:20')},
          {id: laterMoment.id, startsAt: getInstant('23:20')},
        ],
      }),
  ],
  ['New request: W-9', ({planner}) => createCoiRequest(planner, {title: 'W-9'})],
  ['Reminder: Auto COI is still needed', ({planner}) => planner.post('/reminders')],
  [
    'Liability COI was approved',
    ({planner, submission: {id, fileKey}}) =>
      planner.put(`/submissions/${id}/review`, {fileKey, status: 'approved'}),
  ],
  [
    'Your brief is ready (version 1)',
    async ({planner}) => planner.post(`/briefs/${(await planner.post('/briefs'))[0].id}/send`),
  ],
])('a vendor gets one notification: %s', async (body, causeChange) => {
  const fixture = await createBusyEvent();
  const phone = await launchApp(fixture.vendor.account);

  await causeChange(fixture);

  await expectNotificationBodies(phone, [body]);
});

test('an organizer is notified of a submission to review', async () => {
  const {planner, vendor, openRequest} = await createBusyEvent();
  const phone = await launchApp(planner.account);

  await submitCoi(vendor, openRequest);

  await expectNotificationBodies(phone, ['Vera Co submitted Auto COI']);
});

test('the screen in view causes no notification', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(vendor, 'Timeline');

  await createMoment(planner, {taggedVendorIds: [vendor.id]});

  await phone.expectText('Ceremony');
  await expectNotificationBodies(phone, []);
});

test('a category that is switched off causes no notification', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await launchApp(vendor.account);
  await phone.pressButtons('Settings');
  await phone.pressControl('switch', 'Messages');
  await phone.pressButtons('Back');

  await planner.sendMessage({text: 'Doors at five'});

  await phone.expectText('1 unread');
  await expectNotificationBodies(phone, []);
});

test('an email toggle is saved on the server', async () => {
  const {vendor} = await createEventWithVendor();
  const phone = await launchApp(vendor.account);
  await phone.pressButtons('Settings');

  await phone.pressControl('switch', 'Unread messages');

  await waitFor(async () => expect((await vendor.account.get('/me')).messageEmailsOn).toBe(false));
});

test.each([
  ['Documents', {}, 'My documents'],
  ['Thread', {threadKey: 'broadcast'}, 'Everyone'],
])('a press that launches the app opens %s', async (name, params, heading) => {
  const {vendor} = await createEventWithVendor();
  const phone = await launchApp(vendor.account);
  phone.killApp();
  phone.device.notifications.subscribeToPresses = listener =>
    listener({name, params: {...params, eventId: vendor.event.id}});

  phone.launchApp();

  expect(await phone.findByRole('heading', {name: heading})).toBeOnTheScreen();
});

test('a moved moment is rescheduled for 15 minutes before its new start', async () => {
  const {planner, vendor, moment} = await createBusyEvent();
  const phone = await launchApp(vendor.account);

  await planner.patch(`/moments/${moment.id}`, {startsAt: getInstant('19:00')});

  await waitFor(() =>
    expect(phone.device.notifications.scheduled[0]).toMatchObject({
      firesAt: Date.parse(getInstant('18:45')),
      title: 'Ceremony at 19:00',
      body: expect.stringMatching(/as of .*\d\d:\d\d/),
    }),
  );
});

test('Settings links a refused permission to the system settings', async () => {
  const phone = await launchApp((await createEventWithVendor()).vendor.account);
  phone.device.notifications.getPermissions.mockResolvedValue({isDenied: true});

  await phone.pressButtons('Settings', 'Allow notifications');

  expect(phone.device.system.openSettings).toHaveBeenCalled();
});
