export interface StorageEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

export interface StorageFile {
  /** Changes whenever the content does. */
  tag: string;
  byteCount: number;
  /** Downloads the content that `tag` names, or a later one. */
  read(): Promise<Uint8Array>;
}

/**
 * The place that holds backups. A path is relative, such as `media/<id>.jpg`, and its segments consist of
 * letters, digits, `_`, `-` and `.`. Every method rejects with a `BackupError` that has a `StorageErrorReason`.
 */
export interface BackupStorage {
  /** Returns null when `path` does not exist. */
  findFile(path: string, signal?: AbortSignal): Promise<StorageFile | null>;
  /**
   * Creates missing directories, and returns the new tag. Rejects with "conflict" unless the file has
   * `expectedTag`, where null means that it does not exist. A storage may ignore that condition.
   */
  writeFile(
    path: string,
    bytes: Uint8Array,
    expectedTag: string | null,
    signal?: AbortSignal,
  ): Promise<string>;
  /** Returns every entry, or none when `path` does not exist. */
  listDirectory(path: string, signal?: AbortSignal): Promise<StorageEntry[]>;
  /** Resolves when `path` does not exist. */
  deleteFile(path: string, signal?: AbortSignal): Promise<void>;
}

/** Random access to a file that may be larger than memory. The caller opens and closes it. */
export interface ChunkReader {
  byteCount: number;
  /** `offset + byteCount` never exceeds the file's `byteCount`. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Appends to a new file. The caller opens and closes it, and deletes it after a failure. */
export interface ChunkWriter {
  write(bytes: Uint8Array): Promise<void>;
}
