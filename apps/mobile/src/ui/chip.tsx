import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface ChipProps {
  /** A chip with only an icon needs `accessibilityLabel` instead. */
  label?: string;
  onPress(): void;
  /** "radio" is one of several, "checkbox" turns on and off, and "button" opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A picture before the label, such as a PPE pictogram. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

/** The pill is 40 high inside a touch target of 48, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  leading,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  const iconSize = useIsLargeText() ? 24 : 16;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected && styles.selectedPill,
          leading !== undefined && styles.pillWithLeading,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size={iconSize} color={color} />}
        {label === undefined ? null : (
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** Chips on one line that scrolls to the screen's edges. Its parent must have the screen margin. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 4, justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: 40,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.text, borderColor: colors.text },
  pillWithLeading: { paddingLeft: 5, gap: 8 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
}));
