import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '../../ui/theme';

const BAR_WIDTH = 3;

interface WaveformProps {
  /** From 0 to 1, one bar each. */
  levels: number[];
  height: number;
  color?: ColorName;
}

/** Spreads its bars over its parent's width. They taper toward both ends. */
export function Waveform({ levels, height, color = 'primary' }: WaveformProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {levels.map((level, index) => {
        const taper = Math.sin((Math.PI * (index + 1)) / (levels.length + 1)) ** 0.6;
        const barHeight = BAR_WIDTH + (height - BAR_WIDTH) * level * taper;
        return <View key={index} style={[styles.bar, { height: barHeight, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
