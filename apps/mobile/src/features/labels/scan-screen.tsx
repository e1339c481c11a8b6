import { resolveScan, type ScanResult } from '@sop/client';
import { parseSopLinkParams, type SopLink } from '@sop/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { Card } from '../../ui/card';
import { formatRevisionReference, SopHeading } from '../../ui/sop/sop-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { routes } from '../navigation/routes';
import { SCAN_TITLE, ScanFrame, type ScanAction } from './scan-frame';
import { BACKUP_COPY_NOTICE, describeScan } from './scan-texts';
import { UnknownSop } from './unknown-sop';

function getScanAction(
  sopId: string,
  { verdict, usableRevision }: ScanResult,
  isBackupCopy: boolean,
): ScanAction | null {
  if (verdict === 'purged' || verdict === 'newer_copy') return null;
  return {
    label: usableRevision && !isBackupCopy ? `Open current Rev ${usableRevision.number}` : 'View details',
    onPress: () => router.replace(routes.detail(sopId)),
  };
}

function ScannedSop({ link }: { link: SopLink }): ReactNode {
  const { sopId, copy } = link;
  const { isReadOnly = false } = useWorkspace().member;
  const query = useClientQuery(['scan', link], (client) => resolveScan(client, link));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={SCAN_TITLE} />;
  const result = query.data;
  if (!result) return <UnknownSop link={link} />;
  if (!copy && result.verdict === 'current') return <Redirect href={routes.detail(sopId)} />;

  const { code, title, revision, state } = result;
  const notice = isReadOnly && result.verdict === 'current' ? BACKUP_COPY_NOTICE : describeScan(result, copy);
  return (
    <ScanFrame
      notice={notice}
      action={getScanAction(sopId, result, isReadOnly)}
      isLastSyncHidden={isReadOnly}
    >
      <Card>
        <SopHeading
          reference={copy ? formatRevisionReference(code, copy.revisionNumber) : code}
          title={title}
        />
      </Card>
      <SuspensionBanner revision={revision} />
      {revision?.id !== state.approvedRevision?.id && <SuspensionBanner revision={state.approvedRevision} />}
    </ScanFrame>
  );
}

/** The target of a QR code's link, from the Library's scanner or from the system's camera. */
export function ScanScreen(): ReactNode {
  const link = parseSopLinkParams(useLocalSearchParams());
  if (link) return <ScannedSop link={link} />;
  return (
    <ScanFrame
      isLastSyncHidden
      notice={{
        icon: ScanQrCode,
        tone: 'attention',
        title: 'This code cannot be read',
        message: 'Scan it again, or search the Library for the code printed beside it.',
      }}
    />
  );
}
