import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/list';
import { ValueRow } from '../../ui/value-row';

/** Says what an export will contain. */
export function CountCard({ rows }: { rows: [label: string, count: number | string][] }): ReactNode {
  return (
    <ListGroup>
      {rows.map(([label, count]) => (
        <View key={label} style={styles.row}>
          <ValueRow label={label} value={count} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
});
