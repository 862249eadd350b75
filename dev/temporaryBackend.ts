import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Backend, startBackend } from './backend';
import { createTemporaryDatabase } from './database';

/** Starts a backend on an empty database and media directory. `stop` deletes both. */
export async function startTemporaryBackend(
  executablePath: string,
): Promise<Backend> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'oskastund-media-'));
  const backend = await startBackend({
    executablePath,
    databaseUrl: database.url,
    mediaDirectory,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
