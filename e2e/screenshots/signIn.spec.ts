import { test } from './fixtures';
import { suspendRequests } from './network';

test('email', async ({ app, page, controls, capture, t }) => {
  await app.open();
  await controls.waitForText(t('signIn.sendCode'));
  await capture('sign-in');

  await controls.fillField(t('signIn.email'), 'anna@');
  await controls.press(t('signIn.sendCode'));
  await capture('sign-in-field-error');

  const failRequests = await suspendRequests(page, '**/auth/code');
  await controls.fillField(t('signIn.email'), 'anna@oskastund.example');
  await controls.press(t('signIn.sendCode'));
  await capture('sign-in-sending');
  failRequests();
  await controls.waitForText(t('errors.unavailable'));
  await capture('sign-in-error');

  await app.setAirplaneMode(true);
  await capture('sign-in-offline');
});

test('code', async ({ app, owner, controls, capture, t }) => {
  await app.open('oskastund://invites/waiting');
  await controls.fillField(t('signIn.email'), owner.email);
  await capture('sign-in-waiting-invite');

  await controls.press(t('signIn.sendCode'));
  await controls.fillField(t('signIn.code'), '123');
  await capture('sign-in-code');

  await controls.fillField(t('signIn.code'), '000000');
  await controls.waitForText(t('errors.invalid_code'));
  await capture('sign-in-code-wrong');
});

test('expired session', async ({ app, page, owner, controls, capture, t }) => {
  await app.signIn(owner.email);
  await controls.waitForText(t('myLists.createFirst'));
  await page.route('**/lists', route =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthorized', message: 'Simulated expiry.' },
    }),
  );
  await app.open();
  await controls.waitForText(t('signIn.expired'));
  await capture('sign-in-expired');
});
