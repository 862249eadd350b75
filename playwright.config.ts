import { defineConfig } from '@playwright/test';
import { baseConfig, previewBundleProject } from './e2e/support/config';

export default defineConfig(baseConfig, {
  projects: [
    previewBundleProject,
    { name: 'contract', testDir: 'e2e/contract' },
    { name: 'guest', testDir: 'e2e/guest' },
    { name: 'faults', testDir: 'e2e/faults' },
    {
      name: 'app',
      testDir: 'e2e/app',
      dependencies: [previewBundleProject.name],
    },
  ],
});
