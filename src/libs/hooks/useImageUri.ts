import type { ImageVariant } from '../../services/images.service';
import { useAccountServices } from './useAccountServices';

/** Returns the URI for `CachedImage`: the server's, or a file's while the photo awaits its upload. */
export function useImageUri(
  imageKey: string | null,
  variant?: ImageVariant,
): string | null {
  const { images } = useAccountServices();
  return imageKey === null ? null : images.getImageUri(imageKey, variant);
}
