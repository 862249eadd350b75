import type { FileStorage } from '../../../src/services/device.service';

type ListableDirectory = FileSystemDirectoryHandle & {
  keys(): AsyncIterable<string>;
};

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stands in for the share sheet and the photo library. */
export function saveAsDownload(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}

/** Keeps the app's files in the browser's origin-private file system. */
export async function openFileStorage(): Promise<FileStorage> {
  const directory =
    (await navigator.storage.getDirectory()) as ListableDirectory;
  const objectUrls = new Map<string, string>();

  async function listFileNames(): Promise<string[]> {
    const names = [];
    for await (const name of directory.keys()) {
      names.push(name);
    }
    return names;
  }

  async function readFile(name: string): Promise<File> {
    return (await directory.getFileHandle(name)).getFile();
  }

  async function writeFile(
    name: string,
    content: string | Blob,
  ): Promise<void> {
    const handle = await directory.getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
  }

  async function registerObjectUrl(name: string): Promise<void> {
    objectUrls.set(name, URL.createObjectURL(await readFile(name)));
  }

  function ignoreMissingFile(error: DOMException): null {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
    return null;
  }

  await Promise.all((await listFileNames()).map(registerObjectUrl));

  return {
    listFileNames,
    readText: name =>
      readFile(name).then(file => file.text(), ignoreMissingFile),
    writeText: writeFile,
    async removeFile(name) {
      await directory.removeEntry(name).catch(ignoreMissingFile);
    },
    async importFile(sourceUri, name) {
      await writeFile(name, await readBlob(sourceUri));
      await registerObjectUrl(name);
    },
    getFileUri: name => objectUrls.get(name) ?? '',
    createUploadPart: readBlob,
    async downloadFile({ url, headers }) {
      const response = await fetch(url, { headers });
      if (response.status !== 200) {
        throw new Error(
          `GET ${url} returned status ${response.status}, expected 200.`,
        );
      }
      return URL.createObjectURL(await response.blob());
    },
  };
}
