import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { UserFacingError } from '../../data/format-error';
import { TextField } from '../text-field';
import type { DialogControls } from './dialog-provider';
import { PromptCard, usePromptForm } from './prompt-card';
import type { DialogTexts } from './sheet';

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
    | 'keyboardType'
  >;
  /** Receives the trimmed text. If it throws, the prompt stays open with the text and shows the error. */
  onSubmit(text: string): unknown;
}

interface TextPromptProps extends TextPromptOptions {
  controls: DialogControls<true>;
  confirmDiscard(): Promise<boolean>;
}

export function TextPrompt(props: TextPromptProps): ReactNode {
  const { label, initialText = '', requiredMessage, inputProps, controls, confirmDiscard } = props;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const form = usePromptForm({
    controls,
    confirmDiscard,
    hasChanges: text.trim() !== initialText.trim(),
    async onSubmit() {
      if (requiredMessage && text.trim() === '') throw new UserFacingError(requiredMessage);
      await props.onSubmit(text.trim());
      return true;
    },
    onError: setError,
  });

  return (
    <PromptCard {...props} form={form}>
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
          : { returnKeyType: 'done', submitBehavior: 'submit', onSubmitEditing: form.submit })}
        {...inputProps}
      />
    </PromptCard>
  );
}
