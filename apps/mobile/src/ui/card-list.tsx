import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './theme';

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  /** Shown above and below the items, in the same scroll. */
  header: ReactNode;
  footer?: ReactNode;
}

/** A recycling list of separate cards. It fills the rest of a Screen. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
}: CardListProps<Item>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4 },
  item: { paddingTop: 10 },
  footer: { paddingTop: 16 },
});
