import { seedDemoLists } from '../../dev/demoData';
import { test } from './fixtures';
import { suspendRequests } from './network';
import { createInvite, seedExtremeList } from './sampleData';

test('without lists', async ({ app, page, owner, controls, capture, t }) => {
  const failRequests = await suspendRequests(page, '**/lists');
  await app.signIn(owner.email);
  await capture('my-lists-loading');
  failRequests();
  await controls.waitForText(t('errors.unavailable'));
  await capture('my-lists-error');

  await app.setAirplaneMode(true);
  await page.unroute('**/lists');
  await controls.press(t('common.retry'));
  await controls.waitForText(t('common.offlineHint'));
  await capture('my-lists-offline');

  await app.setAirplaneMode(false);
  await controls.waitForText(t('myLists.createFirst'));
  await capture('my-lists-empty');
});

test('with lists', async ({
  app,
  owner,
  createMember,
  controls,
  capture,
  t,
}) => {
  const [wedding, confirmation] = await seedDemoLists(owner);
  await app.signIn(owner.email);
  await controls.waitForText(wedding.title);
  await capture('my-lists');

  const inviter = await createMember();
  await inviter.http.patch('/me', { displayName: 'Jón Þór Sigurðsson' });
  await createInvite(inviter, (await inviter.createList()).id, owner);
  await owner.updateList(confirmation.id, { status: 'archived' });
  await seedExtremeList(owner);
  await app.open();
  await controls.waitForText('Jón Þór Sigurðsson');
  await capture('my-lists-invite');

  await controls.press(t('myLists.archived', { total: 1 }));
  await controls.scrollToEnd();
  await capture('my-lists-long-title-and-archive');
});
