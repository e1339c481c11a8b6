import type { ZonedTime } from '@sop/domain';

export type SqlValue = string | number | null;

/** One open SQLite connection with FTS5. The client never sends a second statement before the first resolves. */
export interface SqlConnection {
  /** Runs one statement with positional `?` parameters and returns its rows, keyed by column name. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<Record<string, unknown>[]>;
}

/**
 * Permanent private storage. Paths are relative, such as `media/<id>.jpg`, because the absolute
 * directory changes when the app is updated.
 */
export interface FileStore {
  /** Creates missing directories, and replaces an existing file. A failure leaves no partial file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when `path` does not exist. */
  readFile(path: string): Promise<Uint8Array>;
  /** Resolves when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns a URI from which an image view can load `path`. */
  getUri(path: string): string;
}

export interface Clock {
  getTime(): ZonedTime;
  /** Returns `timeMs` with the UTC offset that the device's zone has at that instant. */
  getLocalTime(timeMs: number): ZonedTime;
}

export interface ClientDependencies {
  sqlConnection: SqlConnection;
  fileStore: FileStore;
  clock: Clock;
  /** Returns a random UUID. */
  generateId(): string;
  /** Returns the digest as lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

/** The keychain. A secret stays on this device, and is readable while the device is locked. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** The app's registration with Microsoft, and the system browser in which the user signs in. */
export interface OneDriveConfig {
  clientId: string;
  /** The URL under which `/authorize` and `/token` are. */
  authorityUrl: string;
  /** Includes the API version. */
  graphUrl: string;
  redirectUri: string;
  /** Opens `url`. Resolves with the URL of the redirect to `redirectUri`, or with null when the user closes the browser. */
  openAuthSession(url: string): Promise<string | null>;
}

/**
 * What a device needs to hold several workspaces and to reach a server. Its `fileStore` holds a directory
 * per workspace; a photo's path is relative to that, so read photos through `Client.fileStore`.
 */
export interface SessionDependencies extends Omit<ClientDependencies, 'sqlConnection'> {
  /** Returns the connection to the database `name`, which consists of letters, digits and hyphens. The same name gives the same connection. */
  openSqlConnection(name: string): SqlConnection;
  secretStore: SecretStore;
  /** The standard `fetch`: it decompresses responses, and rejects only when there is no response. */
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
  /** Null in a build without a Microsoft client id. */
  oneDrive: OneDriveConfig | null;
}
