import type { z } from 'zod';
import type { KeyValueStorage } from './device.service';
import { withErrorCode } from './error.service';
import { decodeDocument, encodeDocument } from './sync/fileFormats';

/** One versioned, validated entry of the device's key-value storage. */
export interface StoredValue<T> {
  /** Resolves to null when the entry is missing or unreadable. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): StoredValue<T> {
  return {
    read: async () =>
      decodeDocument(schema, await storage.getItem(key).catch(() => null)),
    write: value =>
      withErrorCode(
        'storage_failed',
        storage.setItem(key, encodeDocument(value)),
      ),
    remove: () => withErrorCode('storage_failed', storage.removeItem(key)),
  };
}
