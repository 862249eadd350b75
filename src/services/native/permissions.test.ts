import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('the system status %s', (systemStatus, expected) => {
  test(`is checked as ${expected}`, async () => {
    jest.mocked(check).mockResolvedValue(systemStatus);
    expect(await permissions.checkCamera()).toBe(expected);
  });

  test(`ends a request as ${expected}`, async () => {
    jest.mocked(request).mockResolvedValue(systemStatus);
    expect(await permissions.requestCamera()).toBe(expected);
  });
});

test.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
] as const)('on %s, requests %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  await permissions.requestCamera();
  expect(request).toHaveBeenLastCalledWith(expected);
});
