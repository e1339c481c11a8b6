import type { Problem } from '@sop/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PhotoView } from '../../ui/sop/photo';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';

const PHOTO_WIDTH = 96;

interface ProblemCardProps {
  problem: Pick<Problem, 'note' | 'photo'>;
  stepNumber: number | null;
  /** Without it, the note is shown whole. */
  maxNoteLineCount?: number;
  caption: string;
  actions: { label: string; onPress(): void }[];
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ProblemCard({
  problem,
  stepNumber,
  maxNoteLineCount,
  caption,
  actions,
  children,
}: ProblemCardProps): ReactNode {
  const { note, photo } = problem;
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={[styles.texts, !isLargeText && styles.rowTexts]}>
          <Badge
            label={stepNumber === null ? 'Problem' : `Problem at step ${stepNumber}`}
            icon={Flag}
            tone="attention"
          />
          <Text numberOfLines={maxNoteLineCount}>{note}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
        {photo && (
          <View style={styles.photo}>
            <PhotoView photo={photo} label="Photo of the problem" />
          </View>
        )}
      </View>
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="text"
              label={label}
              accessibilityLabel={`${label}: ${note}`}
              onPress={onPress}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 12 },
  texts: { gap: 6 },
  rowTexts: { flex: 1 },
  photo: { width: PHOTO_WIDTH },
  // The buttons' padding lies in the card's, so that their labels line up with the text.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginHorizontal: -8,
    marginVertical: -10,
  },
});
