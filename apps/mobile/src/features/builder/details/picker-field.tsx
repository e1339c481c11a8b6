import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createStyles, RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface PickerFieldProps {
  label: string;
  /** Null shows "None". */
  value: string | null;
  onPress(): void;
}

/** Looks like a TextField, and opens a list of choices. */
export function PickerField({ label, value, onPress }: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const text = value ?? 'None';
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${text}`} onPress={() => onPress()} style={styles.frame}>
        <Text color={value === null ? 'textMuted' : 'text'} style={styles.value}>
          {text}
        </Text>
        <Icon icon={ChevronDown} size={20} color="textMuted" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, paddingVertical: 8 },
}));
