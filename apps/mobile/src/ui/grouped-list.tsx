import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './card';
import { ListCell } from './list';
import { SCREEN_MARGIN } from './theme';

const GRID_GAP = 12;

interface GroupedListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  onEndReached?(): void;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** Room for something that floats over the end of the list. */
  bottomClearance?: number;
  /** With more than one, each item is a card of its own in a grid. */
  columnCount?: number;
}

/** A recycling list of any length with the look of ListGroup. It fills the rest of a Screen. */
export function GroupedList<Item>({
  items,
  getKey,
  renderItem,
  onEndReached,
  scrollResetKey,
  header,
  empty,
  bottomClearance = 0,
  columnCount = 1,
}: GroupedListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  const isGrid = columnCount > 1;

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (isGrid) return <Card style={styles.gridCell}>{renderItem(item)}</Card>;
    return (
      <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </ListCell>
    );
  }

  return (
    <FlashList
      ref={listRef}
      numColumns={columnCount}
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // FlashList's default holds the visible rows still, which would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: isGrid ? SCREEN_MARGIN - GRID_GAP / 2 : SCREEN_MARGIN,
        paddingBottom: SCREEN_MARGIN + Math.max(insets.bottom, bottomClearance),
      }}
    />
  );
}

const styles = StyleSheet.create({
  gridCell: { flexGrow: 1, margin: GRID_GAP / 2, padding: 0, overflow: 'hidden' },
});
