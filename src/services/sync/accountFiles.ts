import type { z } from 'zod';
import { createMutex } from '../../libs/utils/async.utils';
import type { FileStorage } from '../device.service';
import {
  AppError,
  ignoreError,
  toAppError,
  withErrorCode,
} from '../error.service';
import { decodeDocument, encodeDocument } from './fileFormats';

type FileKind = 'list' | 'edit' | 'rejection' | 'photo';

export interface StoredDocument<T> {
  key: string;
  /** Null when the file is corrupt or could not be read. */
  data: T | null;
  /** Set when the read itself failed, so the content may be intact. */
  readError?: AppError;
}

/** One account's files, named `<userId>.<kind>.<key>.<extension>`. Failures are `storage_failed`. */
export interface AccountFiles {
  listKeys(kind: FileKind): Promise<string[]>;
  readDocuments<T>(
    kind: FileKind,
    schema: z.ZodType<T>,
  ): Promise<StoredDocument<T>[]>;
  /** Not atomic, so never overwrite the only copy of a document. */
  writeDocument(kind: FileKind, key: string, data: unknown): Promise<void>;
  importFile(kind: FileKind, key: string, sourceUri: string): Promise<void>;
  removeFile(kind: FileKind, key: string): Promise<void>;
  getFileUri(kind: FileKind, key: string): string;
  /** Makes every later write fail, and resolves when the earlier ones have ended. */
  close(): Promise<void>;
  /** Call after `close`. */
  removeAllFiles(): Promise<void>;
}

export function createAccountFiles(
  files: FileStorage,
  userId: string,
): AccountFiles {
  const runExclusive = createMutex();
  let isClosed = false;

  function getFileName(kind: FileKind, key: string): string {
    return `${userId}.${kind}.${key}.${kind === 'photo' ? 'jpg' : 'json'}`;
  }

  async function listFileNames(prefix: string): Promise<string[]> {
    const names = await withErrorCode('storage_failed', files.listFileNames());
    return names.filter(name => name.startsWith(prefix));
  }

  async function listKeys(kind: FileKind): Promise<string[]> {
    const prefix = `${userId}.${kind}.`;
    const names = await listFileNames(prefix);
    return names.map(name => name.slice(prefix.length, name.lastIndexOf('.')));
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) {
      throw new AppError('storage_failed', `files of ${userId} are closed`);
    }
    await withErrorCode('storage_failed', runExclusive(write));
  }

  return {
    listKeys,
    async readDocuments(kind, schema) {
      const keys = await listKeys(kind);
      return Promise.all(
        keys.map(async key => {
          try {
            const text = await files.readText(getFileName(kind, key));
            return { key, data: decodeDocument(schema, text) };
          } catch (error) {
            const readError = toAppError(error, 'storage_failed');
            return { key, data: null, readError };
          }
        }),
      );
    },
    writeDocument: (kind, key, data) =>
      runWrite(() =>
        files.writeText(getFileName(kind, key), encodeDocument(data)),
      ),
    importFile: (kind, key, sourceUri) =>
      runWrite(() => files.importFile(sourceUri, getFileName(kind, key))),
    removeFile: (kind, key) =>
      runWrite(() => files.removeFile(getFileName(kind, key))),
    getFileUri: (kind, key) => files.getFileUri(getFileName(kind, key)),
    close() {
      isClosed = true;
      return runExclusive(async () => {});
    },
    async removeAllFiles() {
      const names = await listFileNames(`${userId}.`);
      await Promise.all(
        names.map(name => files.removeFile(name).catch(ignoreError)),
      );
    },
  };
}
