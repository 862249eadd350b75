import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/oskastund_dev';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const environmentFile = path.join(PROJECT_DIRECTORY, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

/** A missing prerequisite. Its message is one sentence that says what to set or install. */
export class SetupError extends Error {}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || new URL(databaseUrl).pathname.length < 2) {
    throw new SetupError(
      'DATABASE_URL is malformed: set it to mysql://user:password@host:port/database.',
    );
  }
  return databaseUrl;
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Runs a script's entry function, and prints a SetupError without its stack. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
