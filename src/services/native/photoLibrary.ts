import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import { convertPathToUri } from './files';

const FIRST_SCOPED_STORAGE_API_LEVEL = 29;
const IOS_PERMISSION_ERROR_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

/** Android 10 and later need no permission, and on iOS CameraRoll requests add-only access itself. */
async function requestStorageAccess(): Promise<boolean> {
  if (
    Platform.OS !== 'android' ||
    Platform.Version >= FIRST_SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const status = await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
  return status === 'granted';
}

function isPermissionError(error: unknown): boolean {
  const { code } = error as { code?: string };
  return IOS_PERMISSION_ERROR_CODES.includes(code ?? '');
}

export async function saveToLibrary(
  pngBase64: string,
): Promise<'saved' | 'denied'> {
  if (!(await requestStorageAccess())) {
    return 'denied';
  }
  const path = `${CachesDirectoryPath}/oskastund-${Date.now()}.png`;
  await writeFile(path, pngBase64, 'base64');
  try {
    await CameraRoll.saveAsset(convertPathToUri(path), { type: 'photo' });
    return 'saved';
  } catch (error) {
    if (isPermissionError(error)) {
      return 'denied';
    }
    throw error;
  } finally {
    await unlink(path);
  }
}
