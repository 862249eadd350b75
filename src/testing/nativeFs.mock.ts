// An in-memory @dr.pogodin/react-native-fs for the tests of src/services/native.
// It rejects where the iOS implementation does.
export const CachesDirectoryPath = '/app/cache';
export const DocumentDirectoryPath = '/app/documents';

export const fileContents = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  fileContents.clear();
  directories.clear();
  directories.add(CachesDirectoryPath);
}

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function exists(path: string): Promise<boolean> {
  return fileContents.has(path) || directories.has(path);
}

async function assertExists(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export const mkdir = jest.fn(async (path: string) => {
  directories.add(path);
});

export async function readdir(directory: string): Promise<string[]> {
  await assertExists(directory);
  return [...fileContents.keys()]
    .filter(path => getDirectory(path) === directory)
    .map(path => path.slice(directory.length + 1));
}

export async function readFile(path: string): Promise<string> {
  await assertExists(path);
  return fileContents.get(path) ?? '';
}

export async function writeFile(path: string, content: string): Promise<void> {
  await assertExists(getDirectory(path));
  fileContents.set(path, content);
}

export async function copyFile(from: string, into: string): Promise<void> {
  if (await exists(into)) {
    throw new Error(`EEXIST: ${into}`);
  }
  await writeFile(into, await readFile(from.replace('file://', '')));
}

export async function unlink(path: string): Promise<void> {
  await assertExists(path);
  fileContents.delete(path);
}

export async function pathForGroup(group: string): Promise<string> {
  return `/groups/${group}`;
}

export const downloadFile = jest.fn();
