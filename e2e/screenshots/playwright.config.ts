import { defineConfig } from '@playwright/test';
import { baseConfig, previewBundleProject } from '../support/config';

const LANGUAGES = ['is', 'en', 'pl'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/**
 * One project per language, colour scheme and width. To capture a part:
 * `npm run capture:screenshots -- editor --project 'is-dark-*'`.
 */
export default defineConfig(baseConfig, {
  timeout: 300_000,
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    previewBundleProject,
    ...LANGUAGES.flatMap(locale =>
      COLOR_SCHEMES.flatMap(colorScheme =>
        VIEWPORTS.map(viewport => ({
          name: `${locale}-${colorScheme}-${viewport.width}`,
          dependencies: [previewBundleProject.name],
          use: { locale, colorScheme, viewport },
        })),
      ),
    ),
  ],
});
