import {waitFor} from '@testing-library/react-native';
import {createEventWithVendor, createMoment, getInstant} from '../support/fixtures';
import {openEventTab} from '../support/TestPhone';

async function createOutOfDateBrief() {
  const {planner, vendor} = await createEventWithVendor();
  const moment = await createMoment(planner, {taggedVendorIds: [vendor.id]});
  const [brief] = await planner.post('/briefs');
  await planner.post(`/briefs/${brief.id}/send`);
  await planner.patch(`/moments/${moment.id}`, {startsAt: getInstant('19:00')});
  return {planner, vendor};
}

test('a brief with a stale time links to the vendor’s current moments', async () => {
  const {vendor} = await createOutOfDateBrief();
  const phone = await openEventTab(vendor, 'Briefs');

  await phone.pressButtons('See my current moments');

  await phone.expectText('19:00');
  expect(phone.getByRole('radio', {name: 'Mine'})).toBeChecked();
});

test('one action updates and sends an out-of-date brief, with its changes marked', async () => {
  const {planner, vendor} = await createOutOfDateBrief();
  const vendorPhone = await openEventTab(vendor, 'Briefs');

  await (await openEventTab(planner, 'Briefs')).pressButtons('Update and send');

  await vendorPhone.expectText(/^Version 2 /);
  await vendorPhone.expectText('Changed');
});

test('an incomplete brief is sent only after confirmation', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(planner, 'Briefs');
  await phone.pressButtons('Generate 1 brief', 'Send 1 brief');
  await phone.expectText('Send 1 incomplete brief?');
  expect(await vendor.get('/briefs')).toEqual([]);

  await phone.pressButtons('Send anyway');

  await phone.expectText('Version 1 sent');
});

test('a suggested question reaches the vendors of its trade', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(planner, 'Briefs');
  await phone.pressButtons('Questions');

  await phone.pressControl('radio', 'Florist');
  await phone.pressButtons('Add Water access');

  await waitFor(async () =>
    expect((await vendor.get('/questions')).pop().label).toBe('Water access'),
  );
});

test('"No" and a time range are saved, and untouched questions stay unanswered', async () => {
  const {vendor} = await createEventWithVendor();
  const phone = await openEventTab(vendor, 'Briefs');
  await phone.pressButtons('My requirements');

  await phone.pressControl('radio', 'No');
  await phone.pickDateOrTime('From', '13:00');
  await phone.pickDateOrTime('Until', '14:30');
  await phone.pressButtons('Save');

  await waitFor(async () =>
    expect(await vendor.get('/answers')).toMatchObject([{value: 'false'}, {value: '13:00-14:30'}]),
  );
});

test('with 20 vendors, a button toggles the answers behind a total', async () => {
  const {planner, vendor} = await createEventWithVendor();
  for (let index = 1; index < 20; index++) {
    await planner.create('/members', {email: `vendor${index}@example.com`, role: 'vendor'});
  }
  const [question] = await vendor.get('/questions');
  await vendor.put(`/questions/${question.id}/answer`, {value: '2'});
  const phone = await openEventTab(planner, 'Briefs');
  await phone.pressButtons('Totals');

  await phone.pressButtons('1 of 20 answered');
  await phone.expectText(/^Not answered:/);

  await phone.pressButtons('1 of 20 answered');
  await phone.expectNoText(/^Not answered:/);
});
