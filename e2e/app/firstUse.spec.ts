import type { Page } from '@playwright/test';
import { createEmailAddress } from '../../dev/memberClient';
import { expect, test } from '../support/fixtures';
import { decodeFirstCard } from './qrCode';

test.use({ locale: 'is-IS' });

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

test('a new user, in Icelandic, gets from first launch to a printed card and a reservation', async ({
  app,
  page,
  backend,
  openBrowser,
}) => {
  const email = createEmailAddress();
  const title = 'Ferming Þórdísar';

  await test.step('signs in', async () => {
    await app.open();
    await expect(page.getByText('Senda mér kóða')).toBeVisible();
    await app.submitSignInForm(email);
    expect(backend.inbox.getLatestMail(email).subject).toContain('kóðinn þinn');
  });

  await test.step('creates a list', async () => {
    await pressButton(page, 'Búa til fyrsta listann');
    await page.getByRole('textbox', { name: 'Heiti' }).fill(title);
    await page.getByRole('radio', { name: 'Ferming' }).click();
    await pressButton(page, 'Dagsetning, Ekki valin');
    await page.locator('input[type=date]').fill('2040-03-25');
    await pressButton(page, 'Búa til lista');
    await expect(page.getByText('Hvað langar þig í?')).toBeVisible();
  });

  await test.step('adds a gift by link', async () => {
    await pressButton(page, 'Bæta við gjöf');
    await pressButton(page, 'Líma inn hlekk');
    await page
      .getByRole('textbox', { name: 'Hlekkur' })
      .fill(`${backend.shop.url}/products/tent`);
    await pressButton(page, 'Sækja upplýsingar');
    await pressButton(page, 'Vista');
  });

  await test.step('adds an idea', async () => {
    await pressButton(page, 'Bæta við gjöf');
    await pressButton(page, 'Hugmyndir');
    await page.getByRole('button', { name: 'Bæta við:' }).first().click();
    await expect(page.getByText(`Bætt á listann „${title}“`)).toBeVisible();
    await pressButton(page, 'Til baka');
  });

  const printedUrl = await test.step('prints the cards', async () => {
    await pressButton(page, 'Deila');
    const pdf = await app.downloadFile('Prenta kort');
    await pressButton(page, 'Til baka');
    return (await decodeFirstCard(pdf))!.data;
  });

  await test.step('a guest scans a card and reserves', async () => {
    const guestPage = await openBrowser();
    await guestPage.goto(printedUrl);
    await expect(guestPage.getByText('25. mars 2040')).toBeVisible();
    await guestPage
      .getByRole('listitem')
      .filter({ hasText: 'Tveggja manna tjald' })
      .getByRole('button', { name: 'Taka frá' })
      .click();
    await guestPage.getByLabel('Nafnið þitt').fill('Sigrún');
    await guestPage.getByLabel('Nafnið þitt').press('Enter');
    await expect(guestPage.getByText('Takk, Sigrún!')).toBeVisible();
  });

  await test.step('sees the progress', async () => {
    await pressButton(page, 'Til baka');
    await expect(page.getByText('1 af 2 frátekin')).toBeVisible();
  });
});
