import type { FileStorage, KeyValueStorage } from '../services/device.service';
import { encodeDocument } from '../services/sync/fileFormats';
import type { Session } from '../types/generated';

/** What survives a restart of the app. */
export interface FakeDisk {
  files: Map<string, string>;
  values: Map<string, string>;
  /** While true, a write to a file leaves it truncated and rejects. */
  isFull: boolean;
}

export function createFakeDisk(session?: Session): FakeDisk {
  const values = new Map(session && [['session', encodeDocument(session)]]);
  return { files: new Map(), values, isFull: false };
}

export function createFakeStorage(disk: FakeDisk): KeyValueStorage {
  return {
    getItem: async key => disk.values.get(key) ?? null,
    async setItem(key, value) {
      disk.values.set(key, value);
    },
    async removeItem(key) {
      disk.values.delete(key);
    },
  };
}

export function createFakeFiles(disk: FakeDisk): FileStorage {
  async function writeText(name: string, content: string): Promise<void> {
    if (disk.isFull) {
      disk.files.set(name, content.slice(0, content.length / 2));
      throw new Error(`ENOSPC: cannot write ${name}`);
    }
    disk.files.set(name, content);
  }

  return {
    writeText,
    listFileNames: async () => [...disk.files.keys()],
    readText: async name => disk.files.get(name) ?? null,
    async removeFile(name) {
      disk.files.delete(name);
    },
    importFile: (sourceUri, name) => writeText(name, sourceUri),
    getFileUri: name => `file:///documents/${name}`,
    // React Native's file descriptor, which is no real Blob.
    createUploadPart: async uri =>
      ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
    downloadFile: async ({ name }) => `file:///temporary/${name}`,
  };
}
