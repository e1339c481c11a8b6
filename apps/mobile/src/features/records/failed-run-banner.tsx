import { listRunRows, type Client, type RunRow } from '@sop/client';
import { formatDateTime } from '@sop/domain';
import { router } from 'expo-router';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';

import { useClientQuery } from '../../data/use-client-query';
import { Banner } from '../../ui/banner';
import { routes } from '../navigation/routes';

const MAX_SEARCHED_RUN_COUNT = 50;

/** Returns the newest failed run, unless a run has been completed since. A stopped run proves no repair. */
async function findOutstandingFailure(client: Client, sopId: string): Promise<RunRow | null> {
  const rows = await listRunRows(client, MAX_SEARCHED_RUN_COUNT, sopId);
  const row = rows.find(({ outcome }) => outcome === 'failed' || outcome === 'completed');
  return row?.outcome === 'failed' ? row : null;
}

export function FailedRunBanner({ sopId }: { sopId: string }): ReactNode {
  const { data: row } = useClientQuery(['outstandingFailure', sopId], (client) =>
    findOutstandingFailure(client, sopId),
  );
  if (!row) return null;
  const timeText = formatDateTime({ timeMs: row.endedAtMs, utcOffsetMinutes: row.utcOffsetMinutes });
  return (
    <Banner
      tone="danger"
      icon={OctagonX}
      title="A run failed a critical step"
      message={`${row.memberName}, ${timeText}. No run has been completed since.`}
      action={{ label: 'View run', onPress: () => router.navigate(routes.record(row.runId)) }}
    />
  );
}
