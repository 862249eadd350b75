import path from 'node:path';
import type { TFunction } from 'i18next';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import i18n from '../../src/libs/i18n';
import type { Locale } from '../../src/types/generated';
import { test as base } from '../support/fixtures';
import { Controls } from './controls';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache', 'screenshots');

/** Covers the transitions, and the layout pass that draws a theme's ornaments. */
const SETTLE_DELAY_MS = 300;

interface CaptureFixtures {
  language: Locale;
  t: TFunction;
  controls: Controls;
  /** Writes the viewport to `<project>/<name>.png`. */
  capture(name: string): Promise<void>;
}

export const test = base.extend<CaptureFixtures>({
  language: ({ locale }, provide) => provide(locale as Locale),

  t: ({ language }, provide) => provide(i18n.getFixedT(language)),

  controls: ({ page, t }, provide) => provide(new Controls(page, t)),

  owner: async ({ owner, language }, provide) => {
    await owner.http.patch('/me', { locale: language });
    await provide(owner);
  },

  capture: ({ page }, provide, { project }) =>
    provide(async name => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.waitForFunction(() =>
        [...document.images].every(
          image => image.complete || image.loading === 'lazy',
        ),
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    }),
});
