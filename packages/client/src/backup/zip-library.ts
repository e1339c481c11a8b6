import type * as ZipLibrary from 'fflate';

let library: typeof ZipLibrary | undefined;

/** fflate builds its Huffman tables when it is evaluated, so it is loaded at first use and not at start-up. */
export async function loadZipLibrary(): Promise<typeof ZipLibrary> {
  library ??= await import('fflate');
  return library;
}
