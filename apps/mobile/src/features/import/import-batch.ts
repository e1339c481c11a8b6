import { importSop, type Client, type ImportResult, type PreparedImport } from '@sop/client';
import { createStore } from 'zustand';

import { formatError } from '../../data/format-error';
import type { ImageEncoder } from '../../services';
import { readDocument, type DocumentSource } from './read-document';

/** The photos of documents that are read and not yet created stay in memory. */
const MAX_PENDING_PHOTO_BYTES = 150 * 1024 * 1024;
const MEMORY_FULL_MESSAGE =
  'Too many pictures are waiting. Create the drafts above, then choose this file again.';

type EntryState =
  | { status: 'refused'; message: string }
  /** `message` says why the last try to create the draft failed. */
  | { status: 'ready'; prepared: PreparedImport; message?: string }
  | { status: 'created'; result: ImportResult };

export type ImportEntry = EntryState & { id: string; fileName: string };

interface ReadProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  /** Of the current file, from 0 to 1. */
  fraction: number;
}

interface BatchState {
  entries: ImportEntry[];
  /** Null unless documents are being read. */
  progress: ReadProgress | null;
}

function countPendingPhotoBytes(entries: ImportEntry[]): number {
  return entries
    .flatMap((entry) => (entry.status === 'ready' ? entry.prepared.jpegs : []))
    .reduce((sum, jpeg) => sum + (jpeg?.bytes.length ?? 0), 0);
}

/** True while leaving would discard a document that has no draft yet. */
export function hasPendingDocuments({ entries, progress }: BatchState): boolean {
  return progress !== null || entries.some(({ status }) => status === 'ready');
}

/** The documents of one visit to the import screen. Each succeeds or fails by itself. */
export class ImportBatch {
  readonly store = createStore<BatchState>(() => ({ entries: [], progress: null }));
  private readonly client: Client;
  private readonly imageEncoder: ImageEncoder;
  private currentRead = { isCancelled: false };

  constructor(client: Client, imageEncoder: ImageEncoder) {
    this.client = client;
    this.imageEncoder = imageEncoder;
  }

  /** Reads `sources` in turn, and resolves with their entries. */
  async readSources(sources: DocumentSource[]): Promise<ImportEntry[]> {
    const read = { isCancelled: false };
    this.currentRead = read;
    const addedEntries: ImportEntry[] = [];
    for (const [fileIndex, source] of sources.entries()) {
      const { fileName } = source;
      const onProgress = (fraction: number): void => {
        if (!read.isCancelled)
          this.store.setState({ progress: { fileName, fileIndex, fileCount: sources.length, fraction } });
      };
      onProgress(0);
      const state = await this.readSource(source, onProgress, () => read.isCancelled);
      if (read.isCancelled) return [];
      const entry = { ...state, id: this.client.generateId(), fileName };
      addedEntries.push(entry);
      this.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    }
    this.store.setState({ progress: null });
    return addedEntries;
  }

  /** The documents that are already read stay. */
  cancelReading(): void {
    this.currentRead.isCancelled = true;
    this.store.setState({ progress: null });
  }

  removeEntry(entryId: string): void {
    this.store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
  }

  /** After a failure the entry stays ready, with the reason as its `message`. */
  async createDraft(entryId: string): Promise<ImportResult> {
    const entry = this.store.getState().entries.find(({ id }) => id === entryId);
    if (entry?.status !== 'ready')
      throw new Error(`entryId ${entryId} has status ${entry?.status}, not ready`);
    try {
      const result = await importSop(this.client, entry.prepared);
      this.replaceEntry({ id: entryId, fileName: entry.fileName, status: 'created', result });
      return result;
    } catch (error) {
      this.replaceEntry({ ...entry, message: formatError(error) });
      throw error;
    }
  }

  /** Resolves with the number of entries that failed, each of which has its `message`. */
  async createAllDrafts(): Promise<number> {
    let failureCount = 0;
    for (const { id, status } of this.store.getState().entries)
      if (status === 'ready') await this.createDraft(id).catch(() => (failureCount += 1));
    return failureCount;
  }

  private replaceEntry(entry: ImportEntry): void {
    this.store.setState(({ entries }) => ({
      entries: entries.map((other) => (other.id === entry.id ? entry : other)),
    }));
  }

  private async readSource(
    source: DocumentSource,
    onProgress: (fraction: number) => void,
    isCancelled: () => boolean,
  ): Promise<EntryState> {
    if (countPendingPhotoBytes(this.store.getState().entries) > MAX_PENDING_PHOTO_BYTES)
      return { status: 'refused', message: MEMORY_FULL_MESSAGE };
    const { client, imageEncoder } = this;
    try {
      return {
        status: 'ready',
        prepared: await readDocument(source, { client, imageEncoder, onProgress, isCancelled }),
      };
    } catch (error) {
      return { status: 'refused', message: formatError(error) };
    }
  }
}
