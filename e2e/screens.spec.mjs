/** Visits every screen as each role at two phone sizes. Screenshots go to `test-results/screens`. */
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {test} from './support/fixtures.mjs';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 360, height: 640},
];
const MIN_TARGET_SIZE = 44;

/** Runs in the page. Returns the controls that are too small or extend past the screen's sides. */
function listLayoutFaults(minTargetSize) {
  const isInHorizontalScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [
    ...document.querySelectorAll('#app :is(button, input, textarea, [aria-checked], [role=tab])'),
  ]
    .filter(element => element.checkVisibility({visibilityProperty: true}))
    .filter(element => {
      const {width, height, left, right} = element.getBoundingClientRect();
      const isClipped =
        (left < 0 || right > innerWidth + 1) && !isInHorizontalScroller(element.parentElement);
      return isClipped || Math.round(Math.min(width, height)) < minTargetSize;
    })
    .map(element => element.ariaLabel ?? element.textContent);
}

async function checkScreen({page}, name) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  for (const dialog of await page.getByRole('dialog').all()) {
    await expect(dialog).toHaveCSS('opacity', '1');
  }

  // Keyboard focus of a scroll view is a browser concern that phones do not have.
  const {violations} = await new AxeBuilder({page})
    .include('#app')
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  await page.screenshot({path: `test-results/screens/${page.viewportSize().width}/${name}.png`});
  expect
    .soft(
      violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`)),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(listLayoutFaults, MIN_TARGET_SIZE), name).toEqual([]);
}

/** Presses each of `buttonNames`, then checks the screen that has opened. */
async function visitScreen(app, name, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await app.pressButton(buttonName);
  }
  await checkScreen(app, name);
}

async function openEvent(openApp, userName, eventName, tabName) {
  const app = await openApp();
  await app.useTestLogin(userName);
  await app.pressButton(eventName);
  await app.openTab(tabName);
  return app;
}

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}×${viewport.height}`, () => {
    test.use({viewport});

    test('sign-up and empty states', async ({openApp, stack}) => {
      const app = await openApp();
      const email = `new-${viewport.width}@example.com`;
      await visitScreen(app, 'new-sign-in');
      await app.fillField('Email', email);
      await app.pressButton('Email me a code');
      await app.fillField('Sign-in code', '123');
      await visitScreen(app, 'new-code', 'Sign in');
      await app.fillField('Sign-in code', await stack.inbox.takeSignInCode(email));
      await app.chooseOption('Vendor');
      await visitScreen(app, 'new-profile');
      await app.chooseOption('Planner');
      await app.fillField('Your name', 'Alexandria Featherstonehaugh-Cholmondeley');
      await visitScreen(app, 'new-events', 'Continue');
      await visitScreen(app, 'new-invite-code', 'Enter invite code');
      await visitScreen(app, 'new-event-form', 'Cancel', 'New event', 'Create event');
      await app.fillField(
        'Event name',
        'International Symposium on Very Long Names '.repeat(3).slice(0, 120),
      );
      await app.pressButton('Create event');
      for (const tabName of ['Timeline', 'Documents', 'Briefs', 'Messages', 'People']) {
        await app.openTab(tabName);
        await visitScreen(app, `new-tab-${tabName.toLowerCase()}`);
      }
    });

    test('planner: events and timeline', async ({openApp}) => {
      const app = await openEvent(openApp, 'Maya', /Wedding/, 'Timeline');
      await visitScreen(app, 'timeline');
      await visitScreen(app, 'timeline-menu', /Arch and centerpieces/);
      await visitScreen(app, 'timeline-form', 'Edit');
      await visitScreen(app, 'timeline-vendors', /^Vendors:/);
      await visitScreen(app, 'timeline-confirmations', 'Done', 'Cancel', /\d confirmed/);
      await visitScreen(app, 'timeline-history', 'Back', 'Timeline actions', 'History');
      await visitScreen(app, 'timeline-import', 'Back', 'Timeline actions', 'Import moments');
      await app.fillField(
        'Or paste a timeline',
        'AFTERNOON\n12:45 – Lunch\n1:30 – Photos\nSpeeches\n11 PM – Last dance\n12:30 AM – Lights out',
      );
      await app.pressButton('Preview');
      await expect(app.getText('Assumed PM')).toBeVisible();
      await visitScreen(app, 'timeline-import-preview');
      await visitScreen(app, 'timeline-discard', 'Back', 'Cancel');
      await visitScreen(app, 'event-menu', 'Discard', 'Event actions');
      await visitScreen(app, 'event-duplicate', 'Duplicate event');
      await visitScreen(app, 'event-time-zones', /^Time zone:/);
      await visitScreen(app, 'events', 'Close', 'Cancel', 'Back');
      await visitScreen(app, 'event-day', /Summit/);
      await visitScreen(app, 'event-day-shift', 'Running late');
      await app.pressButton('Back');
      await app.openTab('People');
      await visitScreen(app, 'event-day-people');
    });

    test('planner: documents and people', async ({openApp}) => {
      const app = await openEvent(openApp, 'Maya', /Wedding/, 'Documents');
      await visitScreen(app, 'documents');
      await visitScreen(app, 'documents-missing', /^Bloom & Vine, Certificate/);
      await visitScreen(app, 'documents-form', 'Back', 'New request');
      await app.pressButton('Cancel');
      await app.chooseOption('To review');
      await visitScreen(app, 'documents-review', /^Northlight AV, Certificate/);
      await visitScreen(app, 'documents-reject', 'Reject');
      await visitScreen(app, 'documents-to-review', 'Close', 'Back');
      await app.openTab('People');
      await visitScreen(app, 'people');
      await visitScreen(app, 'people-invite', 'Invite');
      await visitScreen(app, 'people-member', 'Cancel', /^Sugarloaf Bakery Vendor/);
      await visitScreen(app, 'people-change-email', 'Change email');
    });

    test('planner: briefs and messages', async ({openApp}) => {
      const app = await openEvent(openApp, 'Maya', /Wedding/, 'Briefs');
      await visitScreen(app, 'briefs');
      await visitScreen(app, 'briefs-preview', /^Bloom & Vine Version/);
      await visitScreen(app, 'briefs-totals', 'Back', 'Totals');
      await visitScreen(app, 'briefs-venue-answers', 'Back', 'Venue answers');
      await visitScreen(app, 'briefs-questions', 'Cancel', 'Questions');
      await visitScreen(app, 'briefs-question-form', 'Write a question');
      await app.pressButton('Cancel');
      await app.pressButton('Back');
      await app.openTab('Messages');
      await visitScreen(app, 'messages');
      await visitScreen(app, 'messages-broadcast', /^Everyone/);
      await visitScreen(app, 'messages-direct', 'Back', /^Bloom & Vine Perfect/);
    });

    test('venue: settings and rules', async ({openApp}) => {
      const app = await openApp();
      await app.useTestLogin('Tom');
      await visitScreen(app, 'settings', 'Settings');
      await visitScreen(app, 'settings-profile', 'Edit profile');
      await visitScreen(app, 'settings-delete', 'Cancel', 'Delete my account');
      await visitScreen(app, 'settings-venue-rules', 'Back', /^Venue rules/);
      await visitScreen(app, 'settings-venue-rule', /^Signed house rules/);
      await visitScreen(app, 'settings-venue-answers', 'Cancel', /^Venue answers/);
    });

    test('vendor: every tab, online and offline', async ({openApp}) => {
      const app = await openEvent(openApp, 'Chloé', /Wedding/, 'Documents');
      await visitScreen(app, 'vendor-documents');
      await visitScreen(app, 'vendor-upload', 'Upload Certificate of insurance');
      await app.pressButton('Cancel');
      await app.openTab('Briefs');
      await visitScreen(app, 'vendor-brief');
      await visitScreen(app, 'vendor-requirements', /^My requirements/);
      await app.pressButton('Cancel');
      await app.openTab('Messages');
      await visitScreen(app, 'vendor-broadcast', /^Everyone/);
      await app.pressButton('Back');
      await app.openTab('Timeline');
      await app.chooseOption('Mine');
      await visitScreen(app, 'vendor-timeline');
      await app.page.context().setOffline(true);
      await expect(app.getText(/^Offline – last synced/)).toBeVisible();
      await visitScreen(app, 'vendor-timeline-offline');
      await visitScreen(app, 'vendor-history-offline', 'History');
      await visitScreen(app, 'vendor-events-offline', 'Back', 'Back');
    });

    test('vendor: event day', async ({openApp}) => {
      await visitScreen(await openEvent(openApp, 'June', /Summit/, 'Timeline'), 'vendor-event-day');
    });
  });
}
