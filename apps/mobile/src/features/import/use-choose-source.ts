import { router } from 'expo-router';

import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { routes } from '../navigation/routes';
import { useImportBatch } from './import-layout';
import type { DocumentSource } from './read-document';

function createTextSource(text: string): DocumentSource {
  const bytes = new TextEncoder().encode(text);
  return { fileName: '', sizeBytes: bytes.length, readAll: async () => bytes };
}

/** Each function resolves once the user has chosen; the reading continues in the batch. */
export function useChooseSource(): { chooseFiles(): Promise<void>; pasteText(): Promise<void> } {
  const batch = useImportBatch();
  const dialogs = useDialogs();
  const { documentPicker, clipboard } = useServices();

  /** A document that is the only one opens its preview at once. */
  async function readSources(sources: DocumentSource[]): Promise<void> {
    const [entry] = await batch.readSources(sources);
    if (entry?.status === 'ready' && batch.store.getState().entries.length === 1)
      router.navigate(routes.importPreview(entry.id));
  }

  async function chooseFiles(): Promise<void> {
    // Markdown has no reliable media type, and a PDF must be selectable to be told what to do instead.
    void readSources(await documentPicker.pickFiles({ isMultiple: true }));
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() !== '') return void readSources([createTextSource(clipboardText)]);
    await dialogs.promptText({
      title: 'Paste text',
      message: 'Nothing could be read from the clipboard. Copy the procedure, then paste it here.',
      label: 'Procedure text',
      submitLabel: 'Import',
      requiredMessage: 'Paste the text first.',
      inputProps: { multiline: true, autoCorrect: false },
      onSubmit: (text) => void readSources([createTextSource(text)]),
    });
  }

  return { chooseFiles, pasteText };
}
