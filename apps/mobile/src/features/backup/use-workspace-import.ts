import { findSoloEntry, importWorkspace } from '@sop/client';

import { useSession } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { formatCount } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { useShowLibrary } from '../navigation/use-show-library';
import { INITIAL_PROGRESS } from './transfer-progress';
import type { ReportProgress } from './use-transfer';

/** Android's file providers disagree on the type of a zip. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** Returns a function that imports the file that the user picks, and shows the Library with its procedures. */
export function useWorkspaceImport(): (reportProgress: ReportProgress) => Promise<void> {
  const session = useSession();
  const dialogs = useDialogs();
  const { documentPicker } = useServices();
  const showLibrary = useShowLibrary();

  async function confirmImport(fileName: string): Promise<boolean> {
    if (!findSoloEntry(session.store.getState().workspaces)) return true;
    return dialogs.confirm({
      title: 'Import this file?',
      message: `${fileName} is merged into this phone’s own workspace: its procedures are added, and its newer edits and deletions apply here too. A team’s file opens separately, read-only.`,
      confirmLabel: 'Import',
    });
  }

  return async (reportProgress) => {
    const [file] = await documentPicker.pickFiles({ mimeTypes: ZIP_MIME_TYPES, isMultiple: false });
    if (!file || !(await confirmImport(file.fileName))) return;
    reportProgress(INITIAL_PROGRESS);
    const reader = { byteCount: file.sizeBytes, read: file.readRange };
    const { sopCount, isReadOnly, missingMediaCount } = await importWorkspace(
      session,
      reader,
      reportProgress,
    );
    showLibrary();
    const summary = `${isReadOnly ? 'Opened' : 'Imported'} ${formatCount(sopCount, 'procedure')}.`;
    if (missingMediaCount === 0) showToast(summary);
    else showErrorToast(`${summary} The file lacks ${missingMediaCount} of their photos and recordings.`);
  };
}
