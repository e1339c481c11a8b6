import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

/** Beyond this, one word no longer fits a button that shares its row. */
const MAX_LABEL_SCALE = 1.5;

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  text: { foreground: 'primary', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, when several buttons share one. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  /** The label or the text beside it must say why. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const backgroundColor = background ? colors[isDisabled ? 'surfaceMuted' : background] : undefined;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant === 'text' && styles.textButton, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={color} />
      )}
      <Text
        variant={variant === 'text' ? 'labelStrong' : 'heading'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** "plain" suits a header, "filled" a toolbar, and "large" stands beside a Button. */
  variant?: 'plain' | 'filled' | 'large';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const size = variant === 'large' ? BUTTON_HEIGHT : MIN_TOUCH_SIZE;
  const backgroundColor = variant === 'plain' ? undefined : colors.surfaceMuted;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        { minWidth: size, minHeight: size, backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.button,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { borderRadius: RADII.button, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
