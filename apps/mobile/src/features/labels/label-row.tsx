import type { LibraryRow } from '@sop/client';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface LabelRowProps {
  row: LibraryRow;
  isChecked: boolean;
  onToggle(): void;
}

export function LabelRow({ row, isChecked, onToggle }: LabelRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <Icon icon={isChecked ? SquareCheck : Square} size={28} color={isChecked ? 'primary' : 'textMuted'} />
      <View style={styles.texts}>
        <Text variant="caption" color="attention">
          <Text variant="code" color="textMuted">
            {row.code}
          </Text>
          {row.approvedRevisionNumber === null && '  Not approved yet'}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {row.title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
});
