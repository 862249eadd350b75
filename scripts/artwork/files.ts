import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(__dirname, '../..', relativePath);
}

export async function writeProjectFile(
  relativePath: string,
  content: string | Buffer,
): Promise<void> {
  const filePath = resolveProjectPath(relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
