import assert from 'node:assert/strict';
import { join } from 'node:path';
import { parseOpenStep } from 'plist';
import { findCaptures, readXml } from './formats';
import { assertFileExists, listFiles, readText } from './project';

const PROJECT_DIRECTORY = 'ios/Oskastund.xcodeproj';
const PROJECT_PATH = `${PROJECT_DIRECTORY}/project.pbxproj`;
const SCHEME_NAMES = ['Oskastund-staging', 'Oskastund-prod'];

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  buildSettings?: Record<string, string | undefined>;
}

type ProjectObjects = Record<string, ProjectObject>;

/** Returns the source paths under the group or file `id`. Build products and Pods are not in the repository. */
function listSourcePaths(
  objects: ProjectObjects,
  id: string,
  parentPath: string,
): string[] {
  const { path = '', sourceTree, children } = objects[id];
  if (
    path === 'Pods' ||
    (sourceTree !== '<group>' && sourceTree !== 'SOURCE_ROOT')
  ) {
    return [];
  }
  const fullPath = join(
    sourceTree === 'SOURCE_ROOT' ? 'ios' : parentPath,
    path,
  );
  return children
    ? children.flatMap(childId => listSourcePaths(objects, childId, fullPath))
    : [fullPath];
}

function checkSourcePaths(sourcePaths: string[]): void {
  sourcePaths.forEach(path => assertFileExists(path, PROJECT_PATH));
  for (const path of ['ios/Oskastund', 'ios/ShareExtension'].flatMap(
    listFiles,
  )) {
    if (/\.(swift|strings)$/.test(path)) {
      assert.ok(sourcePaths.includes(path), `${PROJECT_PATH} lacks ${path}`);
    }
  }
  for (const path of sourcePaths.filter(source =>
    source.endsWith('.xcconfig'),
  )) {
    for (const include of findCaptures(readText(path), /^#include "(.+)"/gm)) {
      assertFileExists(join(path, '..', include), path);
    }
  }
}

function checkBuildSettings(objects: ProjectObjects): void {
  for (const { buildSettings } of Object.values(objects)) {
    for (const path of [
      buildSettings?.INFOPLIST_FILE,
      buildSettings?.CODE_SIGN_ENTITLEMENTS,
    ]) {
      if (path) {
        assertFileExists(join('ios', path), PROJECT_PATH);
      }
    }
  }
  const { version } = JSON.parse(readText('package.json'));
  const [marketingVersion] = findCaptures(
    readText('ios/Config/Base.xcconfig'),
    /^MARKETING_VERSION = (\S+)/gm,
  );
  assert.equal(
    marketingVersion,
    version,
    `MARKETING_VERSION is ${marketingVersion}, expected package.json's ${version}`,
  );
}

function checkScheme(objects: ProjectObjects, name: string): void {
  const path = `${PROJECT_DIRECTORY}/xcshareddata/xcschemes/${name}.xcscheme`;
  const scheme = readXml(path);
  for (const id of findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g)) {
    assert.ok(
      objects[id]?.isa === 'PBXNativeTarget',
      `${path} refers to the unknown target ${id}`,
    );
  }
  const configurationNames = Object.values(objects)
    .filter(object => object.isa === 'XCBuildConfiguration')
    .map(object => object.name);
  for (const configuration of findCaptures(
    scheme,
    /buildConfiguration = "(\w+)"/g,
  )) {
    assert.ok(
      configurationNames.includes(configuration),
      `${path} refers to the unknown configuration ${configuration}`,
    );
  }
}

export function checkXcodeProject(): string {
  const text = readText(PROJECT_PATH);
  const { objects, rootObject } = parseOpenStep(text) as unknown as {
    objects: ProjectObjects;
    rootObject: string;
  };
  for (const id of findCaptures(text, /\b([0-9A-F]{24})\b/g)) {
    assert.ok(
      objects[id],
      `${PROJECT_PATH} refers to the unknown object ${id}`,
    );
  }
  const sourcePaths = listSourcePaths(
    objects,
    objects[rootObject].mainGroup ?? '',
    'ios',
  );
  checkSourcePaths(sourcePaths);
  checkBuildSettings(objects);
  SCHEME_NAMES.forEach(name => checkScheme(objects, name));
  for (const path of findCaptures(
    readText('ios/Podfile'),
    /'(environments\/[^']+)'/g,
  )) {
    assertFileExists(path, 'ios/Podfile');
  }
  return `${sourcePaths.length} file references, ${SCHEME_NAMES.length} schemes`;
}
