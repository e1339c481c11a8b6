import { Directory, File, Paths } from 'expo-file-system';
import { deleteExpiredTemporaryFiles, writeTemporaryFile } from './temporary-files';

jest.mock('expo-crypto', () => require('node:crypto'));

const HOUR_MS = 60 * 60 * 1000;

function createFile(root, path) {
  const file = new File(root, path);
  file.create({ intermediates: true });
  return file;
}

afterEach(() => jest.restoreAllMocks());

it.each(['Camera', 'ImagePicker'])('deletes a day-old original photo from %s', (directoryName) => {
  const file = createFile(Paths.cache, `${directoryName}/original.jpg`);

  deleteExpiredTemporaryFiles(file.modificationTime + 25 * HOUR_MS);

  expect(file.exists).toBe(false);
});

it.each([
  { ageHours: 23, expectedExists: true },
  { ageHours: 25, expectedExists: false },
])('after $ageHours hours, an export exists: $expectedExists', ({ ageHours, expectedExists }) => {
  const file = writeTemporaryFile(Paths.cache, 'LOTO-001.pdf', Uint8Array.of(1));

  deleteExpiredTemporaryFiles(file.modificationTime + ageHours * HOUR_MS);

  expect(file.exists).toBe(expectedExists);
});

it('keeps stored photos', () => {
  const file = createFile(Paths.document, 'media/photo.jpg');

  deleteExpiredTemporaryFiles(file.modificationTime + 1000 * HOUR_MS);

  expect(file.exists).toBe(true);
});

it('logs a storage error instead of failing the start-up', () => {
  createFile(Paths.cache, 'Print/page.pdf');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('I/O error');
  jest.spyOn(Directory.prototype, 'list').mockImplementation(() => {
    throw error;
  });

  deleteExpiredTemporaryFiles(0);

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
