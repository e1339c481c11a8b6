import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../services/use-is-online';
import { ListGroup, ListRow } from '../../ui/list';
import { FormScreen } from '../account/form-screen';
import { FailureBanner } from '../account/server-failure';
import { NOT_CONFIGURED_MESSAGE, useOneDrive } from './onedrive-provider';
import { OneDriveRestoreRow } from './onedrive-restore';
import { TransferCard } from './transfer-progress';
import { useTransfer } from './use-transfer';
import { useWorkspaceImport } from './use-workspace-import';

export function RestoreScreen(): ReactNode {
  const oneDrive = useOneDrive();
  const isOnline = useIsOnline();
  const { runTransfer, progress, failure } = useTransfer();
  const importFile = useWorkspaceImport();
  return (
    <FormScreen
      icon={ArchiveRestore}
      title="Restore a backup"
      message="Get your procedures back, with their drafts, history, records, photos and recordings."
    >
      <FailureBanner failure={failure} />
      {progress ? (
        <TransferCard progress={progress} />
      ) : (
        <ListGroup>
          {oneDrive && isOnline ? (
            <OneDriveRestoreRow oneDrive={oneDrive} runTransfer={runTransfer} />
          ) : (
            <ListRow
              icon={CloudOff}
              tone="neutral"
              title="From OneDrive"
              description={oneDrive ? 'This needs a connection. You are offline.' : NOT_CONFIGURED_MESSAGE}
            />
          )}
          <ListRow
            icon={FileDown}
            title="From a file"
            description="A zip made with Export workspace"
            onPress={() => runTransfer(importFile)}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
