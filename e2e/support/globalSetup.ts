import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildServer } from '../../dev/go';

export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'oskastund-build-'));
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;
  buildServer(buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
