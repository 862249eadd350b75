import assert from 'node:assert/strict';
import { listFiles, OUTPUT_DIRECTORY, runReactNativeCli } from './project';

const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner';

type PlatformSettings = Record<'android' | 'ios', object | null | undefined>;

interface CliConfig {
  project: PlatformSettings;
  dependencies: Record<string, { platforms: PlatformSettings }>;
}

export function checkAutolinking(): string {
  const { project, dependencies }: CliConfig = JSON.parse(
    runReactNativeCli(['config']),
  );
  assert.ok(project.android, 'the CLI finds no Android project');
  assert.ok(project.ios, 'the CLI finds no iOS project');
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.android, `${name} is not linked on Android`);
    if (name === ANDROID_ONLY_PACKAGE) {
      assert.ok(!platforms.ios, `${name} must not be linked on iOS`);
    } else {
      assert.ok(platforms.ios, `${name} is not linked on iOS`);
    }
  }
  return `${Object.keys(dependencies).length} libraries`;
}

export function checkCodegen(): string {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen`;
  const log = runReactNativeCli([
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  ]);
  const paths = listFiles(outputDirectory);
  for (const extension of ['.java', '.mm']) {
    assert.ok(
      paths.some(path => path.endsWith(extension)),
      `codegen wrote no ${extension} file:\n${log}`,
    );
  }
  return `${paths.length} files`;
}
