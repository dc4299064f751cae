import {waitFor} from '@testing-library/react-native';
import * as timeFormat from '../../src/utils/timeFormat';
import {
  addMember,
  buildMoment,
  createEvent,
  createEventWithVendor,
  createMoment,
  getInstant,
} from '../support/fixtures';
import {openEventTab} from '../support/TestPhone';

async function listTitles(member) {
  return (await member.get('/moments')).moments.map(moment => moment.title);
}

test('the server’s refusal shows beside its field and keeps the input', async () => {
  const phone = await openEventTab(await createEvent(), 'Timeline');
  await phone.pressButtons('Add moment');
  await phone.fillField('Title', 'Site visit');

  await phone.pickDateOrTime('Date', '2040-01-01');
  await phone.pressButtons('Save');

  await phone.expectText(/^Moments must start between/);
  expect(phone.getByDisplayValue('Site visit')).toBeOnTheScreen();
});

test('"Mine" shows only the vendor’s moments', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createMoment(planner, {taggedVendorIds: [vendor.id]});
  await createMoment(planner, {title: 'Toasts'});
  const phone = await openEventTab(vendor, 'Timeline');

  await phone.pressControl('radio', 'Mine');

  await phone.expectText('Ceremony');
  await phone.expectNoText('Toasts');
});

test('the device’s time is shown when its zone differs', async () => {
  const planner = await createEvent({timeZone: 'America/New_York'});
  await createMoment(planner);

  const phone = await openEventTab(planner, 'Timeline');

  await phone.expectText('21:00');
  await phone.expectText('18:00 your time');
});

test('moving a moment up exchanges it with its neighbor', async () => {
  const planner = await createEvent();
  await createMoment(planner);
  await createMoment(planner, {title: 'Toasts', startsAt: getInstant('18:30')});
  const phone = await openEventTab(planner, 'Timeline');

  await phone.pressButtons('Toasts', 'Move up');

  await waitFor(async () => expect(await listTitles(planner)).toEqual(['Toasts', 'Ceremony']));
});

test('deleting a moment removes it from the server', async () => {
  const planner = await createEvent();
  await createMoment(planner);
  const phone = await openEventTab(planner, 'Timeline');

  await phone.pressButtons('Ceremony', 'Delete', 'Delete');

  await waitFor(async () => expect(await listTitles(planner)).toEqual([]));
});

describe('while another organizer edits the open moment', () => {
  async function editConcurrently() {
    const planner = await createEvent();
    const venue = await addMember(planner, 'Hugo', 'venue');
    const moment = await createMoment(venue);
    const phone = await openEventTab(planner, 'Timeline');
    await phone.pressButtons('Ceremony', 'Edit');
    await phone.fillField('Title', 'Vows');
    await venue.patch(`/moments/${moment.id}`, {note: 'Garden'});
    return {planner, phone};
  }

  test('a toast names that organizer', async () => {
    const {phone} = await editConcurrently();

    await phone.expectToast('Changed by Hugo');
  });

  test('saving keeps their change to another field', async () => {
    const {planner, phone} = await editConcurrently();

    await phone.pressButtons('Save');

    await waitFor(async () =>
      expect((await planner.get('/moments')).moments).toMatchObject([
        {title: 'Vows', note: 'Garden'},
      ]),
    );
  });
});

test('the history shows both times of a move', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const moment = await createMoment(planner, {taggedVendorIds: [vendor.id]});
  await planner.patch(`/moments/${moment.id}`, {startsAt: getInstant('19:00')});
  const phone = await openEventTab(vendor, 'Timeline');

  await phone.pressButtons('History');

  await phone.expectText('Now Jun 12, 19:00 – 19:30\nWas Jun 12, 18:00 – 18:30');
});

test('a starter timeline is placed relative to the event’s start', async () => {
  const planner = await createEvent();
  const phone = await openEventTab(planner, 'Timeline');

  await phone.pressButtons('Use a starter timeline', 'Wedding');

  await waitFor(async () =>
    expect((await planner.get('/moments')).moments).toContainEqual(
      expect.objectContaining({title: 'Ceremony', startsAt: planner.event.startsAt}),
    ),
  );
});

describe('import', () => {
  test('pasted text is saved only after the preview is confirmed', async () => {
    const planner = await createEvent();
    const phone = await openEventTab(planner, 'Timeline');
    await phone.pressButtons('Import');
    await phone.fillField('Or paste a timeline', '4:30 PM – Vows\nSpeeches\n5 PM – Drinks');
    await phone.pressButtons('Preview');
    await phone.expectText('Row 2: it has no start time.');
    expect(await listTitles(planner)).toEqual([]);

    await phone.pressButtons('Import 2 moments');

    await phone.expectText('0/0 confirmed');
    expect(await listTitles(planner)).toEqual(['Vows', 'Drinks']);
  });

  test('changing a column updates the preview', async () => {
    const phone = await openEventTab(await createEvent(), 'Timeline');
    phone.device.pickers.pickSpreadsheet.mockResolvedValue({
      name: 'show.csv',
      mime: 'text/csv',
      bytes: Buffer.from('Time,Title,Slot\n16:30,Vows,45\n'),
    });
    await phone.pressButtons('Import', 'Choose a spreadsheet');

    await phone.pressButtons('Not imported: “Slot”', 'Duration');

    await phone.expectText('Jun 12 · 16:30 – 17:15');
  });
});

describe('a live edit among 1,000 moments', () => {
  /** The duration of a moment is its one-based position, which identifies its row. */
  async function openLargeTimeline() {
    const {planner, vendor} = await createEventWithVendor();
    await (await createEvent({name: 'Spring Fair'})).addMember(vendor.account);
    const moments = Array.from({length: 1000}, (_, index) => buildMoment({durationMin: index + 1}));
    await planner.post('/moments/batch', {moments});
    const phone = await openEventTab(vendor, 'Timeline');
    await phone.expectText('9 min');

    async function editThirdMoment(title) {
      await planner.patch(`/moments/${moments[2].id}`, {title});
      await phone.expectText(title);
    }
    // The list has rendered all of its initial rows by the time this edit arrives.
    await editThirdMoment('First edit');
    return {phone, editThirdMoment, storageKey: `v1/timeline/${planner.event.id}`};
  }

  test('re-renders only the changed row', async () => {
    const {editThirdMoment} = await openLargeTimeline();
    const formatDuration = jest.spyOn(timeFormat, 'formatDuration');

    await editThirdMoment('Vows');

    expect(new Set(formatDuration.mock.calls.flat())).toEqual(new Set([3]));
  });

  test('rewrites only that event’s timeline', async () => {
    const {phone, editThirdMoment, storageKey} = await openLargeTimeline();
    const {setItem, entries} = phone.device.storage;
    setItem.mockClear();

    await editThirdMoment('Vows');

    await waitFor(() => expect(entries.get(storageKey)).toContain('Vows'));
    const eventKeys = setItem.mock.calls.map(([key]) => key).filter(key => key !== 'v1/events');
    expect(new Set(eventKeys)).toEqual(new Set([storageKey]));
  });
});
