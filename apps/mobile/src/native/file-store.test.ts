import { Directory, File, Paths } from 'expo-file-system';
import { isDiskFullError } from '../data/format-error';
import { fileStore } from './file-store';

jest.mock('expo-crypto', () => require('node:crypto'));

const PATH = 'media/photo.jpg';
const OLD_BYTES = Uint8Array.of(1, 2, 3);
const NEW_BYTES = Uint8Array.of(4, 5, 6, 7);

function truncateNextWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

it('reads a file that it wrote to a new directory', async () => {
  await fileStore.writeFile(PATH, NEW_BYTES);

  expect(await fileStore.readFile(PATH)).toEqual(NEW_BYTES);
});

it('replaces an existing file', async () => {
  await fileStore.writeFile(PATH, OLD_BYTES);

  await fileStore.writeFile(PATH, NEW_BYTES);

  expect(await fileStore.readFile(PATH)).toEqual(NEW_BYTES);
});

it('reports a truncated write as a full disk', async () => {
  truncateNextWrite();

  expect(await fileStore.writeFile(PATH, NEW_BYTES).catch(isDiskFullError)).toBe(true);
});

it('keeps the existing file when a write is truncated', async () => {
  await fileStore.writeFile(PATH, OLD_BYTES);
  truncateNextWrite();

  await expect(fileStore.writeFile(PATH, NEW_BYTES)).rejects.toThrow('Wrote 1 of 4 bytes');

  expect(await fileStore.readFile(PATH)).toEqual(OLD_BYTES);
});

it('leaves no temporary file after a write', async () => {
  await fileStore.writeFile(PATH, NEW_BYTES);

  expect(new Directory(Paths.document, 'temporary').list()).toEqual([]);
});

it('leaves no temporary file after a failed write', async () => {
  truncateNextWrite();

  await expect(fileStore.writeFile(PATH, NEW_BYTES)).rejects.toThrow();

  expect(new Directory(Paths.document, 'temporary').list()).toEqual([]);
});

it('rejects a read of a deleted file', async () => {
  await fileStore.writeFile(PATH, NEW_BYTES);

  await fileStore.deleteFile(PATH);

  await expect(fileStore.readFile(PATH)).rejects.toThrow();
});

it('resolves the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile(PATH)).resolves.toBeUndefined();
});

it('returns a URI in the document directory', () => {
  expect(fileStore.getUri(PATH)).toBe(`${Paths.document.uri}${PATH}`);
});
