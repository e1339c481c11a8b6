import { listFactRanges } from '@sop/drafting';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { preventLineBreaks } from '../../ui/prevent-line-breaks';
import { Text } from '../../ui/text';
import { createStyles, FONTS } from '../../ui/theme';

/** Highlights the numbers and equipment tags of `text`, which are what a recognizer's error makes dangerous. */
export function HighlightedText({ text, style }: { text: string; style?: StyleProp<TextStyle> }): ReactNode {
  const styles = useStyles();
  const ranges = listFactRanges(text);
  return (
    <Text style={style}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} color="attention" style={[style, styles.fact]}>
          {preventLineBreaks(text.slice(start, end))}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  fact: { fontFamily: FONTS.semibold, backgroundColor: colors.attentionSubtle },
}));
