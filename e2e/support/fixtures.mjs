import {test as baseTest, expect} from '@playwright/test';
import {seedDemoData} from '../../dev/demo/seed.mjs';
import {startPreview} from '../../dev/preview/startPreview.mjs';
import {probePort} from '../../dev/stack/network.mjs';
import {TemporaryStack} from '../../dev/stack/temporaryStack.mjs';
import {AppPage} from './AppPage.mjs';

export const test = baseTest.extend({
  stack: [
    async ({}, provide) => {
      const stack = await new TemporaryStack().start();
      await seedDemoData(stack);
      await provide(stack);
      await stack.stop();
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    async ({stack: {apiUrl, inbox}}, provide) => {
      const preview = await startPreview({port: await probePort(), apiUrl, inbox});
      await provide(preview.resolvedUrls.local[0]);
      await preview.close();
    },
    {scope: 'worker'},
  ],

  /** Opens the app in a new browser context. An uncaught error in any of them fails the test. */
  async openApp({browser, previewUrl}, provide) {
    const contexts = [];
    const errors = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error));
      await page.goto(previewUrl);
      return new AppPage(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});
