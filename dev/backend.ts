import { LOOPBACK_HOST } from './environment';
import type { HttpServer } from './httpServer';
import { startMockShop } from './mockShop';
import { type Inbox, type ReceivedMail, startMockSmtp } from './mockSmtp';
import {
  type ServerOptions,
  type ServerProcess,
  startServerProcess,
} from './serverProcess';

const LOOPBACK_CIDR = `${LOOPBACK_HOST}/32`;

export interface BackendOptions extends Omit<ServerOptions, 'variables'> {
  databaseUrl: string;
  mediaDirectory: string;
  shopPort?: number;
  onMail?(mail: ReceivedMail): void;
}

/** The real server, connected to the mock SMTP server and the mock shop. */
export interface Backend {
  url: string;
  databaseUrl: string;
  inbox: Inbox;
  shop: HttpServer;
  /** Starts one more process with the same settings, except for `variables`. The caller stops it. */
  startServer(variables?: Record<string, string>): Promise<ServerProcess>;
  stop(): Promise<void>;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const inbox = await startMockSmtp(options.onMail);
  const shop = await startMockShop(options.shopPort ?? 0);
  const sharedVariables = {
    DATABASE_URL: options.databaseUrl,
    SESSION_SECRET: 'development-only-session-secret-0123456789',
    MEDIA_DIRECTORY: options.mediaDirectory,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(inbox.smtpPort),
    SMTP_TLS: 'none',
    MAIL_FROM: 'postur@oskastund.example',
    TRUSTED_PROXY_CIDRS: LOOPBACK_CIDR,
    LINK_FETCH_ALLOWED_CIDRS: LOOPBACK_CIDR,
  };
  const server = await startServerProcess({
    ...options,
    variables: sharedVariables,
  });

  return {
    url: server.url,
    databaseUrl: options.databaseUrl,
    inbox,
    shop,
    startServer: variables =>
      startServerProcess({
        executablePath: options.executablePath,
        variables: { ...sharedVariables, PUBLIC_URL: server.url, ...variables },
      }),
    async stop() {
      await Promise.all([server.stop(), inbox.stop(), shop.stop()]);
    },
  };
}
