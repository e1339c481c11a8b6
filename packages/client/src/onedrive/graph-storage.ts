import { z } from 'zod';

import { BackupError } from '../backup/backup-error';
import type { BackupStorage, StorageEntry } from '../backup/backup-storage';
import type { SessionDependencies } from '../dependencies';
import { exchangeMessage, parseResponse, type MicrosoftResponse } from './exchange-message';
import type { GraphClient } from './graph-client';
import { createStatusError } from './status-error';

/** A download URL answers one of these when it has expired, or its file was replaced. */
const STALE_DOWNLOAD_STATUSES = [401, 403, 404];

const uploadedItemSchema = z.object({ eTag: z.string() });
const fileItemSchema = z.object({
  eTag: z.string(),
  size: z.int(),
  '@microsoft.graph.downloadUrl': z.string(),
});
type FileItem = z.infer<typeof fileItemSchema>;

const childrenPageSchema = z.object({
  value: z.array(z.object({ name: z.string(), size: z.int().default(0), folder: z.object({}).optional() })),
  '@odata.nextLink': z.string().optional(),
});

/** The app folder of the signed-in account's OneDrive. */
export function createGraphStorage(fetch: SessionDependencies['fetch'], graph: GraphClient): BackupStorage {
  function getItemUrl(path: string): string {
    return `${graph.appRootUrl}:/${path.split('/').map(encodeURIComponent).join('/')}`;
  }

  async function findItem(path: string, signal: AbortSignal | undefined): Promise<FileItem | null> {
    const response = await graph.send({ url: getItemUrl(path), signal });
    return response && parseResponse(fileItemSchema, response);
  }

  /** The URL is pre-authorized, and its host must not receive the access token. */
  function requestContent(item: FileItem, signal: AbortSignal | undefined): Promise<MicrosoftResponse> {
    const url = item['@microsoft.graph.downloadUrl'];
    return exchangeMessage(fetch, { url, method: 'GET', headers: {}, signal, transferBytes: item.size });
  }

  async function downloadFile(
    path: string,
    item: FileItem,
    signal: AbortSignal | undefined,
  ): Promise<Uint8Array> {
    let response = await requestContent(item, signal);
    if (STALE_DOWNLOAD_STATUSES.includes(response.status)) {
      const currentItem = await findItem(path, signal);
      if (!currentItem) throw new BackupError('conflict', `path ${path} was deleted before its download`);
      response = await requestContent(currentItem, signal);
    }
    if (response.status !== 200) throw createStatusError(response);
    return response.body;
  }

  return {
    async findFile(path, signal) {
      const item = await findItem(path, signal);
      return item && { tag: item.eTag, byteCount: item.size, read: () => downloadFile(path, item, signal) };
    },

    async writeFile(path, bytes, expectedTag, signal) {
      const conflictBehavior = expectedTag === null ? 'fail' : 'replace';
      const response = await graph.send({
        url: `${getItemUrl(path)}:/content?@microsoft.graph.conflictBehavior=${conflictBehavior}`,
        method: 'PUT',
        headers: {
          'content-type': 'application/octet-stream',
          ...(expectedTag && { 'if-match': expectedTag }),
        },
        // The copy gives `fetch` the non-shared buffer that its type requires.
        body: new Uint8Array(bytes),
        transferBytes: bytes.byteLength,
        signal,
      });
      if (response) return parseResponse(uploadedItemSchema, response).eTag;
      graph.invalidateAppFolder();
      throw new BackupError('conflict', `path ${path} or the app folder was deleted before the upload`);
    },

    async listDirectory(path, signal) {
      const entries: StorageEntry[] = [];
      let url: string | undefined = `${getItemUrl(path)}:/children`;
      while (url !== undefined) {
        const response = await graph.send({ url, signal });
        if (!response) return [];
        const page = parseResponse(childrenPageSchema, response);
        for (const { name, size, folder } of page.value)
          entries.push({ name, byteCount: size, isDirectory: folder !== undefined });
        url = page['@odata.nextLink'];
      }
      return entries;
    },

    async deleteFile(path, signal) {
      await graph.send({ url: getItemUrl(path), method: 'DELETE', signal });
    },
  };
}
