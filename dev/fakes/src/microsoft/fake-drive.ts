import { randomUUID } from 'node:crypto';

export interface DriveFile {
  id: string;
  bytes: Uint8Array;
  eTag: string;
  cTag: string;
}

export interface ScriptedFailure {
  status: number;
  retryAfterSeconds?: number;
  /** Without it, the next request of any method fails. */
  method?: string;
}

export interface DriveConditions {
  isIfMatchIgnored: boolean;
  /** Answers 403 to a token that has only the app-folder scope. */
  isAppFolderScopeRefused: boolean;
  /** Answers 507 to every upload. */
  isFull: boolean;
  /** Serves only the first half of each zip. */
  isZipCorrupt: boolean;
  /** That many of the next uploads succeed and lose their response. */
  lostResponseCount: number;
  /** Each of the next API requests takes one of these instead of its answer. */
  failures: ScriptedFailure[];
  pageSize: number;
}

/** One account's OneDrive. A test reads and changes it directly. */
export interface FakeDrive extends DriveConditions {
  /** By path under the app folder, such as "media/a.jpg". */
  files: Map<string, DriveFile>;
  hasAppRoot: boolean;
  /** The path of every stored upload, oldest first. */
  uploadedPaths: string[];
  downloadedPaths: string[];
}

export function createFakeDrive(): FakeDrive {
  return {
    files: new Map(),
    hasAppRoot: false,
    uploadedPaths: [],
    downloadedPaths: [],
    isIfMatchIgnored: false,
    isAppFolderScopeRefused: false,
    isFull: false,
    isZipCorrupt: false,
    lostResponseCount: 0,
    failures: [],
    pageSize: 200,
  };
}

/** Creates or replaces the file at `path`. A replaced file keeps its id and gets new tags. */
export function storeDriveFile(drive: FakeDrive, path: string, bytes: Uint8Array): DriveFile {
  const file = {
    id: drive.files.get(path)?.id ?? randomUUID(),
    bytes,
    eTag: `"${randomUUID()}"`,
    cTag: `"c:${randomUUID()}"`,
  };
  drive.files.set(path, file);
  return file;
}
