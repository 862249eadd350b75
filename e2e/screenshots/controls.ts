import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Operates the app's controls by their translated names. The last match is the one in an open sheet. */
export class Controls {
  private readonly page: Page;
  private readonly t: TFunction;

  constructor(page: Page, t: TFunction) {
    this.page = page;
    this.t = t;
  }

  /** Matches `label` alone, or followed by a row's details, as in "Password, Off". */
  getButton(label: string): Locator {
    return this.page
      .getByRole('button', { name: label, exact: true })
      .or(this.page.getByRole('button', { name: `${label},` }))
      .last();
  }

  /** Presses one button after another. */
  async press(...labels: string[]): Promise<void> {
    for (const label of labels) {
      await this.getButton(label).click();
    }
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name, exact: true })
      .last()
      .fill(text);
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  async closeSheet(): Promise<void> {
    await this.press(this.t('common.close'));
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async scrollToEnd(): Promise<void> {
    await this.page.mouse.move(8, 300);
    await this.page.mouse.wheel(0, 10_000);
  }
}
