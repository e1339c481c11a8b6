import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';

/** More segments than this are too narrow to count, so the bar becomes continuous. */
const MAX_SEGMENT_COUNT = 16;

/** Shows `value` of `total`. */
export function ProgressBar({
  value,
  total,
  label,
}: {
  value: number;
  total: number;
  label: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.bar}
    >
      {total <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.track, index < value && styles.fill]} />
        ))
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * value) / total}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 4 },
  track: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: 3, backgroundColor: colors.primary },
}));
