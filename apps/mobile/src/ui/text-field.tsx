import { useEffect, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Text } from './text';
import { createStyles, MAX_FONT_SCALE, RADII, TYPOGRAPHY, useTheme } from './theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** An input without a frame, in the body font. A multiline one grows with its text. It needs an `aria-label`. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS would otherwise add and remove spaces around pasted values.
      smartInsertDelete={false}
      scrollEnabled={props.multiline ? false : undefined}
      style={[
        useStyles().input,
        props.multiline && { lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  /** Replaces the plain input. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hint,
  error,
  Input = TextInput,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // On a phone, the "alert" role alone is not spoken when it appears.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Input
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          props.multiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
          style,
        ]}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    padding: 0,
    paddingTop: 0,
    minWidth: 0,
  },
  field: { gap: 6 },
  frame: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multilineFrame: { minHeight: 92 },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
}));
