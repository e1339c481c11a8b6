import { strFromU8, unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';

import { ImportError, MAX_UNPACKED_SIZE_BYTES } from '../import-error';

/** Offsets in a record of the central directory: APPNOTE.TXT, section 4.3.12. */
const RECORD = { signature: 0x02014b50, flags: 8, checksum: 16, nameLength: 28, name: 46 };
const ENCRYPTED_FLAG = 1;
const CRC32_POLYNOMIAL = 0xedb88320;

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit += 1) value = value & 1 ? CRC32_POLYNOMIAL ^ (value >>> 1) : value >>> 1;
  return value;
});

function computeCrc32(bytes: Uint8Array): number {
  let value = -1;
  for (let index = 0; index < bytes.length; index += 1) {
    value = (CRC32_TABLE[(value ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (value >>> 8);
  }
  return ~value >>> 0;
}

/** fflate checks neither encryption nor checksums, and one changed bit can change a digit. */
function readChecksums(bytes: Uint8Array, entryCount: number): Map<string, number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = new Map<string, number>();
  for (let offset = bytes.length - RECORD.name; offset >= 0 && checksums.size < entryCount; offset -= 1) {
    if (view.getUint32(offset, true) !== RECORD.signature) continue;
    if (view.getUint16(offset + RECORD.flags, true) & ENCRYPTED_FLAG) throw new ImportError('encrypted');
    const nameEnd = offset + RECORD.name + view.getUint16(offset + RECORD.nameLength, true);
    const name = strFromU8(bytes.subarray(offset + RECORD.name, nameEnd));
    checksums.set(name, view.getUint32(offset + RECORD.checksum, true));
  }
  return checksums;
}

function unzipEntries(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new ImportError('damaged', { cause });
  }
}

/** A ZIP file whose entries are unpacked on demand. */
export class Archive {
  private readonly checksums: Map<string, number>;
  private readonly entries = new Map<string, Uint8Array | undefined>();

  constructor(private readonly bytes: Uint8Array) {
    const sizes: number[] = [];
    unzipEntries(bytes, ({ originalSize }) => {
      sizes.push(originalSize);
      return false;
    });
    const unpackedSize = sizes.reduce((sum, size) => sum + size, 0);
    if (unpackedSize > MAX_UNPACKED_SIZE_BYTES) throw new ImportError('unpacked_too_large');
    this.checksums = readChecksums(bytes, sizes.length);
  }

  /** Returns the same array for the same `path`, or undefined if there is no such entry. */
  readBytes(path: string): Uint8Array | undefined {
    if (!this.entries.has(path))
      this.entries.set(path, unzipEntries(this.bytes, ({ name }) => name === path)[path]);
    return this.entries.get(path);
  }

  readText(path: string): string | undefined {
    const bytes = this.readBytes(path);
    if (!bytes) return undefined;
    if (computeCrc32(bytes) !== this.checksums.get(path)) throw new ImportError('damaged');
    return strFromU8(bytes);
  }
}
