import path from 'node:path';

/** The global setup sets E2E_BUILD_DIRECTORY, and the workers inherit it. */
export function getBuildOutputPath(
  fileName: 'oskastund' | 'preview.js',
): string {
  return path.join(process.env.E2E_BUILD_DIRECTORY!, fileName);
}
