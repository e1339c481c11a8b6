import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { highlightPlaceholders } from './placeholder-text';

/** A longer title in the display size would fill a small screen. */
const MAX_DISPLAY_TITLE_LENGTH = 44;

interface SopHeadingProps {
  /** Text such as "LOTO-003 · Rev 2". */
  reference: string;
  title: string;
  badge?: ReactNode;
  isLarge?: boolean;
}

export function SopHeading({ reference, title, badge, isLarge = false }: SopHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.referenceRow}>
        <Text variant="code" color="textMuted">
          {reference}
        </Text>
        {badge}
      </View>
      <Text
        role="heading"
        variant={isLarge && title.length <= MAX_DISPLAY_TITLE_LENGTH ? 'display' : 'title'}
      >
        {highlightPlaceholders(title)}
      </Text>
    </View>
  );
}

/** Returns text such as "LOTO-003 · Rev 2". A draft may have no code. */
export function formatRevisionReference(code: string, revisionNumber: number): string {
  return [code, `Rev ${revisionNumber}`].filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  referenceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
});
