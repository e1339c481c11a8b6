import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './theme';

interface ValueRowProps {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** A label with its value at the end of the line, or on the next line when both do not fit. */
export function ValueRow({ label, value, color = 'text' }: ValueRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="labelStrong" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { flexShrink: 1 },
});
