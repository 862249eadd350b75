import { seedDemoLists } from '../../dev/demoData';
import { test } from './fixtures';

test('with lists', async ({ app, owner, backend, controls, capture }) => {
  const [list] = await seedDemoLists(owner);
  await app.signIn(owner.email);
  await controls.waitForText(list.title);
  await app.simulate('shareText', `${backend.shop.url}/products/tent`);
  await capture('share-target');
});

test('without lists', async ({ app, owner, controls, capture, t }) => {
  await app.open('oskastund://share?text=Lopapeysa');
  await controls.waitForText(t('signIn.sendCode'));
  await capture('sign-in-waiting-share');

  await app.submitSignInForm(owner.email);
  await controls.waitForText(t('shareTarget.emptyTitle'));
  await capture('share-target-empty');
  await controls.press(t('shareTarget.createList'));
  await capture('share-target-new-list');
});
