import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { documentPicker } from './document-picker';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFile(name) {
  const source = new File(Paths.cache, 'source');
  source.write(Uint8Array.of(1, 2, 3, 4));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: source.uri }] });
  const [file] = await documentPicker.pickFiles({ isMultiple: false });
  return file;
}

it('reports the name and the size of a picked file', async () => {
  expect(await pickFile('../Lockout.docx')).toMatchObject({ fileName: '../Lockout.docx', sizeBytes: 4 });
});

it('reads a range of a picked file', async () => {
  const file = await pickFile('a.zip');

  expect(await file.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFiles({ isMultiple: true })).toEqual([]);
});
