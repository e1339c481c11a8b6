import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type TextInputProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatError } from '../../data/format-error';
import { Button } from '../button';
import { TextField } from '../text-field';
import { createStyles, FLOATING_SHADOW, SCREEN_MARGIN, SCRIM_COLOR } from '../theme';
import { useAndroidBack } from '../use-android-back';
import type { DialogControls } from './dialog-provider';
import { DialogHeading, type DialogTexts } from './sheet';

export interface TextPromptOptions extends DialogTexts {
  label: string;
  submitLabel: string;
  initialText?: string;
  /** The error for empty text. Without it, empty text is accepted. */
  requiredMessage?: string;
  isDestructive?: boolean;
  inputProps?: Pick<
    TextInputProps,
    | 'placeholder'
    | 'multiline'
    | 'maxLength'
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoCorrect'
    | 'inputMode'
  >;
  /** Receives the trimmed text. If it throws, the prompt stays open with the text and shows the error. */
  onSubmit(text: string): unknown;
}

interface TextPromptProps extends TextPromptOptions {
  controls: DialogControls<true>;
  confirmDiscard(): Promise<boolean>;
}

export function TextPrompt(props: TextPromptProps): ReactNode {
  const {
    title,
    message,
    label,
    submitLabel,
    initialText = '',
    requiredMessage,
    isDestructive,
    inputProps,
    controls,
  } = props;
  const { isOpen, close, remove } = controls;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const isSubmittingRef = useRef(false);

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    if (requiredMessage && text.trim() === '') return setError(requiredMessage);
    isSubmittingRef.current = true;
    setIsBusy(true);
    try {
      await props.onSubmit(text.trim());
      close(true);
    } catch (submitError) {
      setError(formatError(submitError));
      setIsBusy(false);
      isSubmittingRef.current = false;
    }
  }

  async function cancel(): Promise<void> {
    if (isSubmittingRef.current) return;
    if (text.trim() === initialText.trim() || (await props.confirmDiscard())) close();
  }

  useAndroidBack(isOpen, () => void cancel());
  useEffect(() => {
    if (!isOpen) remove();
  }, [isOpen, remove]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => void cancel()}
        style={StyleSheet.absoluteFill}
      />
      <View
        onAccessibilityEscape={() => void cancel()}
        style={[styles.card, { marginTop: insets.top + 8, marginBottom: insets.bottom + 8 }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <DialogHeading title={title} message={message} />
          <TextField
            autoFocus
            label={label}
            value={text}
            error={error}
            onChangeText={(value) => {
              setText(value);
              setError(null);
            }}
            {...(inputProps?.multiline
              ? {}
              : { returnKeyType: 'done', submitBehavior: 'submit', onSubmitEditing: () => void submit() })}
            {...inputProps}
          />
        </ScrollView>
        <View style={styles.buttons}>
          <Button variant="secondary" label="Cancel" onPress={() => void cancel()} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isBusy={isBusy}
            onPress={() => void submit()}
            style={styles.submitButton}
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: 12, backgroundColor: SCRIM_COLOR },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  scroll: { flexGrow: 0 },
  content: { gap: 16, padding: SCREEN_MARGIN, paddingTop: 20 },
  buttons: { flexDirection: 'row', gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  submitButton: { flex: 1 },
}));
