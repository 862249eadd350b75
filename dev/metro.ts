import { type ChildProcess, execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { LOOPBACK_HOST, PROJECT_DIRECTORY } from './environment';

const METRO_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/metro/src/cli.js');
const REACT_NATIVE_CLI = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
const PREVIEW_CONFIG = path.join(__dirname, 'preview/metro.config.js');

export const PREVIEW_BUNDLE_PATH = '/dev/preview/index.bundle';

function spawnBundler(args: string[]): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return child;
}

/** Starts the Metro server that a debug build on a phone loads its bundle from. */
export function startPhoneMetro(host: string, port: number): ChildProcess {
  return spawnBundler([
    REACT_NATIVE_CLI,
    'start',
    '--no-interactive',
    '--host',
    host,
    '--port',
    String(port),
  ]);
}

export function startPreviewMetro(port: number): ChildProcess {
  return spawnBundler([
    METRO_CLI,
    'serve',
    '--config',
    PREVIEW_CONFIG,
    '--host',
    LOOPBACK_HOST,
    '--port',
    String(port),
  ]);
}

/** Writes the preview's release bundle to `outputFile`, which must end in `.js`. */
export async function buildPreviewBundle(outputFile: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      METRO_CLI,
      'build',
      'dev/preview/index.tsx',
      '--config',
      PREVIEW_CONFIG,
      '--platform',
      'web',
      '--minify',
      'false',
      '--out',
      outputFile,
    ],
    { cwd: PROJECT_DIRECTORY },
  );
}
