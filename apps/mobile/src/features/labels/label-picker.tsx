import { listLibraryRows } from '@sop/client';
import { MAX_LABEL_COUNT } from '@sop/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { UserFacingError } from '../../data/format-error';
import { QueryFallback } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { usePagedQuery } from '../../data/use-client-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { SearchField } from '../library/search-field';
import { LabelRow } from './label-row';

interface LabelPickerProps {
  selectedSopIds: string[];
  onChange(sopIds: string[]): void;
  header: ReactElement;
}

/** The Library's procedures in the order of their codes, each with a checkbox. */
export function LabelPicker({ selectedSopIds, onChange, header }: LabelPickerProps): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const [searchText, setSearchText] = useState('');
  const libraryQuery = { searchText, sort: 'code' } as const;
  const { query, loadMore } = usePagedQuery(['labelRows', searchText], (_client, limit) =>
    listLibraryRows(client, libraryQuery, limit),
  );

  async function selectSops(addedSopIds: string[]): Promise<void> {
    const sopIds = Array.from(new Set([...selectedSopIds, ...addedSopIds]));
    if (sopIds.length > MAX_LABEL_COUNT)
      throw new UserFacingError(
        `You can print up to ${MAX_LABEL_COUNT} labels at a time. Search to narrow the list.`,
      );
    onChange(sopIds);
  }

  async function selectAllSops(): Promise<void> {
    const rows = await listLibraryRows(client, libraryQuery, MAX_LABEL_COUNT + 1);
    await selectSops(rows.map(({ sopId }) => sopId));
  }

  function toggleSop(sopId: string): void {
    if (selectedSopIds.includes(sopId)) onChange(selectedSopIds.filter((other) => other !== sopId));
    else runAction(() => selectSops([sopId]));
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={searchText} onChange={setSearchText} />
        <View style={styles.selection}>
          <Text
            variant="label"
            color="textMuted"
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={styles.count}
          >
            {`${selectedSopIds.length} selected`}
          </Text>
          {selectedSopIds.length > 0 && <Button variant="text" label="Clear" onPress={() => onChange([])} />}
          <Button variant="text" label="Select all" onPress={() => runAction(selectAllSops)} />
        </View>
      </View>
      {query.isSuccess ? (
        <GroupedList
          items={query.data}
          getKey={(row) => row.sopId}
          renderItem={(row) => (
            <LabelRow
              row={row}
              isChecked={selectedSopIds.includes(row.sopId)}
              onToggle={() => toggleSop(row.sopId)}
            />
          )}
          onEndReached={loadMore}
          scrollResetKey={searchText}
          header={searchText === '' ? header : null}
          empty={
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title="No matches"
              message="Labels are for the procedures in the Library. Try fewer words."
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN },
  selection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -8 },
  count: { flexGrow: 1 },
});
