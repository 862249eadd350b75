import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photos } from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@d11/react-native-fast-image', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./photoLibrary', () => ({}));

const PHOTO_URI = 'file:///app/cache/photo.jpg';

beforeEach(() => jest.clearAllMocks());

describe('the library', () => {
  test.each([
    [{ assets: [{ uri: PHOTO_URI }] }, { status: 'picked', uri: PHOTO_URI }],
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ assets: [] }, { status: 'cancelled' }],
    [{ errorCode: 'permission' as const }, { status: 'denied' }],
  ])('maps %j to %j', async (response, expected) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);
    expect(await photos.pickPhoto('library')).toEqual(expected);
  });

  test('rejects with the message of any other error', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Activity error',
    });
    await expect(photos.pickPhoto('library')).rejects.toThrow('Activity error');
  });

  test('requests no permission', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    await photos.pickPhoto('library');
    expect(request).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  test('returns the photo when permission is granted', async () => {
    jest.mocked(request).mockResolvedValue('granted');
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ assets: [{ uri: PHOTO_URI }] });
    expect(await photos.pickPhoto('camera')).toEqual({
      status: 'picked',
      uri: PHOTO_URI,
    });
  });

  test('does not open when permission is blocked', async () => {
    jest.mocked(request).mockResolvedValue('blocked');
    expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('is unavailable on a device without one', async () => {
    jest.mocked(request).mockResolvedValue('granted');
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ errorCode: 'camera_unavailable' });
    expect(await photos.pickPhoto('camera')).toEqual({ status: 'unavailable' });
  });
});

describe('resizePhoto', () => {
  beforeEach(() => {
    jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
      uri: 'file:///app/cache/resized.jpg',
      path: '/app/cache/resized.jpg',
      name: 'resized.jpg',
      size: 312_000,
      width: 1600,
      height: 1200,
    });
  });

  test('returns the URI and byte count of the result', async () => {
    const result = await photos.resizePhoto(PHOTO_URI, {
      maxSide: 1600,
      quality: 80,
    });
    expect(result).toEqual({
      uri: 'file:///app/cache/resized.jpg',
      byteCount: 312_000,
    });
  });

  test('requests a JPEG without metadata that is never enlarged', async () => {
    await photos.resizePhoto(PHOTO_URI, { maxSide: 1600, quality: 80 });
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      PHOTO_URI,
      1600,
      1600,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });
});
