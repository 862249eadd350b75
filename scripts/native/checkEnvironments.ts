import assert from 'node:assert/strict';
import { readText } from './project';

const ENVIRONMENT_NAMES = ['development', 'staging', 'production'];
const SETTING_NAMES = ['API_URL', 'APP_ENV', 'APP_GROUP', 'APP_LINK_HOST'];

function readEnvironment(path: string): Record<string, string> {
  const lines = readText(path).trimEnd().split(/\r?\n/);
  for (const line of lines) {
    // Xcode includes the file as an xcconfig, which has other syntax for comments and quotes.
    assert.match(
      line,
      /^[A-Z_]+=[^\s'"=]+$/,
      `${path} has the line "${line}", expected NAME=value without quotes or comments`,
    );
  }
  return Object.fromEntries(lines.map(line => line.split('=')));
}

export function checkEnvironments(): string {
  for (const name of ENVIRONMENT_NAMES) {
    const path = `environments/${name}.env`;
    const settings = readEnvironment(path);
    assert.deepEqual(
      Object.keys(settings).sort(),
      SETTING_NAMES,
      `${path} must set exactly ${SETTING_NAMES.join(', ')}`,
    );
    assert.equal(settings.APP_ENV, name, `${path} must set APP_ENV=${name}`);
    if (name !== 'development') {
      assert.match(
        settings.API_URL,
        /^https:\/\//,
        `${path} must set an https API_URL: release builds block cleartext traffic`,
      );
    }
  }
  return ENVIRONMENT_NAMES.join(', ');
}
