import { startInboxPage } from '../../dev/inboxPage';
import { findSignInCode } from '../../dev/mockSmtp';
import { expect, test } from '../support/fixtures';

test('the development inbox shows the latest sign-in code first', async ({
  backend,
  owner,
  page,
}) => {
  const expectedCode = findSignInCode(
    backend.inbox.getLatestMail(owner.email),
  )!;
  const inboxPage = await startInboxPage(0, backend.inbox);

  await page.goto(inboxPage.url).finally(inboxPage.stop);

  await expect(page.getByRole('status').first()).toHaveText(expectedCode);
});
