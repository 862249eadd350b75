import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { findCaptures, readXml } from './formats';
import { assertFileExists, listFiles, readText } from './project';

const SOURCE_DIRECTORY = 'android/app/src';
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const GRADLE_PATH = 'android/app/build.gradle';
const APPCOMPAT_RESOURCE = /\/abc_/;

/** Returns the resources that the file at `path` defines, such as `color/app_accent`. */
function listResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${basename(path).split('.')[0]}`];
  }
  const entries = readXml(path).matchAll(
    /<(color|string|style) name="([^"]+)"/g,
  );
  return [...entries].map(([, entryType, name]) => `${entryType}/${name}`);
}

function checkResourceReferences(xmlPaths: string[]): void {
  // Flavors only override resources, so the main source set must define all of them.
  const resources = listFiles(`${SOURCE_DIRECTORY}/main/res`).flatMap(
    listResources,
  );
  for (const path of xmlPaths) {
    for (const reference of findCaptures(
      readXml(path),
      /[">]@(\w+\/[\w.]+)/g,
    )) {
      assert.ok(
        resources.includes(reference) || APPCOMPAT_RESOURCE.test(reference),
        `${path} refers to the undefined resource @${reference}`,
      );
    }
  }
}

function checkFileReferences(): void {
  const gradle = readText(GRADLE_PATH);
  for (const path of findCaptures(gradle, /"(environments\/[^"]+)"/g)) {
    assertFileExists(path, GRADLE_PATH);
  }
  const [namespace] = findCaptures(gradle, /namespace "(.+)"/g);
  const packageDirectory = `${SOURCE_DIRECTORY}/main/java/${namespace.replaceAll('.', '/')}`;
  for (const className of findCaptures(
    readXml(MANIFEST_PATH),
    /android:name="\.(\w+)"/g,
  )) {
    assertFileExists(`${packageDirectory}/${className}.kt`, MANIFEST_PATH);
  }
}

export function checkAndroidProject(): string {
  const xmlPaths = listFiles(SOURCE_DIRECTORY).filter(path =>
    path.endsWith('.xml'),
  );
  checkResourceReferences(xmlPaths);
  checkFileReferences();
  return `${xmlPaths.length} XML files`;
}
