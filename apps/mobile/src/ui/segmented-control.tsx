import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE, RADII, useTheme } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  // In the dark theme, `surface` is darker than the track and would look like a hole.
  const selectedStyle = useTheme().isDark ? styles.darkSelectedSegment : styles.selectedSegment;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: RADII.button - 3 },
  selectedSegment: { backgroundColor: colors.surface },
  darkSelectedSegment: { backgroundColor: colors.border },
  label: { fontSize: 15, textAlign: 'center' },
}));
