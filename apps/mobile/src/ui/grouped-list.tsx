import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from './list';
import { SCREEN_MARGIN } from './theme';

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
}: GroupedListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </ListCell>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // FlashList's default holds the visible rows still, which would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: SCREEN_MARGIN + Math.max(insets.bottom, bottomClearance),
      }}
    />
  );
}
