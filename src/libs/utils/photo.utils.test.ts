import type { ResizeOptions } from '../../services/device.service';
import { compressPhoto } from './photo.utils';

function createPhotos(getByteCount: (options: ResizeOptions) => number) {
  return {
    resizePhoto: jest.fn(async (_uri: string, options: ResizeOptions) => ({
      uri: `${options.maxSide}px-q${options.quality}`,
      byteCount: getByteCount(options),
    })),
  };
}

test('accepts exactly 500,000 bytes at 1600 px', async () => {
  const photos = createPhotos(() => 500_000);
  expect(await compressPhoto(photos, 'original')).toBe('1600px-q80');
});

test('lowers the quality before the resolution', async () => {
  const photos = createPhotos(({ quality }) => quality * 10_000);
  expect(await compressPhoto(photos, 'original')).toBe('1600px-q40');
});

test('lowers the resolution of noise, always from the original', async () => {
  const photos = createPhotos(({ maxSide }) => 0.5 * maxSide ** 2);

  expect(await compressPhoto(photos, 'original')).toBe('800px-q40');

  const sourceUris = photos.resizePhoto.mock.calls.map(([uri]) => uri);
  expect(new Set(sourceUris)).toEqual(new Set(['original']));
});

test('rejects when no size fits', async () => {
  const photos = createPhotos(() => 500_001);
  await expect(compressPhoto(photos, 'original')).rejects.toThrow('500000');
});
