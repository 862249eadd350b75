import { useEffect, useState } from 'react';
import {
  usePhotoUpload,
  type PhotoUpload,
} from '../../libs/hooks/usePhotoUpload';

export interface ItemPhoto extends Omit<PhotoUpload, 'upload' | 'cancel'> {
  /** The picked photo, to show in place of the stored image. Null after a failed upload. */
  previewUri: string | null;
  pickPhoto(uri: string): void;
  removePhoto(): void;
}

/** Uploads `initialUri` and each photo that is picked later. */
export function useItemPhoto(
  initialUri: string | undefined,
  onImageKey: (imageKey: string | null) => void,
): ItemPhoto {
  const { upload, cancel, ...uploadState } = usePhotoUpload(onImageKey);
  const [pickedUri, setPickedUri] = useState(initialUri ?? null);

  useEffect(() => {
    if (initialUri) {
      upload(initialUri);
    }
  }, [initialUri, upload]);

  return {
    ...uploadState,
    previewUri: uploadState.error ? null : pickedUri,
    pickPhoto(uri) {
      setPickedUri(uri);
      upload(uri);
    },
    removePhoto() {
      setPickedUri(null);
      cancel();
      onImageKey(null);
    },
  };
}
