import { useCallback, useEffect, useRef, useState } from 'react';
import { toAppError, type AppError } from '../../services/error.service';
import { useAccountServices } from './useAccountServices';
import { useLatestRef } from './useLatestRef';

interface UploadState {
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
  error: AppError | null;
}

export interface PhotoUpload extends UploadState {
  /** Replaces a running upload. */
  upload(uri: string): void;
  retry(): void;
  /** Discards the running or failed upload. */
  cancel(): void;
}

const IDLE_STATE: UploadState = {
  isUploading: false,
  progress: 0,
  error: null,
};

/** Compresses and uploads a photo. Offline, `onImageKey` gets a local key, which the edit queue uploads later. */
export function usePhotoUpload(
  onImageKey: (imageKey: string) => void,
): PhotoUpload {
  const { images } = useAccountServices();
  const onImageKeyRef = useLatestRef(onImageKey);
  const currentUpload = useRef<{ uri: string } | null>(null);
  const [state, setState] = useState(IDLE_STATE);

  const upload = useCallback(
    async (uri: string) => {
      const thisUpload = { uri };
      currentUpload.current = thisUpload;
      function updateState(changes: Partial<UploadState>): void {
        if (currentUpload.current === thisUpload) {
          setState({ ...IDLE_STATE, ...changes });
        }
      }

      updateState({ isUploading: true });
      try {
        const imageKey = await images.addPhoto(uri, progress =>
          updateState({ isUploading: true, progress }),
        );
        if (currentUpload.current === thisUpload) {
          // A late progress event must not restart the indicator.
          currentUpload.current = null;
          onImageKeyRef.current(imageKey);
          setState(IDLE_STATE);
        }
      } catch (error) {
        updateState({ error: toAppError(error) });
      }
    },
    [images, onImageKeyRef],
  );

  const retry = useCallback(() => {
    if (currentUpload.current) {
      upload(currentUpload.current.uri);
    }
  }, [upload]);

  const cancel = useCallback(() => {
    currentUpload.current = null;
    setState(IDLE_STATE);
  }, []);

  useEffect(
    () => () => {
      currentUpload.current = null;
    },
    [],
  );

  return { ...state, upload, retry, cancel };
}
