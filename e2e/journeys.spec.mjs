import {expect} from '@playwright/test';
import {createSamplePdf} from '../dev/demo/samplePdf.mjs';
import {test} from './support/fixtures.mjs';

const EXPIRY_DATE = '2099-01-01';
const MAX_TAP_COUNT = 12;
/** Choosing the file and the date happens in system pickers, outside the page. */
const SYSTEM_PICKER_TAP_COUNT = 2;

async function createPdfFile() {
  return {name: 'COI.pdf', mimeType: 'application/pdf', buffer: await createSamplePdf('COI')};
}

async function signUp(app, inbox, {email, name, choices}) {
  await app.fillField('Email', email);
  await app.pressButton('Email me a code');
  await app.fillField('Sign-in code', await inbox.takeSignInCode(email));
  for (const choice of choices) {
    await app.chooseOption(choice);
  }
  await app.fillField('Your name', name);
  await app.pressButton('Continue');
}

/** Resolves with a new planner's app, open at the Documents grid of an event with one COI request. */
async function inviteVendorToNewEvent({openApp, stack}, vendorEmail) {
  const planner = await openApp();
  await signUp(planner, stack.inbox, {
    email: `planner-${vendorEmail}`,
    name: 'Paula',
    choices: ['Planner'],
  });
  await planner.pressButton('New event');
  await planner.fillField('Event name', 'Autumn Ball');
  await planner.pressButton('Create event');

  await planner.openTab('People');
  await planner.pressButton('Invite');
  await planner.fillField('Email addresses', vendorEmail);
  await planner.fillField('Company (optional)', 'Petals');
  await planner.pressButton('Send invitation');

  await planner.openTab('Documents');
  await planner.pressButton('New request');
  await planner.pressButton('Send request');
  await expect(planner.getText('0/1 documents')).toBeVisible();
  return planner;
}

async function joinAndSubmitCoi(vendor, inbox, email) {
  await signUp(vendor, inbox, {email, name: 'Vera', choices: ['Vendor', 'Florist']});
  await vendor.pressButton('Accept Autumn Ball');
  await vendor.pressButton('Upload Certificate of insurance');
  await vendor.pickFile('Files', await createPdfFile());
  await vendor.pickDateOrTime('Policy expiry date', EXPIRY_DATE);
  await vendor.pressButton('Submit');
  await expect(vendor.getText('Submitted')).toBeVisible();
}

test('a planner and a vendor collect a COI and share a live timeline', async ({openApp, stack}) => {
  const planner = await inviteVendorToNewEvent({openApp, stack}, 'vera@example.com');
  const vendor = await openApp();
  await joinAndSubmitCoi(vendor, stack.inbox, 'vera@example.com');

  await planner.pressButton(/^Petals, .*: Submitted/);
  await planner.pressButton('Approve');
  await expect(planner.getText('1/1 documents')).toBeVisible();

  await vendor.openTab('Timeline');
  await planner.openTab('Timeline');
  await planner.pressButton('Add moment');
  await planner.fillField('Title', 'Flowers arrive');
  await planner.pressButton('Vendors: None');
  await planner.getControl('checkbox', 'Petals').click();
  await planner.pressButton('Done');
  await planner.pressButton('Save');
  await vendor.pressButton('Confirm Flowers arrive');
  await expect(planner.getText('1/1 confirmed')).toBeVisible();

  await planner.pressButton(/^Flowers arrive/);
  await planner.pressButton('Edit');
  await planner.pickDateOrTime('Starts', '16:30');
  await planner.pressButton('Save');
  await expect(vendor.getText('4:30 PM')).toBeVisible();
  await expect(planner.getText('0/1 confirmed')).toBeVisible();
});

test('an invited vendor submits a COI within 12 taps of the first launch', async ({
  openApp,
  stack,
}) => {
  await inviteVendorToNewEvent({openApp, stack}, 'ida@example.com');
  const vendor = await openApp();
  let tapCount = SYSTEM_PICKER_TAP_COUNT;
  await vendor.page.exposeFunction('countTap', () => tapCount++);
  await vendor.page.evaluate(() =>
    addEventListener('pointerdown', () => window.countTap(), {capture: true}),
  );

  await joinAndSubmitCoi(vendor, stack.inbox, 'ida@example.com');

  expect(tapCount).toBeGreaterThan(SYSTEM_PICKER_TAP_COUNT);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a vendor without the app uploads a COI through the link in a reminder', async ({
  openApp,
  stack,
  browser,
}) => {
  const planner = await inviteVendorToNewEvent({openApp, stack}, 'otto@example.com');
  await planner.pressButton('Remind everyone missing');
  await planner.pressButton('Remind now');
  const {text} = await stack.inbox.takeEmail('otto@example.com', /^Reminder/);
  const page = await browser.newPage({javaScriptEnabled: false});

  await page.goto(text.match(/^http\S+$/m)[0]);
  await page.getByLabel('PDF, JPEG or PNG').setInputFiles(await createPdfFile());
  await page.getByLabel('Policy expiry date').fill(EXPIRY_DATE);
  await page.getByRole('button', {name: 'Upload', exact: true}).click();

  await expect(page.getByRole('status')).toHaveText(/^Uploaded/);
  await expect(planner.getControl('button', /^Petals, .*: Submitted/)).toBeVisible();
});

test('a venue manager’s new event starts with the venue’s rules', async ({openApp}) => {
  const venue = await openApp();
  await venue.useTestLogin('Tom');

  await venue.pressButton('New event');
  await venue.fillField('Event name', 'Barrel Tasting');
  await venue.pressButton('Create event');
  await venue.openTab('Documents');

  await expect(venue.getText('Signed house rules')).toBeVisible();
});
