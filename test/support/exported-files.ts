import type { ExportedFile } from '@sop/mobile/services';
import { waitFor } from 'expo-router/testing-library';
import { strFromU8, unzipSync } from 'fflate';

/** Runs the timers until the app has added a file to `files`, and returns it. */
export async function waitForFile(files: ExportedFile[]) {
  await waitFor(() => expect(files).toHaveLength(1), { timeout: 30_000 });
  return files[0];
}

export function readDocxPart({ bytes }: ExportedFile, partName: string) {
  return strFromU8(unzipSync(bytes)[`word/${partName}`]);
}
