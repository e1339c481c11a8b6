import { getPpePictogramPath, PPE_DISC_COLOR, type SopContent } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../text';

/** A word of this length does not fit a quarter of a small phone's width. */
const LONG_WORD_PATTERN = /[^\s-]{11}/;
const MAX_SINGLE_COLUMN_FONT_SCALE = 1.2;
/** Keeps the pictograms together on a tablet. */
const MAX_COLUMN_WIDTH = 98;

export function PpePictogram({ name, size }: { name: string; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-6 -6 36 36">
        <Circle cx={12} cy={12} r={18} fill={PPE_DISC_COLOR} />
        <Path d={getPpePictogramPath(name)} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}

export function PpeGrid({
  content,
}: {
  content: Pick<SopContent, 'ppeItems' | 'isPpeNotRequired'>;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasLongWord = content.ppeItems.some(({ name }) => LONG_WORD_PATTERN.test(name));
  const columnSpan = (hasLongWord ? 2 : 1) * (fontScale > MAX_SINGLE_COLUMN_FONT_SCALE ? 2 : 1);
  const itemSize = { width: `${25 * columnSpan}%`, maxWidth: MAX_COLUMN_WIDTH * columnSpan } as const;
  if (content.ppeItems.length === 0) {
    return <Text color="textMuted">{content.isPpeNotRequired ? 'No PPE required' : 'Not chosen yet'}</Text>;
  }
  return (
    <View style={styles.grid}>
      {content.ppeItems.map(({ id, name }) => (
        <View key={id} style={[styles.item, itemSize]}>
          <PpePictogram name={name} size={48} />
          <Text variant="caption" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  item: { alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  name: { textAlign: 'center', maxWidth: '100%' },
});
