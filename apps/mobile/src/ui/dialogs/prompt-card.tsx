import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatError } from '../../data/format-error';
import { Button } from '../button';
import { createStyles, FLOATING_SHADOW, SCREEN_MARGIN, SCRIM_COLOR } from '../theme';
import { useAndroidBack } from '../use-android-back';
import type { DialogControls } from './dialog-provider';
import { PromptScroll } from './prompt-scroll';
import { DialogHeading, type DialogTexts } from './sheet';

interface PromptFormOptions {
  controls: DialogControls<true>;
  /** When true, cancelling asks first. */
  hasChanges: boolean;
  confirmDiscard(): Promise<boolean>;
  /** Resolves true to close the prompt, and false to keep it open. */
  onSubmit(): Promise<boolean>;
  /** Receives the user-facing text of an error that `onSubmit` threw. */
  onError(message: string): void;
}

interface PromptForm {
  isBusy: boolean;
  submit(): void;
  cancel(): void;
}

export function usePromptForm(options: PromptFormOptions): PromptForm {
  const { isOpen, close, remove } = options.controls;
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const isSubmittingRef = useRef(false);

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsBusy(true);
    try {
      if (await options.onSubmit()) return close(true);
    } catch (error) {
      options.onError(formatError(error));
    }
    setIsBusy(false);
    isSubmittingRef.current = false;
  }

  async function cancel(): Promise<void> {
    if (isSubmittingRef.current) return;
    if (!options.hasChanges || (await options.confirmDiscard())) close();
  }

  useAndroidBack(isOpen, () => void cancel());
  useEffect(() => {
    if (!isOpen) remove();
  }, [isOpen, remove]);
  return { isBusy, submit: () => void submit(), cancel: () => void cancel() };
}

interface PromptCardProps extends DialogTexts {
  form: PromptForm;
  submitLabel: string;
  isDestructive?: boolean;
  /** The fields. */
  children: ReactNode;
}

/** A form in a card that stays above the keyboard. */
export function PromptCard({
  form,
  title,
  message,
  submitLabel,
  isDestructive,
  children,
}: PromptCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable role="button" aria-label="Dismiss" onPress={form.cancel} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={form.cancel}
        style={[styles.card, { marginTop: insets.top + 8, marginBottom: insets.bottom + 8 }]}
      >
        <PromptScroll>
          <DialogHeading title={title} message={message} />
          {children}
        </PromptScroll>
        <View style={styles.buttons}>
          <Button variant="secondary" label="Cancel" onPress={form.cancel} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isBusy={form.isBusy}
            onPress={form.submit}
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
  buttons: { flexDirection: 'row', gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  submitButton: { flex: 1 },
}));
