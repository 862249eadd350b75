import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { buildPreviewBundle } from '../../dev/metro';
import { getBuildOutputPath } from './buildOutput';

test('bundles the app for the browser preview', async () => {
  const bundleFile = getBuildOutputPath('preview.js');
  await buildPreviewBundle(bundleFile);
  expect(existsSync(bundleFile)).toBe(true);
});
