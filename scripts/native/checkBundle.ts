import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { relative } from 'node:path';
import {
  OUTPUT_DIRECTORY,
  readText,
  resolvePath,
  runCommand,
  runReactNativeCli,
} from './project';

type Platform = 'android' | 'ios';

const DEVELOPMENT_SOURCE =
  /^(dev|e2e|src\/testing)\/|node_modules\/(react-native-web|react-dom)\//;
const ANDROID_ONLY_SOURCE =
  /node_modules\/react-native-vision-camera-barcode-scanner\//;
const HERMESC_PATHS: Partial<Record<typeof process.platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function checkSources(platform: Platform, sourceMapPath: string): number {
  const sourceMap: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const sources = sourceMap.sources.map(source =>
    relative(resolvePath('.'), resolvePath(source)).replaceAll('\\', '/'),
  );
  // Fails if the paths change format, in which case the patterns would match nothing.
  assert.ok(
    sources.includes('src/App.tsx'),
    `${sourceMapPath} does not list src/App.tsx`,
  );

  const forbiddenSources = sources.filter(
    source =>
      DEVELOPMENT_SOURCE.test(source) ||
      (platform === 'ios' && ANDROID_ONLY_SOURCE.test(source)),
  );
  assert.ok(
    forbiddenSources.length === 0,
    `the bundle contains ${forbiddenSources.join(', ')}`,
  );
  return sources.length;
}

function formatFileSize(path: string): string {
  return `${(statSync(resolvePath(path)).size / 1e6).toFixed(2)} MB`;
}

/** Builds and compiles the release bundle with the options of the Gradle and Xcode builds. */
export function checkBundle(platform: Platform): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  const moduleCount = checkSources(platform, sourceMapPath);

  const hermesc = resolvePath(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return `${moduleCount} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`;
}
