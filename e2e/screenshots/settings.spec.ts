import { seedDemoLists } from '../../dev/demoData';
import { test } from './fixtures';
import { suspendRequests } from './network';

test('a new list', async ({ app, page, owner, controls, capture, t }) => {
  await app.signIn(owner.email);
  await controls.press(t('myLists.createFirst'));
  await capture('settings-new');
  await controls.press(t('listSettings.create'));
  await capture('settings-field-error');

  await controls.fillField(t('listSettings.listTitle'), 'Embla 6 ára');
  await controls.selectOption(t('theme.festive'));
  await capture('settings-themes');

  const failRequests = await suspendRequests(page, '**/lists');
  await controls.press(t('listSettings.create'));
  await capture('settings-saving');
  failRequests();
  await controls.waitForText(t('errors.unavailable'));
  await capture('settings-error');

  await controls.press(t('common.back'));
  await capture('settings-discard');
});

test('a saved list', async ({ app, page, owner, controls, capture, t }) => {
  const [list] = await seedDemoLists(owner);
  await app.signIn(owner.email);
  await controls.press(list.title, t('listEditor.settings'));
  await capture('settings');
  await controls.scrollToEnd();
  await capture('settings-end');

  await controls.press(t('listSettings.guestLocale'));
  await capture('settings-language');
  await controls.closeSheet();

  await controls.press(t('listSettings.password'));
  await page.getByRole('dialog').getByRole('switch').click();
  await controls.press(t('common.done'));
  await capture('settings-password');
  await controls.closeSheet();

  await controls.press(t('listSettings.bank'));
  await capture('settings-bank');
  await controls.closeSheet();

  await controls.press(t('listSettings.delete'));
  await capture('settings-delete');
});
