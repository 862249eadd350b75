import ImageResizer from '@bam.tech/react-native-image-resizer';
import FastImage from '@d11/react-native-fast-image';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoResult, Photos } from '../device.service';
import { permissions } from './permissions';
import { saveToLibrary } from './photoLibrary';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null; // The cache directory.
const KEEP_METADATA = false;

function convertPickerResponse(response: ImagePickerResponse): PhotoResult {
  switch (response.errorCode) {
    case 'camera_unavailable':
      return { status: 'unavailable' };
    case 'permission':
      return { status: 'denied' };
    case 'others':
      throw new Error(
        `Image picker failed: ${response.errorMessage ?? 'no message'}`,
      );
  }
  const uri = response.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'cancelled' };
}

async function takePhoto(): Promise<PhotoResult> {
  // The picker requests no permission. Without it, Android fails and iOS shows a black preview.
  const status = await permissions.requestCamera();
  if (status !== 'granted') {
    return { status };
  }
  return convertPickerResponse(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
}

export const photos: Photos = {
  async pickPhoto(source) {
    if (source === 'camera') {
      return takePhoto();
    }
    // The system's photo picker needs no permission on either platform.
    return convertPickerResponse(
      await launchImageLibrary({ mediaType: 'photo' }),
    );
  },

  async resizePhoto(uri, { maxSide, quality }) {
    const resized = await ImageResizer.createResizedImage(
      uri,
      maxSide,
      maxSide,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: resized.uri, byteCount: resized.size };
  },

  saveToLibrary,

  prefetchImages(uris) {
    FastImage.preload(uris.map(uri => ({ uri })));
  },
};
