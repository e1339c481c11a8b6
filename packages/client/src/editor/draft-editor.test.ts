import { createDraftSop, createFakeDependencies, createSubmittedSop, createTestClient } from '@sop/fakes';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { subscribeToCommits } from '../client';
import { returnReview } from '../reviews/review-actions';
import { getDraftContent, updateDraft } from '../sops/drafts';
import { loadSopState } from '../sops/stored-sop';
import { AUTOSAVE_DELAY_MS, SAVE_RETRY_DELAY_MS, type DraftEditor } from './draft-editor';
import { getDraftEditor, retainDraftEditor } from './editor-registry';
import { TYPING_PAUSE_MS } from './undo-history';

async function openEditor() {
  const dependencies = createFakeDependencies();
  const client = await createTestClient(dependencies);
  const sopId = await createDraftSop(client, { title: 'Pump' });
  const editor = await getDraftEditor(client, sopId);
  return { ...dependencies, client, sopId, editor, getStoredContent: () => getDraftContent(client, sopId) };
}

function typeText(editor: DraftEditor, name: 'title' | 'code' | 'scope', text: string) {
  editor.edit((content) => ({ ...content, [name]: text }), name);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('autosave', () => {
  it('saves during continuous typing', async () => {
    const { editor, getStoredContent } = await openEditor();

    for (const text of ['Pump P', 'Pump P-', 'Pump P-3']) {
      typeText(editor, 'title', text);
      await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 3);
    }

    expect((await getStoredContent()).title).toBe('Pump P-3');
  });

  it('reports "saved" only after the commit', async () => {
    const { client, editor } = await openEditor();
    const events: string[] = [];
    subscribeToCommits(client, () => events.push('commit'));
    editor.store.subscribe((state) => events.push(state.saveStatus));

    typeText(editor, 'title', 'Fan');
    await editor.flush();

    expect(events).toEqual(['saving', 'commit', 'saved']);
  });

  it('does not report "saved" for an edit made during a save', async () => {
    const { client, editor } = await openEditor();
    subscribeToCommits(client, () => typeText(editor, 'scope', 'Line 2'));

    typeText(editor, 'title', 'Fan');
    await editor.flush();

    expect(editor.store.getState().saveStatus).toBe('saving');
  });

  it('saves an undo made during the save of the undone edit', async () => {
    const { client, editor, getStoredContent } = await openEditor();
    subscribeToCommits(client, () => editor.undo());

    typeText(editor, 'title', 'Fan');
    await vi.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS + 1);

    expect((await getStoredContent()).title).toBe('Pump');
  });

  it('commits once for concurrent flushes', async () => {
    const { client, editor } = await openEditor();
    const onCommit = vi.fn();
    subscribeToCommits(client, onCommit);

    typeText(editor, 'title', 'Fan');
    await Promise.all([editor.flush(), editor.flush()]);

    expect(onCommit).toHaveBeenCalledOnce();
  });

  it('leaves a returned revision returned when an edit is undone before its save', async () => {
    const client = await createTestClient();
    const target = await createSubmittedSop(client);
    await returnReview(client, target, 'Add the drain valve.');
    const editor = await getDraftEditor(client, target.sopId);

    typeText(editor, 'title', 'Fan');
    editor.undo();
    await editor.flush();

    expect((await loadSopState(client, target.sopId)).openRevision?.state).toBe('returned');
  });
});

describe('a failed save', () => {
  async function openFailedEditor() {
    const context = await openEditor();
    context.sqlConnection.setDiskFull(true);
    typeText(context.editor, 'title', 'Fan');
    await context.editor.flush();
    return context;
  }

  it('keeps the text and the cause', async () => {
    const { editor } = await openFailedEditor();

    expect(editor.store.getState()).toMatchObject({
      content: { title: 'Fan' },
      saveStatus: 'failed',
      saveError: { message: 'database or disk is full' },
    });
  });

  it('is retried until it succeeds', async () => {
    const { sqlConnection, getStoredContent } = await openFailedEditor();

    await vi.advanceTimersByTimeAsync(3 * SAVE_RETRY_DELAY_MS);
    sqlConnection.setDiskFull(false);
    await vi.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect((await getStoredContent()).title).toBe('Fan');
  });

  it('keeps the text while another SOP is opened', async () => {
    const { client, sopId, sqlConnection } = await openFailedEditor();
    sqlConnection.setDiskFull(false);

    await getDraftEditor(client, await createDraftSop(client));

    expect((await getDraftEditor(client, sopId)).getContent().title).toBe('Fan');
  });

  it('keeps the text through a reload', async () => {
    const { editor } = await openFailedEditor();

    await editor.reload();

    expect(editor.getContent().title).toBe('Fan');
  });
});

describe('undo', () => {
  it('reverts continuous typing at once', async () => {
    const { editor } = await openEditor();
    typeText(editor, 'title', 'Pump P');
    typeText(editor, 'title', 'Pump P-3');

    editor.undo();

    expect(editor.store.getState()).toMatchObject({ content: { title: 'Pump' }, canUndo: false });
  });

  it('stops at a pause in typing', async () => {
    const { editor, clock } = await openEditor();
    typeText(editor, 'title', 'Pump P');
    clock.advance(TYPING_PAUSE_MS + 1);
    typeText(editor, 'title', 'Pump P-3');

    editor.undo();

    expect(editor.getContent().title).toBe('Pump P');
  });

  it('stops at a change of field', async () => {
    const { editor } = await openEditor();
    typeText(editor, 'title', 'Fan');
    typeText(editor, 'scope', 'Line 2');

    editor.undo();

    expect(editor.getContent()).toMatchObject({ title: 'Fan', scope: '' });
  });

  it('ends when the last screen releases the editor', async () => {
    const { editor } = await openEditor();
    const release = retainDraftEditor(editor);
    typeText(editor, 'title', 'Fan');

    release();

    expect(editor.store.getState().canUndo).toBe(false);
  });
});

describe('a taken code', () => {
  async function typeTakenCode() {
    const context = await openEditor();
    await createDraftSop(context.client, { code: 'FAN-12', title: 'Fan lockout' });
    for (const text of ['', 'fan-1', 'fan-12']) {
      typeText(context.editor, 'code', text);
      await context.editor.flush();
    }
    return context;
  }

  it('leaves the previous code stored, not a prefix of the taken one', async () => {
    const { getStoredContent } = await typeTakenCode();

    expect((await getStoredContent()).code).toBe('LOTO-001');
  });

  it('is reported with its holder', async () => {
    const { editor } = await typeTakenCode();

    expect(editor.store.getState().codeConflict).toMatchObject({
      holder: { title: 'Fan lockout' },
      storedCode: 'LOTO-001',
    });
  });

  it('does not hold up other fields', async () => {
    const { editor, getStoredContent } = await typeTakenCode();

    typeText(editor, 'scope', 'Line 2');
    await editor.flush();

    expect(await getStoredContent()).toMatchObject({ code: 'LOTO-001', scope: 'Line 2' });
  });

  it('is stored once typing makes it free', async () => {
    const { editor, getStoredContent } = await typeTakenCode();

    typeText(editor, 'code', 'fan-123');
    await editor.flush();

    expect((await getStoredContent()).code).toBe('fan-123');
  });

  it('is gone when the editor is opened again', async () => {
    const { client, sopId } = await typeTakenCode();

    const { store } = await getDraftEditor(client, sopId);

    expect(store.getState()).toMatchObject({ content: { code: 'LOTO-001' }, codeConflict: null });
  });
});

describe('getDraftEditor', () => {
  it('returns one editor to concurrent callers', async () => {
    const client = await createTestClient();
    const sopId = await createDraftSop(client);

    const [first, second] = await Promise.all([getDraftEditor(client, sopId), getDraftEditor(client, sopId)]);

    expect(first).toBe(second);
  });

  it('returns what was stored since the editor was last used', async () => {
    const { client, sopId } = await openEditor();

    await updateDraft(client, sopId, (content) => ({ ...content, title: 'Fan' }));

    expect((await getDraftEditor(client, sopId)).getContent().title).toBe('Fan');
  });
});
