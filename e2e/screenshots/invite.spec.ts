import { test } from './fixtures';
import { suspendRequests } from './network';
import { createInvite } from './sampleData';

const REJECTION_CODES = [
  'invite_expired',
  'invite_revoked',
  'invite_already_accepted',
  'invite_wrong_account',
  'invite_not_found',
  'member_limit',
] as const;

test('pending', async ({
  app,
  page,
  owner,
  createMember,
  controls,
  capture,
  t,
}) => {
  const inviter = await createMember();
  await inviter.http.patch('/me', { displayName: 'Jón Þór Sigurðsson' });
  const list = await inviter.createList({ eventDate: '2030-07-20' });
  const invite = await createInvite(inviter, list.id, owner);
  await app.signIn(owner.email);

  const failRequests = await suspendRequests(page, '**/me/invites');
  await app.simulate('openLink', invite.appLink);
  await capture('invite-loading');
  failRequests();
  await controls.waitForText(t('errors.unavailable'));
  await capture('invite-error');

  await page.unrouteAll();
  await controls.press(t('common.retry'));
  await controls.waitForText(t('acceptInvite.accept'));
  await capture('invite');
  await controls.press(t('acceptInvite.accept'));
  await controls.waitForText(t('acceptInvite.accepted'));
  await capture('invite-accepted');
});

test('rejected', async ({ app, page, owner, controls, capture, t }) => {
  await app.signIn(owner.email);
  for (const code of REJECTION_CODES) {
    await page.route(`**/invites/${code}/accept`, route =>
      route.fulfill({ status: 409, json: { code, message: code } }),
    );
    await app.simulate('openLink', `oskastund://invites/${code}`);
    await controls.waitForText(t(`acceptInvite.rejections.${code}.title`));
    await capture(`invite-rejected-${code}`);
    await controls.press(t('acceptInvite.goToLists'));
  }
});
