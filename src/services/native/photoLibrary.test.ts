import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { fileContents, resetFileSystem } from '../../testing/nativeFs.mock';
import { saveToLibrary } from './photoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../testing/nativeFs.mock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PNG_BASE64 = 'iVBORw0KGgo=';
const saveAsset = jest.mocked(CameraRoll.saveAsset);

function stubAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  resetFileSystem();
  jest.resetAllMocks();
});
afterEach(() => jest.restoreAllMocks());

test('saves the image from a PNG file', async () => {
  expect(await saveToLibrary(PNG_BASE64)).toBe('saved');
  expect(saveAsset).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.+\.png$/),
    { type: 'photo' },
  );
});

test('removes the temporary file', async () => {
  await saveToLibrary(PNG_BASE64);
  expect(fileContents.size).toBe(0);
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'maps the iOS error %s to denied',
  async code => {
    saveAsset.mockRejectedValue({ code });
    expect(await saveToLibrary(PNG_BASE64)).toBe('denied');
  },
);

test('rejects with any other error', async () => {
  saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE' });
  await expect(saveToLibrary(PNG_BASE64)).rejects.toEqual({
    code: 'E_UNABLE_TO_SAVE',
  });
});

test('requests no permission on Android 10', async () => {
  stubAndroid(29);
  expect(await saveToLibrary(PNG_BASE64)).toBe('saved');
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'saved'],
  ['blocked', 'denied'],
] as const)(
  'maps the Android 9 storage permission %s to %s',
  async (status, expected) => {
    stubAndroid(28);
    jest.mocked(request).mockResolvedValue(status);
    expect(await saveToLibrary(PNG_BASE64)).toBe(expected);
  },
);
