import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../device.service';

const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/storage`;

function getPath(name: string): string {
  return `${STORAGE_DIRECTORY}/${name}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function createStorageDirectory(): Promise<void> {
  return mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

async function removeFile(name: string): Promise<void> {
  if (await exists(getPath(name))) {
    await unlink(getPath(name));
  }
}

export const files: FileStorage = {
  async listFileNames() {
    await createStorageDirectory();
    return readdir(STORAGE_DIRECTORY);
  },

  async readText(name) {
    return (await exists(getPath(name))) ? readFile(getPath(name)) : null;
  },

  async writeText(name, content) {
    await createStorageDirectory();
    await writeFile(getPath(name), content);
  },

  removeFile,

  async importFile(sourceUri, name) {
    await createStorageDirectory();
    // On iOS, copyFile rejects when the destination exists.
    await removeFile(name);
    await copyFile(sourceUri, getPath(name));
  },

  getFileUri(name) {
    return convertPathToUri(getPath(name));
  },

  async createUploadPart(uri) {
    // React Native's FormData takes this descriptor in place of a Blob and reads the file natively.
    return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  },

  async downloadFile({ url, headers, name }) {
    // react-native-share's Android FileProvider exposes only the cache directory.
    const path = `${CachesDirectoryPath}/${name}`;
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`Download of ${url} failed with status ${statusCode}`);
    }
    return convertPathToUri(path);
  },
};
