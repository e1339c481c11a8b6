import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { documentPicker } from './document-picker';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3, 4);
const READABLE_URI = 'content://cloud.documents/document/readable';
const OFFLINE_URI = 'content://cloud.documents/document/offline';

function pickFiles(...assets) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return documentPicker.pickFiles({ isMultiple: true });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Paths.cache.list().forEach((entry) => entry.delete());
  copyAsync.mockReset().mockImplementation(async ({ from, to }) => {
    if (from === OFFLINE_URI) throw new Error('FileNotFoundException');
    new File(to).write(CONTENT);
  });
});

it('reports the size of a file without copying it', async () => {
  const [file] = await pickFiles({ uri: READABLE_URI, size: 5e9 });

  expect(file.sizeBytes).toBe(5e9);
  expect(copyAsync).not.toHaveBeenCalled();
});

it('copies a file once for all of its reads', async () => {
  const [file] = await pickFiles({ uri: READABLE_URI, size: 4 });

  await Promise.all([file.readRange(0, 2), file.readRange(2, 2)]);

  expect(copyAsync).toHaveBeenCalledTimes(1);
});

it.each([4, null])('fails only the unreadable file of a pick, with reported size %s', async (size) => {
  const [offline, readable] = await pickFiles({ uri: OFFLINE_URI, size }, { uri: READABLE_URI, size });

  await expect(offline.readAll()).rejects.toThrow('FileNotFoundException');
  expect(await readable.readAll()).toEqual(CONTENT);
});

it('rejects a download that ends early', async () => {
  const [file] = await pickFiles({ uri: READABLE_URI, size: 9 });

  await expect(file.readAll()).rejects.toThrow('Copied 4 of 9 bytes');
});

it('deletes an incomplete copy', async () => {
  const [file] = await pickFiles({ uri: READABLE_URI, size: 9 });

  await Promise.allSettled([file.readAll()]);

  expect(new Directory(Paths.cache, 'temporary').list()).toEqual([]);
});
