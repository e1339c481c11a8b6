import { exportWorkspace } from '@sop/client';
import { getCalendarDate } from '@sop/domain';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useWorkspace } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { FailureBanner } from '../account/server-failure';
import { INITIAL_PROGRESS, TransferCard } from './transfer-progress';
import { useTransfer, type ReportProgress } from './use-transfer';
import { useWorkspaceImport } from './use-workspace-import';

/** At 4 bytes a character, the file name stays under the 255 bytes that file systems allow. */
const MAX_NAME_CHARACTER_COUNT = 50;

export function WorkspaceFileSection(): ReactNode {
  const client = useClient();
  const { name } = useWorkspace();
  const { sharing, clock } = useServices();
  const { runTransfer, progress, failure } = useTransfer();
  const [missingMediaCount, setMissingMediaCount] = useState(0);
  const importFile = useWorkspaceImport();

  function exportFile(reportProgress: ReportProgress): Promise<void> {
    const baseName = [...(name || 'SOP Builder')].slice(0, MAX_NAME_CHARACTER_COUNT).join('');
    reportProgress({ ...INITIAL_PROGRESS, phase: 'packing' });
    setMissingMediaCount(0);
    return sharing.shareZip(
      `${baseName} workspace ${getCalendarDate(clock.getTime())}.zip`,
      async (writer) => {
        const result = await exportWorkspace(client, writer, reportProgress);
        setMissingMediaCount(result.missingMediaCount);
      },
    );
  }

  return (
    <Section title="Workspace file">
      <FailureBanner failure={failure} />
      {missingMediaCount > 0 && (
        <Banner
          tone="attention"
          icon={ImageOff}
          title="The exported file is not complete"
          message={`It lacks ${missingMediaCount} of your photos and recordings, which have not reached this phone yet. Export again once they have.`}
        />
      )}
      {progress ? (
        <TransferCard progress={progress} />
      ) : (
        <ListGroup>
          <ListRow
            icon={FileUp}
            title="Export workspace"
            description="Procedures, records, photos and recordings in one file"
            onPress={() => runTransfer(exportFile)}
          />
          <ListRow
            icon={FileDown}
            title="Import workspace"
            description="Add the procedures of an exported file"
            onPress={() => runTransfer(importFile)}
          />
        </ListGroup>
      )}
    </Section>
  );
}
