/** Renders `icon.svg` to the bitmap icons of both native projects. */
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {findChromium, runScript} from '../dev/stack/environment.mjs';

const SIZES_BY_PATH = {
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png': 192,
  'ios/Muster/Images.xcassets/AppIcon.appiconset/AppIcon.png': 1024,
  'ios/Muster/Images.xcassets/LaunchIcon.imageset/LaunchIcon.png': 420,
};

await runScript(async () => {
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage();
  await page.setContent(`<body style="margin: 0">${readFileSync('scripts/icon.svg', 'utf8')}`);
  for (const [path, size] of Object.entries(SIZES_BY_PATH)) {
    await page.setViewportSize({width: size, height: size});
    await page.screenshot({path});
  }
  await browser.close();
});
