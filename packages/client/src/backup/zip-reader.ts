import { BackupError } from './backup-error';
import type { ChunkReader } from './backup-storage';
import { MAX_ENTRY_BYTE_COUNT } from './format';
import { loadZipLibrary } from './zip-library';
import { concatenateChunks, type PackedEntry } from './zip-writer';

// fflate reads a zip either whole or by scanning it for signatures, which also occur inside photos. This
// module reads the central directory instead. The offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;

/** Deflate expands at most about 1,000 times, so one chunk cannot go far past an entry's declared size. */
const INFLATE_CHUNK_BYTE_COUNT = 16 * 1024;

export interface ZipEntry extends Omit<PackedEntry, 'bytes'> {
  name: string;
  packedByteCount: number;
  headerOffset: number;
}

export function createMemoryReader(bytes: Uint8Array): ChunkReader {
  return {
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

function readRange(reader: ChunkReader, offset: number, byteCount: number): Promise<Uint8Array> {
  if (byteCount > MAX_ENTRY_BYTE_COUNT)
    throw new BackupError(
      'too_large',
      `byteCount ${byteCount} exceeds MAX_ENTRY_BYTE_COUNT ${MAX_ENTRY_BYTE_COUNT}`,
    );
  if (offset < 0 || offset + byteCount > reader.byteCount)
    throw new BackupError('corrupt', `${byteCount} bytes at offset ${offset} lie outside the file`);
  return reader.read(offset, byteCount);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readView(reader: ChunkReader, offset: number, byteCount: number): Promise<DataView> {
  return createView(await readRange(reader, offset, byteCount));
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** A file without an end record is truncated if what it has is the start of a zip. */
async function createMissingEndError(reader: ChunkReader): Promise<BackupError> {
  const start = await readRange(reader, 0, Math.min(reader.byteCount, ZIP_START.length));
  const startsAsZip = start.every((byte, index) => byte === ZIP_START[index]);
  return new BackupError(startsAsZip ? 'truncated' : 'corrupt', 'the file has no end of central directory');
}

async function locateDirectory(reader: ChunkReader): Promise<{ offset: number; byteCount: number }> {
  const endOffset = reader.byteCount - END_RECORD.length;
  if (endOffset < ZIP64_LOCATOR.length) throw await createMissingEndError(reader);
  const end = await readView(reader, endOffset, END_RECORD.length);
  if (end.getUint32(0, true) !== END_RECORD.signature) throw await createMissingEndError(reader);
  const locator = await readView(reader, endOffset - ZIP64_LOCATOR.length, ZIP64_LOCATOR.length);
  if (locator.getUint32(0, true) !== ZIP64_LOCATOR.signature)
    return { byteCount: end.getUint32(12, true), offset: end.getUint32(16, true) };
  const zip64End = await readView(reader, getUint64(locator, 8), ZIP64_END_RECORD_LENGTH);
  return { byteCount: getUint64(zip64End, 40), offset: getUint64(zip64End, 48) };
}

/** Replaces the values of `entry` that did not fit in 32 bits with those of its extra field, at `fieldOffset`. */
function applyZip64Field(entry: ZipEntry, view: DataView, fieldOffset: number): void {
  let valueOffset = fieldOffset + 4;
  for (const key of ['byteCount', 'packedByteCount', 'headerOffset'] as const) {
    if (entry[key] !== ZIP64_MARKER || view.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) continue;
    entry[key] = getUint64(view, valueOffset);
    valueOffset += 8;
  }
}

function parseDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  const view = createView(bytes);
  const decoder = new TextDecoder();
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < bytes.length;) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature)
      throw new BackupError('corrupt', `the central directory has no header at offset ${offset}`);
    const nameOffset = offset + DIRECTORY_HEADER.length;
    const fieldOffset = nameOffset + view.getUint16(offset + 28, true);
    const entry = {
      name: decoder.decode(bytes.subarray(nameOffset, fieldOffset)),
      compression: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      packedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, view, fieldOffset);
    entries.set(entry.name, entry);
    offset = fieldOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Returns the entries by name. A name is only ever looked up, and never used as a path. */
export async function readZipDirectory(reader: ChunkReader): Promise<Map<string, ZipEntry>> {
  const { offset, byteCount } = await locateDirectory(reader);
  const bytes = await readRange(reader, offset, byteCount);
  try {
    return parseDirectory(bytes);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new BackupError('corrupt', 'a header exceeds the central directory');
  }
}

export async function readPackedEntry(reader: ChunkReader, entry: ZipEntry): Promise<PackedEntry> {
  const { name, compression, crc, byteCount, headerOffset } = entry;
  if (byteCount > MAX_ENTRY_BYTE_COUNT)
    throw new BackupError(
      'too_large',
      `entry ${name} has byteCount ${byteCount}, which exceeds MAX_ENTRY_BYTE_COUNT ${MAX_ENTRY_BYTE_COUNT}`,
    );
  const header = await readView(reader, headerOffset, LOCAL_HEADER.length);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature)
    throw new BackupError('corrupt', `entry ${name} has no header at offset ${headerOffset}`);
  const offset = headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  return { compression, crc, byteCount, bytes: await readRange(reader, offset, entry.packedByteCount) };
}

async function inflateEntry({ bytes, byteCount }: PackedEntry): Promise<Uint8Array> {
  const { Inflate } = await loadZipLibrary();
  const chunks: Uint8Array[] = [];
  let inflatedByteCount = 0;
  const inflate = new Inflate((chunk) => {
    chunks.push(chunk);
    inflatedByteCount += chunk.length;
  });
  try {
    for (let start = 0; start < bytes.length && inflatedByteCount <= byteCount;) {
      const end = start + INFLATE_CHUNK_BYTE_COUNT;
      inflate.push(bytes.subarray(start, end), end >= bytes.length);
      start = end;
    }
  } catch (error) {
    throw new BackupError('corrupt', `an entry does not inflate: ${String(error)}`);
  }
  return concatenateChunks(chunks);
}

export async function unpackEntry(entry: PackedEntry): Promise<Uint8Array> {
  if (entry.compression !== STORED && entry.compression !== DEFLATED)
    throw new BackupError('corrupt', `compression method ${entry.compression} is not supported`);
  const bytes = entry.compression === DEFLATED ? await inflateEntry(entry) : entry.bytes;
  if (bytes.length !== entry.byteCount)
    throw new BackupError('corrupt', `an entry's size differs from its byteCount ${entry.byteCount}`);
  return bytes;
}
