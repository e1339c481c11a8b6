import { listLibraryRows, type LibraryQuery } from '@sop/client';
import { formatRelativeTime } from '@sop/domain';
import type { ReactElement, ReactNode } from 'react';

import { QueryFallback } from '../../data/query-fallback';
import { usePagedQuery } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { GroupedList } from '../../ui/grouped-list';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsWideScreen } from '../../ui/use-is-wide-screen';
import { SopRow } from './sop-row';

interface LibraryResultsProps {
  libraryQuery: LibraryQuery;
  header?: ReactElement | null;
  empty: ReactElement;
  bottomClearance?: number;
}

export function LibraryResults({
  libraryQuery,
  header,
  empty,
  bottomClearance,
}: LibraryResultsProps): ReactNode {
  const now = useCurrentTime();
  const isWideScreen = useIsWideScreen();
  const isLargeText = useIsLargeText();
  const { query, loadMore } = usePagedQuery(['libraryRows', libraryQuery], (client, limit) =>
    listLibraryRows(client, libraryQuery, limit),
  );
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return (
    <GroupedList
      items={query.data}
      getKey={(row) => row.sopId}
      renderItem={(row) => <SopRow row={row} timeText={formatRelativeTime(row.updatedAtMs, now)} />}
      onEndReached={loadMore}
      scrollResetKey={JSON.stringify(libraryQuery)}
      header={header}
      empty={empty}
      columnCount={isWideScreen && !isLargeText ? 2 : 1}
      bottomClearance={bottomClearance}
    />
  );
}
