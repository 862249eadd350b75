import { seedDemoLists } from '../../dev/demoData';
import { test } from './fixtures';
import { suspendRequests } from './network';

test('ideas', async ({ app, page, owner, controls, capture, t }) => {
  const [list] = await seedDemoLists(owner);
  const { data } = await owner.http.get('/ideas', {
    params: { occasion: list.occasion },
  });
  const { name } = data.ideas[1];
  await app.signIn(owner.email);

  const failRequests = await suspendRequests(page, '**/ideas?*');
  await controls.press(
    list.title,
    t('listEditor.addGift'),
    t('addItem.ideas.title'),
  );
  await page.getByRole('progressbar').waitFor();
  await capture('ideas-loading');
  failRequests();
  await controls.waitForText(t('errors.unavailable'));
  await capture('ideas-error');

  await page.unrouteAll();
  await controls.press(t('common.retry'));
  await controls.press(t('ideas.addLabel', { name }));
  await page.getByRole('status').waitFor();
  await capture('ideas-added');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('ideas');

  await controls.press(t('ideas.onListLabel', { name }));
  await capture('ideas-details');
  await controls.closeSheet();

  await controls.press(`${t('ideas.age')}: ${t('ideas.anyAge')}`);
  await capture('ideas-filter');
  await controls.closeSheet();

  await controls.fillField(t('ideas.search'), 'qqqqqq');
  await controls.waitForText(t('ideas.emptyTitle'));
  await capture('ideas-empty');
});
