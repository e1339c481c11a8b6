import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/list';
import { Text } from '../../ui/text';

/** Says what an export will contain. */
export function CountCard({ rows }: { rows: [label: string, count: number | string][] }): ReactNode {
  return (
    <ListGroup>
      {rows.map(([label, count]) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="heading">{count}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  label: { flex: 1 },
});
