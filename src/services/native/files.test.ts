import {
  downloadFile,
  fileContents,
  mkdir,
  resetFileSystem,
} from '../../testing/nativeFs.mock';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../testing/nativeFs.mock'),
);

const DOWNLOAD_REQUEST = {
  url: 'https://oskastund.example/cards.pdf',
  headers: { Authorization: 'Bearer token' },
  name: 'Brúðkaup #1.pdf',
};

function stubDownloadStatus(statusCode: number) {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });
}

beforeEach(resetFileSystem);

test('lists no files on the first launch', async () => {
  expect(await files.listFileNames()).toEqual([]);
});

test('reads back a written file', async () => {
  await files.writeText('queue.json', '[]');
  expect(await files.readText('queue.json')).toBe('[]');
});

test('excludes its directory from iOS backups', async () => {
  await files.writeText('queue.json', '[]');
  expect(mkdir).toHaveBeenLastCalledWith('/app/documents/storage', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reads a missing file as null', async () => {
  expect(await files.readText('missing.json')).toBeNull();
});

test('removes a missing file without an error', async () => {
  await expect(files.removeFile('missing.json')).resolves.toBeUndefined();
});

test('replaces an existing file on import', async () => {
  await files.writeText('photo.jpg', 'old');
  fileContents.set('/app/cache/resized.jpg', 'new');
  await files.importFile('file:///app/cache/resized.jpg', 'photo.jpg');
  expect(await files.readText('photo.jpg')).toBe('new');
});

test('resolves a download to an encoded URI in the cache directory', async () => {
  stubDownloadStatus(200);
  expect(await files.downloadFile(DOWNLOAD_REQUEST)).toBe(
    'file:///app/cache/Br%C3%BA%C3%B0kaup%20%231.pdf',
  );
});

test('sends the request headers with a download', async () => {
  stubDownloadStatus(200);
  await files.downloadFile(DOWNLOAD_REQUEST);
  expect(downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ headers: DOWNLOAD_REQUEST.headers }),
  );
});

test('rejects a download whose status is not 200', async () => {
  stubDownloadStatus(401);
  await expect(files.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow(
    'status 401',
  );
});
