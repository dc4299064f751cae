import {MINUTE_MS, addMinutes, toWallClock} from '../../src/utils/time';
import {buildMoment, createEventWithVendor, createMoment, getInstant} from '../support/fixtures';
import {openEventTab} from '../support/TestPhone';

describe('shifting a 60-moment evening that crosses midnight', () => {
  async function shiftEvening() {
    const {planner, vendor} = await createEventWithVendor({endsAt: getInstant('02:00', 13)});
    const evening = Array.from({length: 60}, (_, index) =>
      buildMoment({
        title: `Cue ${index}`,
        startsAt: addMinutes(getInstant('18:00'), index * 7),
        durationMin: 7,
        taggedVendorIds: [vendor.id],
      }),
    );
    const moments = [
      ...evening,
      buildMoment({title: 'Fireworks', startsAt: getInstant('00:00', 13), isFixed: true}),
      buildMoment({title: 'Brunch', startsAt: getInstant('10:00', 13)}),
    ];
    await planner.post('/moments/batch', {moments});
    const plannerPhone = await openEventTab(planner, 'Timeline');
    const vendorPhone = await openEventTab(vendor, 'Timeline');

    await plannerPhone.pressButtons('Cue 0', 'Running late or early');
    await plannerPhone.pressControl('radio', '20');
    await plannerPhone.pressButtons('Shift 60 moments');
    await vendorPhone.expectText('18:20');

    async function listOffsetsMin() {
      const saved = (await planner.get('/moments')).moments;
      return moments.map(
        ({id, startsAt}) =>
          (Date.parse(saved.find(moment => moment.id === id).startsAt) - Date.parse(startsAt)) /
          MINUTE_MS,
      );
    }
    return {plannerPhone, vendorPhone, listOffsetsMin};
  }

  test('moves the evening but neither the fixed moment nor the next day', async () => {
    const {listOffsetsMin} = await shiftEvening();

    expect(await listOffsetsMin()).toEqual([...Array(60).fill(20), 0, 0]);
  });

  test('shows the vendor the old time struck through', async () => {
    const {vendorPhone} = await shiftEvening();

    expect(vendorPhone.getByText('18:00')).toHaveStyle({textDecorationLine: 'line-through'});
  });

  test('is restored by Undo', async () => {
    const {plannerPhone, vendorPhone, listOffsetsMin} = await shiftEvening();
    const {action} = await plannerPhone.expectToast('60 moments 20 min later');

    await action.onPress();

    await vendorPhone.expectNoText('18:20');
    expect(await listOffsetsMin()).toEqual(Array(62).fill(0));
  });
});

describe('while the event runs', () => {
  async function createRunningEvent() {
    const now = Date.now();
    const timeZone = ['Europe/London', 'Asia/Singapore'].find(
      zone => toWallClock(now, zone).time > '06:00',
    );
    const {planner, vendor} = await createEventWithVendor({
      startsAt: addMinutes(now, -60),
      endsAt: addMinutes(now, 300),
      timeZone,
    });
    await createMoment(planner, {startsAt: addMinutes(now, -10), taggedVendorIds: [vendor.id]});
    await createMoment(planner, {title: 'Toasts', startsAt: addMinutes(now, 20)});
    await createMoment(planner, {
      title: 'Strike',
      startsAt: addMinutes(now, 45),
      taggedVendorIds: [vendor.id],
    });
    return {planner, vendor};
  }

  test('a vendor sees their own next moment before the current and next', async () => {
    const {vendor} = await createRunningEvent();

    const phone = await openEventTab(vendor, 'Timeline');

    const captions = await phone.findAllByText(/ · (in \d+ min|\d+ min left)$/);
    expect(captions.map(caption => caption.props.children)).toEqual([
      'Your next · in 45 min',
      'Now · 20 min left',
      'Next · in 20 min',
    ]);
  });

  test('a late vendor’s arrival shows live on People', async () => {
    const {planner, vendor} = await createRunningEvent();
    const plannerPhone = await openEventTab(planner, 'People');
    const vendorPhone = await openEventTab(vendor, 'Timeline');
    await plannerPhone.expectText('1 late');

    await vendorPhone.pressButtons("I'm here");

    await plannerPhone.expectText('1 on site');
  });
});

describe('a vendor with two overlapping moments', () => {
  async function createOverlap() {
    const {planner, vendor} = await createEventWithVendor();
    await createMoment(planner, {taggedVendorIds: [vendor.id]});
    await createMoment(planner, {
      title: 'Portraits',
      startsAt: getInstant('18:15'),
      taggedVendorIds: [vendor.id],
    });
    return {vendor, plannerPhone: await openEventTab(planner, 'Timeline')};
  }

  test('is flagged to organizers', async () => {
    const {plannerPhone} = await createOverlap();

    await plannerPhone.expectText('Overlap: Vera Co is also in Ceremony');
  });

  test('leaves the unconfirmed list after confirming all at once', async () => {
    const {vendor, plannerPhone} = await createOverlap();
    await plannerPhone.pressButtons('0/2 confirmed');
    await plannerPhone.expectText('2 to confirm: Ceremony, Portraits');

    await (await openEventTab(vendor, 'Timeline')).pressButtons('Confirm all 2');

    await plannerPhone.expectText('Nothing to chase');
  });
});
