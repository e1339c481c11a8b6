import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { documentPicker } from './document-picker';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3, 4);
const CONTENT_URI = 'content://cloud.documents/document/1';

/** iOS returns a copy in the cache. Android returns a content URI, which can be read only as a stream. */
function createSourceUri() {
  if (Platform.OS === 'android') {
    copyAsync.mockImplementation(async ({ from, to }) => {
      if (from === CONTENT_URI) new File(to).write(CONTENT);
    });
    return CONTENT_URI;
  }
  const source = new File(Paths.cache, 'source');
  source.write(CONTENT);
  return source.uri;
}

async function pickFile(name) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: createSourceUri() }] });
  const [file] = await documentPicker.pickFiles({ isMultiple: false });
  return file;
}

it('reports the name and the size of a picked file', async () => {
  expect(await pickFile('../Lockout.docx')).toMatchObject({ fileName: '../Lockout.docx', sizeBytes: 4 });
});

it('reads the whole content of a picked file', async () => {
  const file = await pickFile('a.docx');

  expect(await file.readAll()).toEqual(CONTENT);
});

it('reads a range of a picked file', async () => {
  const file = await pickFile('a.zip');

  expect(await file.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFiles({ isMultiple: true })).toEqual([]);
});
