import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { findSignInCode, type Inbox } from '../../dev/mockSmtp';
import type { SimulatedDevice } from '../../dev/preview/standIns/simulatedDevice';

/** Drives the app in its browser preview. */
export class AppDriver {
  readonly page: Page;
  readonly previewUrl: string;
  private readonly inbox: Inbox;

  constructor(page: Page, previewUrl: string, inbox: Inbox) {
    this.page = page;
    this.previewUrl = previewUrl;
    this.inbox = inbox;
  }

  /** Cold-starts the app, optionally through an incoming link. */
  async open(launchLink?: string): Promise<void> {
    const query = launchLink ? `?link=${encodeURIComponent(launchLink)}` : '';
    await this.page.goto(`${this.previewUrl}/${query}`);
  }

  async signIn(email: string): Promise<void> {
    await this.open();
    await this.submitSignInForm(email);
  }

  async submitSignInForm(email: string): Promise<void> {
    const field = this.page.getByRole('textbox');
    await field.fill(email);
    const codeResponse = this.page.waitForResponse('**/auth/code');
    await field.press('Enter');
    await codeResponse;
    await expect(field).toHaveValue('');
    const verifyResponse = this.page.waitForResponse('**/auth/verify');
    await field.fill(findSignInCode(this.inbox.getLatestMail(email))!);
    await verifyResponse;
    await expect(field).toBeHidden();
  }

  async openList(title: string): Promise<void> {
    await this.page.getByRole('button', { name: title }).click();
  }

  /** Taps the Item Form's plus button `tapCount` times. */
  async increaseQuantity(tapCount: number): Promise<void> {
    for (let tap = 0; tap < tapCount; tap++) {
      await this.page.getByRole('button', { name: 'Increase' }).click();
    }
  }

  /** Taps a button that saves or shares a file, and returns the file's content. */
  async downloadFile(buttonName: string): Promise<Buffer> {
    const download = this.page.waitForEvent('download');
    await this.page.getByRole('button', { name: buttonName }).click();
    return readFile(await (await download).path());
  }

  /** Cuts the network, except for the app's own code and assets, which a phone has on disk. */
  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    await this.page.context().setOffline(isEnabled);
    if (isEnabled) {
      await this.page.route(
        url =>
          url.origin === this.previewUrl && !url.pathname.startsWith('/api/'),
        async route => route.fulfill({ response: await route.fetch() }),
      );
    } else {
      await this.page.unrouteAll({ behavior: 'wait' });
    }
  }

  async simulate<Action extends keyof SimulatedDevice>(
    action: Action,
    argument: Parameters<SimulatedDevice[Action]>[0],
  ): Promise<void> {
    await this.page.evaluate(
      `simulatedDevice.${action}(${JSON.stringify(argument)})`,
    );
  }
}
