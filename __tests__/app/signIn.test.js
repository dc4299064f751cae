import {createEmailAddress} from '../support/fixtures';
import {TestPhone} from '../support/TestPhone';

async function enterEmail() {
  const phone = (await TestPhone.create()).launchApp();
  await phone.fillField('Email', createEmailAddress());
  return phone;
}

test('an incorrect code shows an inline error', async () => {
  const phone = await enterEmail();
  await phone.pressButtons('Email me a code');

  await phone.fillField('Sign-in code', 'ABCDEF');

  await phone.expectText('That code is wrong or has expired.');
});

test('the fifth incorrect code shows "Try again later"', async () => {
  const phone = await enterEmail();
  await phone.pressButtons('Email me a code');
  for (const code of ['AAAAA1', 'AAAAA2', 'AAAAA3', 'AAAAA4']) {
    await phone.fillField('Sign-in code', code);
    await phone.expectText('That code is wrong or has expired.');
  }

  await phone.fillField('Sign-in code', 'AAAAA5');

  await phone.expectText('Try again later');
});

test('an unreachable server offers a retry', async () => {
  const phone = await enterEmail();
  phone.proxy.setReachable(false);
  await phone.pressButtons('Email me a code');
  await phone.expectText(/Can’t reach Muster/);

  phone.proxy.setReachable(true);
  await phone.pressButtons('Retry');

  await phone.expectText('Check your email');
});
