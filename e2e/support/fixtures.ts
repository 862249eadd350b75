import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import type { Backend } from '../../dev/backend';
import { createForwardingHeader } from '../../dev/clientAddress';
import { type MemberClient, signInMember } from '../../dev/memberClient';
import { startPreviewServer } from '../../dev/previewServer';
import { startTemporaryBackend } from '../../dev/temporaryBackend';
import { AppDriver } from './appDriver';
import { getBuildOutputPath } from './buildOutput';

interface WorkerFixtures {
  backend: Backend;
  previewUrl: string;
}

interface TestFixtures {
  /** A new account without lists. */
  owner: MemberClient;
  createMember(email?: string): Promise<MemberClient>;
  /** Opens a private browser with its own cookies and client address. */
  openBrowser(options?: BrowserContextOptions): Promise<Page>;
  app: AppDriver;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, provide) => {
      const backend = await startTemporaryBackend(
        getBuildOutputPath('oskastund'),
      );
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ backend }, provide) => {
      const preview = await startPreviewServer({
        port: 0,
        apiUrl: backend.url,
        bundle: { file: getBuildOutputPath('preview.js') },
      });
      await provide(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  extraHTTPHeaders: ({}, provide) => provide(createForwardingHeader()),

  createMember: ({ backend }, provide) =>
    provide(email => signInMember(backend, email)),

  owner: async ({ createMember }, provide) => provide(await createMember()),

  openBrowser: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext({
        extraHTTPHeaders: createForwardingHeader(),
        ...options,
      });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  app: async ({ page, previewUrl, backend }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']);
    await provide(new AppDriver(page, previewUrl, backend.inbox));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
