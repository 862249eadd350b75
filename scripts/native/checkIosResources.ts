import assert from 'node:assert/strict';
import { join, relative } from 'node:path';
import { readPlist, readStrings, readXml } from './formats';
import { assertFileExists, listFiles, readText } from './project';

const RESOURCE_DIRECTORIES = [
  'ios/Config',
  'ios/Oskastund',
  'ios/Shared',
  'ios/ShareExtension',
];
const INFO_PLIST_PATH = 'ios/Oskastund/Info.plist';
const LOCALES = ['en', 'is', 'pl'];

interface InfoPlist {
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
  NSAppTransportSecurity?: unknown;
}

function checkAssetSet(contentsPath: string): void {
  const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
    readText(contentsPath),
  );
  for (const { filename } of images) {
    assertFileExists(join(contentsPath, '..', filename), contentsPath);
  }
}

function checkTranslations(
  directory: string,
  fileName: string,
  expectedKeys: string[],
): void {
  for (const locale of LOCALES) {
    const path = `${directory}/${locale}.lproj/${fileName}`;
    assert.deepEqual(
      Object.keys(readStrings(path)).sort(),
      [...expectedKeys].sort(),
      `${path} must have the keys ${expectedKeys.join(', ')}`,
    );
  }
}

function checkInfoPlist(): void {
  const info = readPlist<InfoPlist>(INFO_PLIST_PATH);
  assert.ok(
    !info.NSAppTransportSecurity,
    `${INFO_PLIST_PATH} must not relax App Transport Security`,
  );
  readXml(`ios/Oskastund/${info.UILaunchStoryboardName}.storyboard`);

  // The Ionicons pod copies its own font.
  const fonts = listFiles('assets/fonts').filter(path => path.endsWith('.ttf'));
  const expectedFonts = [
    'Ionicons.ttf',
    ...fonts.map(path => relative('assets', path)),
  ].sort();
  assert.deepEqual(
    [...info.UIAppFonts].sort(),
    expectedFonts,
    `UIAppFonts in ${INFO_PLIST_PATH} must list ${expectedFonts.join(', ')}`,
  );

  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  checkTranslations('ios/Oskastund', 'InfoPlist.strings', usageKeys);
}

export function checkIosResources(): string {
  const paths = RESOURCE_DIRECTORIES.flatMap(listFiles);
  const plistPaths = paths.filter(path =>
    /\.(plist|entitlements|xcprivacy)$/.test(path),
  );
  plistPaths.forEach(readPlist);
  paths.filter(path => path.endsWith('Contents.json')).forEach(checkAssetSet);
  checkInfoPlist();

  const extensionKeys = Object.keys(
    readStrings('ios/ShareExtension/en.lproj/Localizable.strings'),
  );
  checkTranslations('ios/ShareExtension', 'Localizable.strings', extensionKeys);
  return `${plistPaths.length} property lists, ${LOCALES.length} locales`;
}
