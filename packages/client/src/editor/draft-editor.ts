import { computeFieldChanges, type SopContent } from '@sop/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Client } from '../client';
import { findCodeHolder, type CodeHolder } from '../sops/codes';
import { getDraftContent, saveTypedChanges } from '../sops/drafts';
import { UndoHistory } from './undo-history';

/** Counted from the first unsaved change, so continuous typing does not postpone a save. */
export const AUTOSAVE_DELAY_MS = 300;
export const SAVE_RETRY_DELAY_MS = 5000;
/** The `typingKey` of the code field. */
export const CODE_TYPING_KEY = 'code';

export interface CodeConflict {
  code: string;
  holder: CodeHolder;
  /** The code that the database holds instead. */
  storedCode: string;
}

export interface DraftEditorState {
  content: SopContent;
  /** "saved" means committed. "failed" lasts until a save succeeds. */
  saveStatus: 'saved' | 'saving' | 'failed';
  saveError: unknown;
  /** Set by a save that found `content.code` in use, until the code changes. */
  codeConflict: CodeConflict | null;
  canUndo: boolean;
}

export type ContentUpdate = (content: SopContent) => SopContent;

function isSameContent(left: SopContent, right: SopContent): boolean {
  return Object.keys(computeFieldChanges(left, right)).length === 0;
}

/** Holds one SOP's draft in memory and saves it. Get it from `getDraftEditor`, so that an SOP has only one. */
export class DraftEditor {
  readonly sopId: string;
  readonly store: StoreApi<DraftEditorState>;
  private readonly client: Client;
  private readonly history = new UndoHistory<SopContent>();
  private savedContent: SopContent;
  /** The code from before the author began to type one. It is stored while the typed code is taken. */
  private fallbackCode: string;
  private isTypingCode = false;
  private saveTimer: ReturnType<typeof setTimeout> | null = null;
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(client: Client, sopId: string, content: SopContent) {
    this.client = client;
    this.sopId = sopId;
    this.savedContent = content;
    this.fallbackCode = content.code;
    this.store = createStore<DraftEditorState>(() => ({
      content,
      saveStatus: 'saved',
      saveError: null,
      codeConflict: null,
      canUndo: false,
    }));
  }

  getContent(): SopContent {
    return this.store.getState().content;
  }

  /** Consecutive edits with the same `typingKey` are one undo entry. */
  edit(update: ContentUpdate, typingKey?: string): void {
    const previousContent = this.getContent();
    const content = update(previousContent);
    if (isSameContent(previousContent, content)) return;
    this.history.record(previousContent, typingKey, this.client.clock.getTime().timeMs);
    this.isTypingCode = typingKey === CODE_TYPING_KEY;
    this.setContent(content);
  }

  undo(): void {
    const content = this.history.pop();
    if (content) this.setContent(content);
  }

  clearHistory(): void {
    this.history.clear();
    this.store.setState({ canUndo: false });
  }

  /** Replaces a typed code that is taken with the stored one. Call it only while `saveStatus` is "saved". */
  dropTakenCode(): void {
    this.store.setState({ content: this.savedContent, codeConflict: null });
  }

  /** Saves now, after any save in progress. Resolves false on failure, with the cause in `saveError`. */
  flush(): Promise<boolean> {
    const save = this.lastSave.then(() => this.save());
    this.lastSave = save;
    return save;
  }

  /** Takes up changes that were stored by other means, such as a sync. Unsaved edits are never replaced. */
  async reload(): Promise<void> {
    if (!(await this.flush())) return;
    const contentBeforeRead = this.getContent();
    const content = await getDraftContent(this.client, this.sopId);
    if (this.getContent() !== contentBeforeRead) return this.reload();
    if (isSameContent(this.savedContent, content)) return;
    this.savedContent = content;
    this.fallbackCode = content.code;
    this.history.clear();
    this.store.setState({ content, codeConflict: null, canUndo: false });
  }

  private setContent(content: SopContent): void {
    this.store.setState(({ saveStatus, codeConflict }) => ({
      content,
      saveStatus: saveStatus === 'failed' ? 'failed' : 'saving',
      codeConflict: codeConflict?.code === content.code ? codeConflict : null,
      canUndo: !this.history.isEmpty(),
    }));
    this.scheduleSave(AUTOSAVE_DELAY_MS);
  }

  private scheduleSave(delayMs: number): void {
    this.saveTimer ??= setTimeout(() => void this.flush(), delayMs);
  }

  private async save(): Promise<boolean> {
    if (this.saveTimer !== null) clearTimeout(this.saveTimer);
    this.saveTimer = null;
    const { content, saveStatus } = this.store.getState();
    if (saveStatus === 'saved') return true;
    try {
      const codeConflict = await this.writeContent(content);
      // An edit made during the write has scheduled its own save.
      const currentContent = this.getContent();
      this.store.setState({
        saveStatus: currentContent === content ? 'saved' : 'saving',
        saveError: null,
        codeConflict: currentContent.code === content.code ? codeConflict : null,
      });
      return true;
    } catch (saveError) {
      this.store.setState({ saveStatus: 'failed', saveError });
      this.scheduleSave(SAVE_RETRY_DELAY_MS);
      return false;
    }
  }

  private async writeContent(content: SopContent): Promise<CodeConflict | null> {
    const { client, sopId, isTypingCode } = this;
    const isNewCode = content.code !== this.savedContent.code;
    const holder = isNewCode ? await findCodeHolder(client, content.code, sopId) : null;
    const storableContent = holder ? { ...content, code: this.fallbackCode } : content;
    const changes = computeFieldChanges(this.savedContent, storableContent);
    // Even an empty write would turn a returned revision into a draft.
    if (Object.keys(changes).length > 0) await saveTypedChanges(client, sopId, changes, this.savedContent);
    this.savedContent = storableContent;
    if (!isTypingCode) this.fallbackCode = storableContent.code;
    return holder && { code: content.code, holder, storedCode: storableContent.code };
  }
}
