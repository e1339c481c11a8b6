import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { LibraryResults } from './library-results';

export function ArchiveScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Archive" />
      <LibraryResults
        libraryQuery={{ location: 'archive', sort: 'code' }}
        empty={
          <EmptyState
            icon={Archive}
            title="Nothing is archived"
            message="To retire a procedure and keep its history, open it and choose Archive from its menu."
          />
        }
      />
    </Screen>
  );
}
