import type { Photos } from '../../services/device.service';

export const MAX_PHOTO_BYTES = 500_000;
export const MAX_PHOTO_SIDE = 1600;

/** Quality drops first; only a photo that is mostly noise also loses resolution. */
const RESIZE_STEPS = [
  { maxSide: MAX_PHOTO_SIDE, quality: 80 },
  { maxSide: MAX_PHOTO_SIDE, quality: 60 },
  { maxSide: MAX_PHOTO_SIDE, quality: 40 },
  { maxSide: 1200, quality: 40 },
  { maxSide: 800, quality: 40 },
  { maxSide: 400, quality: 40 },
];

/** Resolves to the URI of a temporary JPEG of at most `MAX_PHOTO_BYTES`. */
export async function compressPhoto(
  photos: Pick<Photos, 'resizePhoto'>,
  uri: string,
): Promise<string> {
  for (const options of RESIZE_STEPS) {
    const photo = await photos.resizePhoto(uri, options);
    if (photo.byteCount <= MAX_PHOTO_BYTES) {
      return photo.uri;
    }
  }
  throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at every size`);
}
