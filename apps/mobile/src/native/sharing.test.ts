import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(overrides) {
  await sharing.shareFile({ fileName: 'LOTO-001.pdf', format: 'pdf', bytes: Uint8Array.of(1), ...overrides });
  const [uri, options] = shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

it('shares the file under its own name', async () => {
  const { file } = await shareFile({ fileName: 'LOTO-001 Łódź #3 100%.pdf' });

  expect(file.name).toBe('LOTO-001 Łódź #3 100%.pdf');
});

it('replaces characters that a file name or URI cannot hold', async () => {
  const { file } = await shareFile({ fileName: 'Lockout/tagout [P|3].pdf' });

  expect(file.name).toBe('Lockout-tagout -P-3-.pdf');
});

it('does not overwrite an earlier export of the same name', async () => {
  const { file } = await shareFile({ bytes: Uint8Array.of(1) });

  await shareFile({ bytes: Uint8Array.of(2) });

  expect(await file.bytes()).toEqual(Uint8Array.of(1));
});

it('declares the MIME type of a DOCX file', async () => {
  const { options } = await shareFile({ fileName: 'LOTO-001.docx', format: 'docx' });

  expect(options.mimeType).toBe('application/vnd.openxmlformats-officedocument.wordprocessingml.document');
});

it('shares a zip with its chunks in order', async () => {
  await sharing.shareZip('North Plant.zip', async (writer) => {
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3));
  });

  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('leaves no partial zip after a failed write', async () => {
  const countTemporaryEntries = () => new Directory(Paths.cache, 'temporary').list().length;
  await shareFile({});
  const entryCount = countTemporaryEntries();

  await expect(sharing.shareZip('a.zip', () => Promise.reject(new Error('ENOSPC')))).rejects.toThrow(
    'ENOSPC',
  );

  expect(countTemporaryEntries()).toBe(entryCount);
});

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('https://sop.example.com/share/abc');

  expect(share).toHaveBeenCalledWith({ message: 'https://sop.example.com/share/abc' });
});
