// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './checkAndroidProject';
import { checkBundle } from './checkBundle';
import { checkEnvironments } from './checkEnvironments';
import { checkIosResources } from './checkIosResources';
import { checkAutolinking, checkCodegen } from './checkLinking';
import { checkXcodeProject } from './checkXcodeProject';
import { OUTPUT_DIRECTORY, resolvePath } from './project';

/** A check throws on failure, and otherwise returns a summary. */
const CHECKS: Record<string, () => string> = {
  environments: checkEnvironments,
  'android-project': checkAndroidProject,
  'xcode-project': checkXcodeProject,
  'ios-resources': checkIosResources,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
};

function runCheck(name: string): void {
  try {
    if (!(name in CHECKS)) {
      throw new Error(
        `unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`,
      );
    }
    console.log(`ok    ${name}: ${CHECKS[name]()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

rmSync(resolvePath(OUTPUT_DIRECTORY), { recursive: true, force: true });
mkdirSync(resolvePath(OUTPUT_DIRECTORY), { recursive: true });

const requestedNames = process.argv.slice(2);
(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)).forEach(
  runCheck,
);
