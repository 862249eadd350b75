import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { getDatabaseUrl, SERVER_DIRECTORY, SetupError } from './environment';

/** Runs `go` in the server's directory, with its output on this terminal. */
export function runGo(args: string[]): void {
  const { error, status } = spawnSync('go', args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
    stdio: 'inherit',
  });
  if (error) {
    throw new SetupError('`go` is not on PATH: install Go 1.26 or later.');
  }
  if (status !== 0) {
    throw new SetupError(
      `\`go ${args.join(' ')}\` exited with status ${status}.`,
    );
  }
}

/** Compiles the server into `outputDirectory` and returns the executable's path. */
export function buildServer(outputDirectory: string): string {
  const executablePath = path.join(outputDirectory, 'oskastund');
  runGo(['build', '-o', executablePath, './cmd/oskastund']);
  return executablePath;
}
