import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { type Backend, startBackend } from './backend';
import { createDatabase, queryDatabase } from './database';
import { DEMO_EMAIL, seedDemoLists } from './demoData';
import {
  getDatabaseUrl,
  LOOPBACK_HOST,
  PROJECT_DIRECTORY,
  runScript,
} from './environment';
import { buildServer } from './go';
import { startInboxPage } from './inboxPage';
import { signInMember } from './memberClient';
import {
  PREVIEW_BUNDLE_PATH,
  startPhoneMetro,
  startPreviewMetro,
} from './metro';
import { findSignInCode, type ReceivedMail } from './mockSmtp';
import { startPreviewServer } from './previewServer';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/dev');
const PREFERRED_PORTS = {
  server: 8080,
  phoneMetro: 8081,
  preview: 8082,
  inbox: 8025,
  shop: 8090,
};
const METRO_POLL_INTERVAL_MS = 200;

function printMail(mail: ReceivedMail): void {
  const code = findSignInCode(mail);
  console.log(
    code
      ? `Sign-in code for ${mail.recipient}: ${code}`
      : `Mail to ${mail.recipient}:\n${mail.text}`,
  );
}

function printServerProblems(log: string): void {
  for (const line of log
    .split('\n')
    .filter(entry => /"level":"(WARN|ERROR)"/.test(entry))) {
    console.error(line);
  }
}

/** Seeds the demo account unless it exists, and returns the guest page URLs of its lists. */
async function prepareDemoAccount(backend: Backend): Promise<string[]> {
  const accounts = await queryDatabase(
    backend.databaseUrl,
    'SELECT id FROM users WHERE email = ?',
    [DEMO_EMAIL],
  );
  if (accounts.length === 0) {
    await seedDemoLists(await signInMember(backend, DEMO_EMAIL));
    backend.inbox.mails.length = 0;
  }
  const lists = await queryDatabase(
    backend.databaseUrl,
    'SELECT slug, title FROM lists JOIN users ON users.id = owner_id WHERE email = ? ORDER BY title LIMIT 4',
    [DEMO_EMAIL],
  );
  return lists.map(({ slug, title }) => `${backend.url}/l/${slug}  ${title}`);
}

/** Resolves when Metro listens and has built the bundle, so that the first page load is quick. */
async function waitForPreviewBundle(metroUrl: string): Promise<void> {
  const bundleUrl = `${metroUrl}${PREVIEW_BUNDLE_PATH}?platform=web&dev=true`;
  while (!(await fetch(bundleUrl, { method: 'HEAD' }).catch(() => null))) {
    await sleep(METRO_POLL_INTERVAL_MS);
  }
}

runScript(async () => {
  // Exiting runs the handlers that stop the child processes.
  process.on('SIGINT', () => process.exit(0));
  process.on('SIGTERM', () => process.exit(0));

  const host = process.env.DEV_HOST || LOOPBACK_HOST;
  const databaseUrl = getDatabaseUrl();
  await createDatabase(databaseUrl);

  console.log('Building the server…');
  let isSeeded = false;
  const backend = await startBackend({
    executablePath: buildServer(DATA_DIRECTORY),
    databaseUrl,
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    host,
    port: await getPort({ host, port: PREFERRED_PORTS.server }),
    shopPort: await getPort({ port: PREFERRED_PORTS.shop }),
    onMail: mail => isSeeded && printMail(mail),
    onLog: printServerProblems,
  });
  const guestPages = await prepareDemoAccount(backend);
  isSeeded = true;

  console.log('Bundling the app…');
  const phoneMetroPort = await getPort({
    host,
    port: PREFERRED_PORTS.phoneMetro,
  });
  const previewMetroPort = await getPort();
  for (const metro of [
    startPhoneMetro(host, phoneMetroPort),
    startPreviewMetro(previewMetroPort),
  ]) {
    metro.once('exit', exitCode => process.exit(exitCode ?? 0));
  }
  const metroUrl = `http://${LOOPBACK_HOST}:${previewMetroPort}`;
  const preview = await startPreviewServer({
    port: await getPort({ port: PREFERRED_PORTS.preview }),
    apiUrl: backend.url,
    bundle: { metroUrl },
  });
  const inboxPage = await startInboxPage(
    await getPort({ port: PREFERRED_PORTS.inbox }),
    backend.inbox,
  );
  await waitForPreviewBundle(metroUrl);

  console.log(`
Óskastund is running. Ctrl-C stops it.

  App preview     ${preview.url}
  In phone size   ${preview.url}/phone  (with simulated scans and shares)
  Test login      ${DEMO_EMAIL}, or any address; the code is printed here
  Inbox           ${inboxPage.url}
  Mock shop       ${backend.shop.url}
  Server          ${backend.url}
  Metro (phone)   http://${host}:${phoneMetroPort}
  Guest pages     ${guestPages.join('\n                  ')}
`);
});
