import {waitFor} from '@testing-library/react-native';
import {
  EVENT_NAME,
  createAccount,
  createEvent,
  createEventWithVendor,
  createMoment,
} from '../support/fixtures';
import {launchApp, openEventTab} from '../support/TestPhone';

async function openNewEventForm() {
  const phone = await launchApp(await createAccount('Paula', 'planner'));
  await phone.pressButtons('New event');
  return phone;
}

test('a vendor’s empty list offers no "New event"', async () => {
  const phone = await launchApp(await createAccount('Vera', 'vendor'));

  await phone.expectText('No events yet');
  await phone.expectNoText('New event');
});

test('search ignores case and accents', async () => {
  const {account} = await createEvent();
  await createEvent({name: 'Fête du Vin'}, account);
  const phone = await launchApp(account);

  await phone.fillField('Search events', 'fete');

  await phone.expectText('Fête du Vin');
  await phone.expectNoText(EVENT_NAME);
});

test('the address sets the time zone of a new event', async () => {
  const phone = await openNewEventForm();

  await phone.fillField('Venue address', '12 Congress St, Portland, ME');

  await phone.expectText('America/New York');
});

test('an end time before the start is announced as the next day', async () => {
  const phone = await openNewEventForm();

  await phone.pickDateOrTime('Ends', '01:00');

  await phone.expectText('Ends the next day');
});

test('leaving a changed form asks first', async () => {
  const phone = await openNewEventForm();
  await phone.fillField('Event name', 'Autumn Ball');

  await phone.pressButtons('Back', 'Keep editing');

  expect(await phone.findByDisplayValue('Autumn Ball')).toBeOnTheScreen();
});

test('a new date is announced and then moves the timeline', async () => {
  const planner = await createEvent();
  await createMoment(planner);
  const phone = await openEventTab(planner, 'Timeline');
  await phone.pressButtons('Event actions', 'Edit event');

  await phone.pickDateOrTime('Date', '2040-12-12');
  await phone.expectText(/^Saving moves every moment/);
  await phone.pressButtons('Save');

  await waitFor(async () =>
    expect((await planner.get('/moments')).moments[0].startsAt).toBe('2040-12-13T02:00:00Z'),
  );
});

test('a cancellation shows on the screen that a vendor has open', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(vendor, 'Messages');
  await phone.pressButtons('Everyone');

  await planner.patch('', {status: 'cancelled'});

  await phone.expectText('This event is cancelled');
});

test('duplicating opens the copy with its moments', async () => {
  const planner = await createEvent();
  await createMoment(planner);
  const phone = await openEventTab(planner, 'People');
  await phone.pressButtons('Event actions', 'Duplicate event');

  await phone.pickDateOrTime('New date', '2040-12-12');
  await phone.pressButtons('Duplicate');

  await phone.expectText('18:00');
  await phone.expectText('Wed, Dec 12, 2040');
});

test.each([
  ['Share run-of-show (PDF)', '%PDF'],
  ['Export timeline (CSV)', 'Duration (min)'],
  ['Share approved documents (ZIP)', 'Summary.csv'],
])('"%s" passes the file to the share sheet', async (label, expectedContent) => {
  const phone = await openEventTab(await createEvent(), 'Timeline');
  const {shareFile, downloads} = phone.device.files;

  await phone.pressButtons('Event actions', label);

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(downloads.get(shareFile.mock.lastCall[0].uri).toString()).toContain(expectedContent);
});

test('subscribing opens the feed in the calendar app', async () => {
  const phone = await openEventTab(await createEvent(), 'Timeline');

  await phone.pressButtons(
    'Event actions',
    'Subscribe in your calendar',
    'Open in my calendar app',
  );

  await waitFor(() =>
    expect(phone.device.system.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^webcal:.*\.ics$/),
    ),
  );
});
