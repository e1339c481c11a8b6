import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { formatRevisionReference } from './sop-heading';

interface RevisionRowProps {
  code: string;
  revisionNumber: number;
  title: string;
  description?: string;
  badges: ReactNode;
  /** Who and when. */
  caption: string;
  onPress(): void;
}

/** A list row for something that concerns one revision, such as a review or a run. */
export function RevisionRow({
  code,
  revisionNumber,
  title,
  description,
  badges,
  caption,
  onPress,
}: RevisionRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="code" color="textMuted">
          {formatRevisionReference(code, revisionNumber)}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {description ? (
          <Text color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        <View style={styles.statusLine}>
          {badges}
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
      </View>
      <Icon icon={ChevronRight} size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginTop: 4,
  },
});
