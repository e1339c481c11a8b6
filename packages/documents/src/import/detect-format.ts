import { strToU8 } from 'fflate';

import { ImportError, type ImportErrorReason } from './import-error';

const ZIP_SIGNATURE = strToU8('PK');
const ZIP_RECORD_TYPES = [3, 5];
const PDF_SIGNATURE = strToU8('%PDF-');
const RTF_SIGNATURE = strToU8('{\\rtf');
/** The container of both a .doc and an encrypted .docx. */
const COMPOUND_FILE_SIGNATURE = new Uint8Array([0xd0, 0xcf, 0x11, 0xe0]);
/** A stream name in UTF-16, as the container's directory stores it. */
const ENCRYPTED_STREAM_NAME = strToU8([...'EncryptedPackage'].join('\0'));
const DIRECTORY_ENTRY_SIZE = 128;

const REASONS_BY_EXTENSION = new Map<string, ImportErrorReason>([
  ['pdf', 'pdf'],
  ['doc', 'legacy_doc'],
  ['docx', 'damaged'],
]);
const UNSUPPORTED_EXTENSION_PATTERN =
  /^(?:html?|xml|rtf|odt|pages|xlsx?|pptx?|png|jpe?g|gif|heic|tiff?|zip)$/;

export function getExtension(fileName: string): string {
  return /\.([a-z\d]+)$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

function hasBytesAt(bytes: Uint8Array, expectedBytes: Uint8Array, offset = 0): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

function isEncryptedPackage(bytes: Uint8Array): boolean {
  for (let offset = 0; offset < bytes.length; offset += DIRECTORY_ENTRY_SIZE) {
    if (hasBytesAt(bytes, ENCRYPTED_STREAM_NAME, offset)) return true;
  }
  return false;
}

/** Decides by content first, because files get renamed. Throws for a format that cannot be imported. */
export function detectFormat(fileName: string, bytes: Uint8Array): 'docx' | 'text' {
  const extension = getExtension(fileName);
  if (bytes.length === 0) throw new ImportError('empty');
  if (hasBytesAt(bytes, ZIP_SIGNATURE) && ZIP_RECORD_TYPES.includes(bytes[2] ?? 0)) return 'docx';
  if (hasBytesAt(bytes, PDF_SIGNATURE)) throw new ImportError('pdf');
  if (UNSUPPORTED_EXTENSION_PATTERN.test(extension)) throw new ImportError('unsupported_format');
  if (hasBytesAt(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError(isEncryptedPackage(bytes) ? 'encrypted' : 'legacy_doc');
  }
  const reason = REASONS_BY_EXTENSION.get(extension);
  if (reason) throw new ImportError(reason);
  if (hasBytesAt(bytes, RTF_SIGNATURE)) throw new ImportError('unsupported_format');
  return 'text';
}
