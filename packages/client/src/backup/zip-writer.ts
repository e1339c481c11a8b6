import type { ZipDeflate, ZipInputFile, ZipPassThrough } from 'fflate';

import type { ChunkWriter } from './backup-storage';
import { loadZipLibrary } from './zip-library';

/** An entry as a zip holds it, so that it can go into another zip without being compressed again. */
export interface PackedEntry {
  compression: number;
  crc: number;
  /** The size when unpacked. */
  byteCount: number;
  bytes: Uint8Array;
}

/** A zip cannot hold a date before 1980, which a wrong clock can give. */
const ENTRY_TIME_MS = Date.UTC(2000, 0, 2);

export function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const [firstChunk] = chunks;
  if (firstChunk && chunks.length === 1) return firstChunk;
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function collectChunks(chunks: Uint8Array[]): (error: Error | null, chunk: Uint8Array) => void {
  return (error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  };
}

function packEntry(stream: ZipDeflate | ZipPassThrough, bytes: Uint8Array): PackedEntry {
  const chunks: Uint8Array[] = [];
  stream.ondata = collectChunks(chunks);
  stream.push(bytes, true);
  const { compression, crc } = stream;
  return { compression, crc, byteCount: bytes.length, bytes: concatenateChunks(chunks) };
}

export async function createDeflatedEntry(bytes: Uint8Array): Promise<PackedEntry> {
  const { ZipDeflate } = await loadZipLibrary();
  return packEntry(new ZipDeflate(''), bytes);
}

export async function createStoredEntry(bytes: Uint8Array): Promise<PackedEntry> {
  const { ZipPassThrough } = await loadZipLibrary();
  return packEntry(new ZipPassThrough(''), bytes);
}

export interface ZipWriter {
  addEntry(name: string, entry: PackedEntry): Promise<void>;
  finish(): Promise<void>;
}

/** Holds no entry after `writer` has taken it. */
export async function createZipWriter(writer: ChunkWriter): Promise<ZipWriter> {
  const { Zip } = await loadZipLibrary();
  const chunks: Uint8Array[] = [];
  const zip = new Zip(collectChunks(chunks));
  async function writeChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await writer.write(chunk);
  }
  return {
    addEntry(filename, { compression, crc, byteCount, bytes }) {
      const file: ZipInputFile = { filename, compression, crc, size: byteCount, mtime: ENTRY_TIME_MS };
      zip.add(file);
      // fflate only passes the bytes on, so the kind of their buffer does not matter.
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      return writeChunks();
    },
    finish() {
      zip.end();
      return writeChunks();
    },
  };
}
