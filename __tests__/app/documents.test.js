import {waitFor} from '@testing-library/react-native';
import {
  EVENT_NAME,
  addMember,
  createCoiRequest,
  createEvent,
  createEventWithVendor,
  createPdfFile,
  submitCoi,
} from '../support/fixtures';
import {launchApp, openEventTab} from '../support/TestPhone';

async function openUploadForm(requestFields) {
  const {planner, vendor} = await createEventWithVendor();
  await createCoiRequest(planner, requestFields);
  const phone = await openEventTab(vendor, 'Documents');
  await phone.pressButtons('Upload');
  return phone;
}

async function createSubmittedCoi(expiresOn) {
  const {planner, vendor} = await createEventWithVendor();
  const request = await createCoiRequest(planner);
  await submitCoi(vendor, request, expiresOn);
  return {planner, vendor, request};
}

test('a vendor shares the COI requirements as text', async () => {
  const phone = await openUploadForm({coiRequirements: {minAggregate: 2_000_000}});

  await phone.pressButtons('Share with my broker');

  expect(phone.device.system.shareText).toHaveBeenCalledWith(
    expect.stringContaining('General aggregate: at least $2,000,000'),
  );
});

test('an expiry on the event’s day warns before the upload', async () => {
  const phone = await openUploadForm();

  await phone.pickDateOrTime('Policy expiry date', '2040-06-12');

  await phone.expectText(/doesn’t cover the event/);
});

test('an expiry on the event’s day warns before the approval', async () => {
  const {planner} = await createSubmittedCoi('2040-06-12');
  const phone = await openEventTab(planner, 'Documents');

  await phone.pressButtons('Submitted');

  await phone.expectText(/doesn’t cover the event/);
});

test('the size limit applies to a photo after compression', async () => {
  const phone = await openUploadForm();
  const photo = {name: 'Photo.jpg', mime: 'image/jpeg', bytes: Buffer.alloc(20 * 1024 * 1024)};
  phone.device.pickers.takePhoto.mockResolvedValue(photo);
  phone.device.files.compressImage.mockResolvedValue({...photo, bytes: Buffer.alloc(300 * 1024)});

  await phone.pressButtons('Camera');

  await phone.expectText('300 KB');
});

test('a refused camera falls back to the file picker', async () => {
  const phone = await openUploadForm();
  phone.device.pickers.requestCameraAccess.mockResolvedValue(false);
  phone.device.pickers.pickDocument.mockResolvedValue(createPdfFile());

  await phone.pressButtons('Camera');

  await phone.expectText('coi.pdf');
});

test('a file from another event is submitted in one tap', async () => {
  const {planner, vendor} = await createEventWithVendor();
  await createCoiRequest(planner);
  const otherPlanner = await createEvent({name: 'Spring Fair'});
  await submitCoi(
    await otherPlanner.addMember(vendor.account),
    await createCoiRequest(otherPlanner),
  );
  const phone = await openEventTab(vendor, 'Documents');

  await phone.pressButtons('Upload', 'coi.pdf');

  await phone.expectText('Submitted');
});

test('the reviewer opens the submitted file', async () => {
  const {planner} = await createSubmittedCoi();
  const phone = await openEventTab(planner, 'Documents');
  const {openFile, downloads} = phone.device.files;

  await phone.pressButtons('Submitted', 'Open coi.pdf');

  await waitFor(() => expect(openFile).toHaveBeenCalled());
  expect(downloads.get(openFile.mock.lastCall[0].uri)).toEqual(createPdfFile().bytes);
});

test('a one-tap rejection reason reaches the vendor with "Resubmit"', async () => {
  const {planner, vendor} = await createSubmittedCoi();
  const plannerPhone = await openEventTab(planner, 'Documents');
  const vendorPhone = await openEventTab(vendor, 'Documents');

  await plannerPhone.pressButtons('Submitted', 'Reject');
  await plannerPhone.pressControl('radio', 'Additional insured missing');
  await plannerPhone.pressButtons('Reject and email the vendor');

  await vendorPhone.expectText('The additional insured is missing.');
  await vendorPhone.expectText('Resubmit');
});

test('the next submission opens after a review', async () => {
  const {planner, request} = await createSubmittedCoi();
  await submitCoi(await addMember(planner, 'Otto'), request);
  const phone = await openEventTab(planner, 'Documents');

  await phone.pressButtons('Vera Co, Liability COI: Submitted', 'Approve');

  expect(await phone.findByRole('heading', {name: 'Otto Co'})).toBeOnTheScreen();
});

test('changed requirements offer to return approvals to review', async () => {
  const {planner} = await createSubmittedCoi();
  const phone = await openEventTab(planner, 'Documents');
  await phone.pressButtons('Submitted', 'Approve', 'Liability COI actions', 'Edit request');

  await phone.fillField('Minimum aggregate ($)', '2,000,000');
  await phone.pressButtons('Save', 'Return to review');

  await phone.expectText('Submitted');
});

test('deleting a request with an upload asks first', async () => {
  const {planner} = await createSubmittedCoi();
  const phone = await openEventTab(planner, 'Documents');

  await phone.pressButtons('Liability COI actions', 'Delete request');
  await phone.expectText('Discard 1 upload?');
  await phone.pressButtons('Discard');

  await phone.expectText('No documents requested');
});

test('"Remind now" shows when it is available again', async () => {
  const {planner} = await createEventWithVendor();
  await createCoiRequest(planner);
  const phone = await openEventTab(planner, 'Documents');

  await phone.pressButtons('Vera Co, Liability COI: Missing', 'Remind now');

  await phone.expectText(/^Last reminded .* You can remind again/);
  expect(phone.getByRole('button', {name: 'Remind now'})).toBeDisabled();
});

test('a blank form reaches the vendor', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const phone = await openEventTab(planner, 'Documents');
  phone.device.pickers.pickDocument.mockResolvedValue({...createPdfFile(), name: 'rules.pdf'});
  await phone.pressButtons('New request');

  await phone.pressControl('radio', 'Venue document');
  await phone.pressButtons('Files');
  await phone.fillField('Title', 'House rules');
  await phone.pressButtons('Send request');

  await waitFor(async () =>
    expect(await vendor.get('/document-requests')).toMatchObject([{formFileName: 'rules.pdf'}]),
  );
});

test('a saved venue rule applies to a joined event in one tap', async () => {
  const venue = await addMember(await createEvent(), 'Hugo', 'venue');
  const phone = await launchApp(venue.account);
  await phone.pressButtons('Settings', 'Venue rules', 'Add document', 'Save');
  await phone.expectText('Due 14 days before the event');
  await phone.pressButtons('Back', 'Back', EVENT_NAME);
  await phone.openTab('Documents');

  await phone.pressButtons('Apply my venue rules');

  await phone.expectText('Due May 29');
});
