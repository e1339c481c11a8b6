import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideScreen } from '../../../ui/use-is-wide-screen';

const COLUMN_GAP = 12;

/** Lays out short fields in two columns on a tablet, and in one on a phone. */
export function FieldGrid({ rowGap, children }: { rowGap: number; children: ReactNode }): ReactNode {
  const width = useIsWideScreen() ? '50%' : '100%';
  return (
    <View style={[styles.grid, { rowGap }]}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
});
