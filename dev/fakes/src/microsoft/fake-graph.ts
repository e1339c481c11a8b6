import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { storeDriveFile, type DriveFile, type FakeDrive } from './fake-drive';
import {
  createGraphError,
  createJsonResponse,
  createRedirect,
  type FakeOutcome,
  type FakeRequest,
  type FakeResponse,
} from './messages';

const APP_ROOT_PATH = '/v1.0/me/drive/special/approot';
/** Matches what follows APP_ROOT_PATH, such as ":/media:/children". */
const ITEM_PATTERN = /^:\/([^:]+)(?::\/(content|children))?$/;
const MAX_UPLOAD_BYTES = 250 * 1024 * 1024;
const DOWNLOAD_URL_LIFETIME_MS = 5 * 60_000;

export interface FakeGraph {
  answerApiRequest(request: FakeRequest, drive: FakeDrive, scopes: string[]): FakeOutcome;
  answerDownloadRequest(request: FakeRequest): FakeResponse;
}

function takeScriptedFailure(drive: FakeDrive, requestMethod: string): FakeResponse | null {
  const [failure] = drive.failures;
  if (!failure || (failure.method ?? requestMethod) !== requestMethod) return null;
  drive.failures.shift();
  const response = createGraphError(failure.status, 'scriptedFailure');
  if (failure.retryAfterSeconds !== undefined)
    response.headers['retry-after'] = String(failure.retryAfterSeconds);
  return response;
}

function findUploadRefusal(request: FakeRequest, drive: FakeDrive, path: string): FakeResponse | null {
  const file = drive.files.get(path);
  const expectedETag = request.headers['if-match'];
  if (request.body.byteLength > MAX_UPLOAD_BYTES) return createGraphError(413, 'requestTooLarge');
  if (drive.isFull) return createGraphError(507, 'quotaLimitReached');
  if (file && request.url.searchParams.get('@microsoft.graph.conflictBehavior') === 'fail')
    return createGraphError(409, 'nameAlreadyExists');
  if (expectedETag !== undefined && expectedETag !== file?.eTag && !drive.isIfMatchIgnored)
    return createGraphError(412, 'resourceModified');
  return null;
}

function listChildNames(drive: FakeDrive, directoryPath: string): string[] {
  const prefix = `${directoryPath}/`;
  const names = [...drive.files.keys()]
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length).replace(/\/.*/, ''));
  return [...new Set(names)];
}

/** The files API. It hands out download URLs under `downloadOrigin`. */
export function createFakeGraph(downloadOrigin: string): FakeGraph {
  const downloads = new Map<string, { drive: FakeDrive; path: string; expiresAtMs: number }>();

  function createDownloadUrl(drive: FakeDrive, path: string): string {
    const pathname = `/${randomUUID()}`;
    downloads.set(pathname, { drive, path, expiresAtMs: Date.now() + DOWNLOAD_URL_LIFETIME_MS });
    return downloadOrigin + pathname;
  }

  function describeFile(path: string, { id, bytes, eTag, cTag }: DriveFile): object {
    return { id, name: posix.basename(path), size: bytes.byteLength, eTag, cTag, file: {} };
  }

  function uploadFile(request: FakeRequest, drive: FakeDrive, path: string): FakeOutcome {
    const refusal = findUploadRefusal(request, drive, path);
    if (refusal) return refusal;
    const status = drive.files.has(path) ? 200 : 201;
    const file = storeDriveFile(drive, path, request.body);
    drive.uploadedPaths.push(path);
    if (drive.lostResponseCount === 0) return createJsonResponse(status, describeFile(path, file));
    drive.lostResponseCount -= 1;
    return 'lost';
  }

  function listChildren({ url }: FakeRequest, drive: FakeDrive, directoryPath: string): FakeResponse {
    const names = listChildNames(drive, directoryPath);
    if (names.length === 0) return createGraphError(404, 'itemNotFound');
    const startIndex = Number(url.searchParams.get('$skiptoken'));
    const endIndex = startIndex + drive.pageSize;
    const value = names.slice(startIndex, endIndex).map((name) => {
      const file = drive.files.get(`${directoryPath}/${name}`);
      return file ? describeFile(name, file) : { id: name, name, size: 0, folder: {} };
    });
    const nextLink =
      endIndex < names.length ? `${url.origin}${url.pathname}?$skiptoken=${endIndex}` : undefined;
    return createJsonResponse(200, { value, '@odata.nextLink': nextLink });
  }

  function answerItemRequest(request: FakeRequest, drive: FakeDrive): FakeOutcome {
    const [, encodedPath, facet] = ITEM_PATTERN.exec(request.url.pathname.slice(APP_ROOT_PATH.length)) ?? [];
    if (encodedPath === undefined) return createGraphError(400, 'invalidRequest');
    if (!drive.hasAppRoot) return createGraphError(404, 'itemNotFound');
    const path = decodeURIComponent(encodedPath);
    if (request.method === 'PUT' && facet === 'content') return uploadFile(request, drive, path);
    if (request.method === 'DELETE' && drive.files.delete(path))
      return { status: 204, headers: {}, body: new Uint8Array() };
    if (facet === 'children') return listChildren(request, drive, path);
    const file = drive.files.get(path);
    if (!file) return createGraphError(404, 'itemNotFound');
    const downloadUrl = createDownloadUrl(drive, path);
    if (facet === 'content') return createRedirect(downloadUrl);
    return createJsonResponse(200, {
      ...describeFile(path, file),
      '@microsoft.graph.downloadUrl': downloadUrl,
    });
  }

  return {
    answerApiRequest(request, drive, scopes) {
      if (!request.url.pathname.startsWith(APP_ROOT_PATH)) return createGraphError(400, 'invalidRequest');
      const isAllowed =
        scopes.includes('Files.ReadWrite') ||
        (scopes.includes('Files.ReadWrite.AppFolder') && !drive.isAppFolderScopeRefused);
      if (!isAllowed) return createGraphError(403, 'accessDenied');
      const failure = takeScriptedFailure(drive, request.method);
      if (failure) return failure;
      if (request.url.pathname !== APP_ROOT_PATH) return answerItemRequest(request, drive);
      drive.hasAppRoot = true;
      return createJsonResponse(200, { id: 'approot', name: 'SOP Builder', folder: {} });
    },

    answerDownloadRequest({ url, headers }) {
      const download = downloads.get(url.pathname);
      if (!download || download.expiresAtMs < Date.now() || headers.authorization !== undefined)
        return createGraphError(401, 'unauthenticated');
      const { drive, path } = download;
      const bytes = drive.files.get(path)?.bytes;
      if (!bytes) return createGraphError(404, 'itemNotFound');
      drive.downloadedPaths.push(path);
      const isCorrupt = drive.isZipCorrupt && path.endsWith('.zip');
      const body = isCorrupt ? bytes.subarray(0, bytes.byteLength >> 1) : bytes;
      return { status: 200, headers: { 'content-type': 'application/octet-stream' }, body };
    },
  };
}
