import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { LOOPBACK_HOST } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 50;

export interface ServerOptions {
  executablePath: string;
  /** Every variable except LISTEN_ADDRESS. PUBLIC_URL defaults to the process's own address. */
  variables: Record<string, string>;
  host?: string;
  port?: number;
  onLog?(text: string): void;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and waits for the graceful shutdown. */
  stop(): Promise<void>;
  /** Sends SIGKILL. */
  kill(): Promise<void>;
}

async function checkHealth(url: string): Promise<boolean> {
  try {
    return (await fetch(`${url}/healthz`)).ok;
  } catch {
    return false;
  }
}

/** Runs `oskastund serve` and resolves when /healthz responds. */
export async function startServerProcess(
  options: ServerOptions,
): Promise<ServerProcess> {
  const host = options.host ?? LOOPBACK_HOST;
  const address = `${host}:${options.port ?? (await getPort({ host }))}`;
  const url = `http://${address}`;
  const child = spawn(options.executablePath, ['serve'], {
    env: { PUBLIC_URL: url, ...options.variables, LISTEN_ADDRESS: address },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() =>
    process.off('exit', killChild),
  );

  let lastLog = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      lastLog = text;
      options.onLog?.(text);
    });
  }

  async function terminateProcess(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkHealth(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await terminateProcess('SIGKILL');
      throw new Error(
        `The server at ${url} did not become healthy. Last log output: ${lastLog}`,
      );
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    pid: child.pid!,
    stop: () => terminateProcess('SIGTERM'),
    kill: () => terminateProcess('SIGKILL'),
  };
}
