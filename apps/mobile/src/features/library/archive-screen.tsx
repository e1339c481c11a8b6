import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { usePermission } from '../../data/use-permission';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { LibraryResults } from './library-results';

export function ArchiveScreen(): ReactNode {
  const canArchive = usePermission('approve');
  return (
    <Screen>
      <ScreenHeader title="Archive" />
      <LibraryResults
        libraryQuery={{ location: 'archive', sort: 'code' }}
        empty={
          <EmptyState
            icon={Archive}
            title="Nothing is archived"
            message={
              canArchive
                ? 'To retire a procedure and keep its history, open it and choose Archive from its menu.'
                : 'Procedures that an approver retires are kept here, with their history.'
            }
          />
        }
      />
    </Screen>
  );
}
