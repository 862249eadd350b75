import { createId } from '../libs/utils/id.utils';
import { compressPhoto } from '../libs/utils/photo.utils';
import { uploadImage } from '../types/generated';
import type { ListItem } from '../types/list';
import { UPLOAD_TIMEOUT_MS, type ApiOptions } from './api.service';
import type { DeviceServices } from './device.service';
import { AppError, toAppError, withErrorCode } from './error.service';
import type { AccountFiles } from './sync/accountFiles';

/** Marks the key of a photo that is only on this device. The queue never sends such a key. */
const LOCAL_KEY_PREFIX = 'local:';

export type ImageVariant = 'thumbnail';
type ProgressListener = (fraction: number) => void;

export interface ImageService {
  getImageUri(imageKey: string, variant?: ImageVariant): string;
  prefetchThumbnails(items: Pick<ListItem, 'imageKey'>[]): void;
  /** Compresses and uploads a photo. Offline, it keeps the photo and resolves to a local key. */
  addPhoto(uri: string, onProgress: ProgressListener): Promise<string>;
  /** Resolves to the server's key. Rejects with `photo_failed` when the file is gone. */
  uploadLocalPhoto(localKey: string): Promise<string>;
  removeLocalPhotosExcept(imageKeys: string[]): Promise<void>;
}

export function isLocalImageKey(imageKey: string): boolean {
  return imageKey.startsWith(LOCAL_KEY_PREFIX);
}

function getPhotoId(localKey: string): string {
  return localKey.slice(LOCAL_KEY_PREFIX.length);
}

export function createImageService(
  device: DeviceServices,
  api: ApiOptions,
  files: AccountFiles,
  checkIsOffline: () => boolean,
): ImageService {
  const prefetchedKeys = new Set<string>();
  const serverKeysByLocalKey = new Map<string, string>();

  function getImageUri(imageKey: string, variant?: ImageVariant): string {
    if (isLocalImageKey(imageKey)) {
      return files.getFileUri('photo', getPhotoId(imageKey));
    }
    const query = variant ? `?variant=${variant}` : '';
    return `${device.apiUrl}/media/${encodeURIComponent(imageKey)}${query}`;
  }

  async function uploadPhoto(
    uri: string,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const file = await withErrorCode(
      'photo_failed',
      device.files.createUploadPart(uri),
    );
    const { data } = await uploadImage({
      ...api,
      body: { file },
      // The SDK's serializer turns React Native's file descriptor into a JSON string.
      bodySerializer: () => {
        const formData = new FormData();
        formData.append('file', file);
        return formData;
      },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
    return data.imageKey;
  }

  async function keepPhoto(uri: string): Promise<string> {
    const photoId = createId();
    await files.importFile('photo', photoId, uri);
    return LOCAL_KEY_PREFIX + photoId;
  }

  return {
    getImageUri,

    prefetchThumbnails(items) {
      const uris: string[] = [];
      for (const { imageKey } of items) {
        if (
          imageKey !== null &&
          !isLocalImageKey(imageKey) &&
          !prefetchedKeys.has(imageKey)
        ) {
          prefetchedKeys.add(imageKey);
          uris.push(getImageUri(imageKey, 'thumbnail'));
        }
      }
      if (uris.length > 0) {
        device.photos.prefetchImages(uris);
      }
    },

    async addPhoto(uri, onProgress) {
      const compressedUri = await withErrorCode(
        'photo_failed',
        compressPhoto(device.photos, uri),
      );
      if (checkIsOffline()) {
        return keepPhoto(compressedUri);
      }
      try {
        return await uploadPhoto(compressedUri, onProgress);
      } catch (error) {
        if (!toAppError(error).isOffline) {
          throw error;
        }
        return keepPhoto(compressedUri);
      }
    },

    async uploadLocalPhoto(localKey) {
      const knownKey = serverKeysByLocalKey.get(localKey);
      if (knownKey !== undefined) {
        return knownKey;
      }
      // React Native reports a missing upload file as a network error, which would block the queue.
      if (!(await files.listKeys('photo')).includes(getPhotoId(localKey))) {
        throw new AppError('photo_failed', `no file for imageKey ${localKey}`);
      }
      const serverKey = await uploadPhoto(getImageUri(localKey));
      serverKeysByLocalKey.set(localKey, serverKey);
      return serverKey;
    },

    async removeLocalPhotosExcept(imageKeys) {
      for (const photoId of await files.listKeys('photo')) {
        if (!imageKeys.includes(LOCAL_KEY_PREFIX + photoId)) {
          await files.removeFile('photo', photoId);
        }
      }
    },
  };
}
