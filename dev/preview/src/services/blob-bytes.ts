export function createBlob(bytes: Uint8Array, type = ''): Blob {
  // Blob's type rejects a view that may be backed by a SharedArrayBuffer; the copy is not.
  return new Blob([bytes.slice()], { type });
}

export async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}
