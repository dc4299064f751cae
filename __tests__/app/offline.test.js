import {waitFor} from '@testing-library/react-native';
import {ApiClient} from '../../dev/stack/apiClient.mjs';
import {
  EVENT_NAME,
  VALID_EXPIRY,
  createAccount,
  createCoiRequest,
  createEvent,
  createEventWithVendor,
  createMoment,
  createPdfFile,
  stack,
} from '../support/fixtures';
import {TestPhone, launchApp, openEventTab} from '../support/TestPhone';

/** Resolves with a vendor's phone that is offline and has a COI upload queued. */
async function queueUpload() {
  const {planner, vendor} = await createEventWithVendor();
  await createCoiRequest(planner);
  await createMoment(planner, {taggedVendorIds: [vendor.id]});
  const phone = await openEventTab(vendor, 'Documents');
  phone.device.pickers.pickDocument.mockResolvedValue(createPdfFile());
  phone.setAirplaneMode(true);
  await phone.pressButtons('Upload', 'Files');
  await phone.pickDateOrTime('Policy expiry date', VALID_EXPIRY);
  await phone.pressButtons('Submit');
  await phone.expectText('Retry');
  return {phone, vendor};
}

function expectSubmissionStatus(vendor, status) {
  return waitFor(async () => expect(await vendor.get('/submissions')).toMatchObject([{status}]));
}

async function expireSessionAndSignIn(phone, account) {
  await new ApiClient(stack.apiUrl, await phone.device.keystore.getToken()).delete('/auth/session');
  phone.setAirplaneMode(false);
  await phone.fillField('Email', account.user.email);
  await phone.pressButtons('Email me a code');
  await phone.fillField('Sign-in code', await stack.inbox.takeSignInCode(account.user.email));
}

test('a cold start without a connection shows every tab of an event that was never opened', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createMoment(planner, {taggedVendorIds: [vendor.id]});
  await createCoiRequest(planner);
  await planner.post(`/briefs/${(await planner.post('/briefs'))[0].id}/send`);
  await planner.sendMessage({text: 'Doors at five'});
  const phone = await launchApp(vendor.account);
  phone.killApp();
  phone.proxy.setReachable(false);

  await phone.launchApp().pressButtons(EVENT_NAME);

  const textsByTab = {
    Timeline: 'Ceremony',
    Documents: 'Liability COI',
    Briefs: 'Arrive',
    Messages: 'Doors at five',
    People: 'Paula',
  };
  for (const [tabName, text] of Object.entries(textsByTab)) {
    await phone.openTab(tabName);
    await phone.expectText(text);
  }
});

test('Wi-Fi without a route shows the banner until the server is reachable again', async () => {
  const phone = await launchApp(await createAccount('Vera', 'vendor'));

  phone.proxy.setReachable(false);
  await phone.expectText(/^Offline – last synced/);
  phone.proxy.setReachable(true);

  await phone.expectNoText(/^Offline/);
});

test('the timeline is read-only offline', async () => {
  const {phone} = await queueUpload();

  await phone.openTab('Timeline');

  await phone.expectText('Ceremony');
  await phone.expectNoText('Confirm');
});

test('an invitation says that it needs a connection', async () => {
  const phone = await openEventTab((await createEventWithVendor()).planner, 'People');
  phone.setAirplaneMode(true);
  await phone.pressButtons('Invite');
  await phone.fillField('Email addresses', 'ann@example.com');

  await phone.pressButtons('Send invitation');

  await phone.expectText('You’re offline. This needs a connection.');
});

describe('when every read fails after a write', () => {
  function disconnectReads(phone) {
    phone.proxy.filterRequest = chunk => (chunk.includes('GET /') ? 'disconnect' : 'forward');
  }

  async function acceptInvitation() {
    const planner = await createEvent();
    const account = await createAccount('Vera', 'vendor');
    await planner.create('/members', {email: account.user.email, role: 'vendor'});
    const phone = await launchApp(account);
    disconnectReads(phone);
    await phone.pressButtons('Accept');
    return phone;
  }

  test('the accepted event opens', async () => {
    const phone = await acceptInvitation();

    expect(await phone.findByRole('heading', {name: EVENT_NAME})).toBeOnTheScreen();
  });

  test('the accepted invitation is no longer listed', async () => {
    const phone = await acceptInvitation();

    await phone.pressButtons(/^Back/);

    await phone.expectText('Upcoming');
    await phone.expectNoText('Invitations');
  });

  test('the duplicated event opens', async () => {
    const phone = await openEventTab(await createEvent(), 'People');
    await phone.pressButtons('Event actions', 'Duplicate event');
    await phone.pickDateOrTime('New date', '2040-12-12');
    disconnectReads(phone);

    await phone.pressButtons('Duplicate');

    await phone.expectText('Not downloaded yet');
  });
});

describe('a queued upload', () => {
  test('does not count as submitted', async () => {
    const {phone} = await queueUpload();

    await phone.expectText('Missing');
  });

  test('survives the app being killed', async () => {
    const {phone, vendor} = await queueUpload();
    phone.killApp();

    phone.setAirplaneMode(false);
    phone.launchApp();

    await expectSubmissionStatus(vendor, 'submitted');
  });

  test('survives a rendering error and the restart', async () => {
    const {phone, vendor} = await queueUpload();
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const failingAdapter = jest
      .spyOn(phone.device.locale, 'uses24HourClock')
      .mockImplementation(() => {
        throw new Error('simulated adapter failure');
      });
    await phone.openTab('Timeline');
    await phone.expectText('Something went wrong');
    [logError, failingAdapter].forEach(spy => spy.mockRestore());

    phone.setAirplaneMode(false);
    await phone.pressButtons('Restart Muster');

    await expectSubmissionStatus(vendor, 'submitted');
  });

  test('is sent when the same user signs in after the session expired', async () => {
    const {phone, vendor} = await queueUpload();

    await expireSessionAndSignIn(phone, vendor.account);

    await expectSubmissionStatus(vendor, 'submitted');
  });

  test('can be discarded in Settings', async () => {
    const {phone} = await queueUpload();

    await phone.pressButtons('Back', 'Settings', 'Discard Upload of Liability COI', 'Discard');

    await phone.expectNoText('Waiting to send');
    await waitFor(() => expect(phone.device.files.uploads.size).toBe(0));
  });
});

describe('a second user finds nothing of the first', () => {
  function expectNoTraceOf(vendor, {storage, files, notifications}) {
    return waitFor(() => {
      expect([...storage.entries].join()).not.toMatch(
        new RegExp(`${vendor.event.id}|${vendor.account.user.id}`),
      );
      expect([...files.uploads, ...files.downloads, ...notifications.scheduled]).toEqual([]);
    });
  }

  test('after a sign-out, which asks about the queued writes', async () => {
    const {phone, vendor} = await queueUpload();
    phone.device.files.downloads.set('earlier-download', Buffer.alloc(1));

    await phone.pressButtons('Back', 'Settings', 'Sign out');
    await phone.expectText('1 unsent change will be lost.');
    await phone.pressButtons('Sign out');

    await expectNoTraceOf(vendor, phone.device);
  });

  test('after the first session expired', async () => {
    const {phone, vendor} = await queueUpload();

    await expireSessionAndSignIn(phone, await createAccount('Otto', 'vendor'));

    await phone.expectText('No events yet');
    await expectNoTraceOf(vendor, phone.device);
  });
});

test('start-up fetches an event’s data only once', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await TestPhone.create(vendor.account);
  const filterRequest = jest.spyOn(phone.proxy, 'filterRequest');

  await phone.launchApp().waitForSynchronization();

  const requestLine = `GET /events/${planner.event.id}/members `;
  expect(filterRequest.mock.calls.filter(([chunk]) => chunk.includes(requestLine))).toHaveLength(1);
});

test('a connected socket alone does not count as a synchronization', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await TestPhone.create(vendor.account);
  phone.proxy.filterRequest = jest.fn(chunk =>
    chunk.includes(`GET /events/${planner.event.id}/`) ? 'drop' : 'forward',
  );
  phone.launchApp();
  await waitFor(() => expect(phone.proxy.filterRequest).toHaveReturnedWith('drop'));

  phone.setAirplaneMode(true);

  await phone.expectText(/^Offline/);
  expect(phone.queryByText(/last synced/)).toBeNull();
});
