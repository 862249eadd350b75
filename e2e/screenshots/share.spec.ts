import { test } from './fixtures';

test('share', async ({ app, owner, language, controls, capture, t }) => {
  const list = await owner.createList({
    eventDate: '2030-07-20',
    guestLocale: language,
  });
  await app.signIn(owner.email);
  await controls.press(list.title, t('listEditor.share'));
  await capture('share');
  await controls.scrollToEnd();
  await capture('share-end');

  await controls.press(t('share.replace'));
  await capture('share-replace-link');
  await controls.closeSheet();

  await owner.updateList(list.id, { password: 'Þórsmörk' });
  await controls.press(t('common.back'), t('listEditor.share'));
  await controls.waitForText(t('share.passwordReminder'));
  await app.setAirplaneMode(true);
  await capture('share-password-offline');
});
