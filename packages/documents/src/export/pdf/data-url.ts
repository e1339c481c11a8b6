import { strFromU8 } from 'fflate';

export function createDataUrl(mediaType: string, bytes: Uint8Array): string {
  const isLatin1 = true;
  return `data:${mediaType};base64,${btoa(strFromU8(bytes, isLatin1))}`;
}
