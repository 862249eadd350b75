import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Every path in scripts/native is relative to the repository root.
export const OUTPUT_DIRECTORY = '.cache/native';

export function resolvePath(path: string): string {
  return resolve(__dirname, '../..', path);
}

export function readText(path: string): string {
  return readFileSync(resolvePath(path), 'utf8');
}

export function listFiles(directory: string): string[] {
  return readdirSync(resolvePath(directory), { withFileTypes: true }).flatMap(
    entry => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFiles(path) : [path];
    },
  );
}

export function assertFileExists(path: string, referrer: string): void {
  assert.ok(
    existsSync(resolvePath(path)),
    `${referrer} refers to ${path}, which does not exist`,
  );
}

/** Returns the command's standard output; the thrown error includes its standard error. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: resolvePath('.'),
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    ...args,
  ]);
}
