import { countSops, getPreferences, type Client, type LibrarySort, type SopLocation } from '@sop/client';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../data/query-fallback';
import { useClientQuery, useWorkspaceCaption } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, TabHeader } from '../../ui/screen';
import { BUTTON_HEIGHT, FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { useToastClearance } from '../../ui/toast';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useCreateSop } from '../create/use-create-sop';
import { PrintLabelsButton, ScanButton } from '../labels/library-buttons';
import { SyncBanner } from '../sync/sync-banner';
import { EmptyLibrary } from './empty-library';
import { FilterChips, NO_FILTERS } from './filter-chips';
import { LibraryResults } from './library-results';
import { OfflineBanner } from './offline-banner';
import { SearchField } from './search-field';
import { SortButton } from './sort-button';

interface LibraryOverview {
  sopCounts: Record<SopLocation, number>;
  sort: LibrarySort;
}

async function getLibraryOverview(client: Client): Promise<LibraryOverview> {
  return { sopCounts: await countSops(client), sort: (await getPreferences(client)).librarySort };
}

/** They stay above the list, unless large text would make them fill the screen. */
function Banners(): ReactNode {
  return (
    <>
      <OfflineBanner style={styles.offlineBanner} />
      <SyncBanner />
    </>
  );
}

function SearchableLibrary({ sopCounts, sort }: LibraryOverview): ReactNode {
  const createSop = useCreateSop();
  const canEditDrafts = usePermission('editDrafts');
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const isLargeText = useIsLargeText();
  const buttonClearance = canEditDrafts ? BUTTON_HEIGHT + SCREEN_MARGIN : 0;
  useToastClearance(buttonClearance);

  function showAll(): void {
    setSearchText('');
    setFilters(NO_FILTERS);
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={searchText} onChange={setSearchText} />
        <FilterChips sopCount={sopCounts.library} filters={filters} onChange={setFilters} />
      </View>
      {!isLargeText && <Banners />}
      <LibraryResults
        libraryQuery={{ ...filters, searchText, sort }}
        header={
          isLargeText ? (
            <View style={styles.scrollingBanners}>
              <Banners />
            </View>
          ) : null
        }
        bottomClearance={buttonClearance}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="Try fewer words, or remove a filter."
            action={{ label: 'Show all procedures', onPress: showAll }}
          />
        }
      />
      {canEditDrafts && (
        <Button label="New SOP" icon={Plus} onPress={() => createSop()} style={styles.newButton} />
      )}
    </>
  );
}

export function LibraryScreen(): ReactNode {
  const query = useClientQuery(['libraryOverview'], getLibraryOverview);
  const hasSops = query.isSuccess && query.data.sopCounts.library > 0;
  return (
    <Screen>
      <TabHeader title="Library" caption={useWorkspaceCaption()}>
        {hasSops && <SortButton sort={query.data.sort} />}
        {hasSops && <PrintLabelsButton />}
        <ScanButton />
      </TabHeader>
      {!query.isSuccess && <QueryFallback query={query} />}
      {query.isSuccess &&
        (hasSops ? <SearchableLibrary {...query.data} /> : <EmptyLibrary sopCounts={query.data.sopCounts} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  offlineBanner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  // The banners bring the screen margin, which the list has too.
  scrollingBanners: { marginHorizontal: -SCREEN_MARGIN },
  newButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
