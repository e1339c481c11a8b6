import type { ContentUpdate } from '@sop/client';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../ui/text-field';
import { PlaceholderChips } from '../placeholders/placeholder-chips';
import { useDraftContent, useDraftSession, useFocusTarget } from './draft-session';
import { UnbrokenInput } from './unbroken-input';

type FieldProps = Omit<ComponentProps<typeof TextField>, 'ref' | 'onChangeText'>;

/** For codes, tags and quantities, which the keyboard must not rewrite. */
export const VERBATIM_INPUT_PROPS = { autoCorrect: false, spellCheck: false, autoComplete: 'off' } as const;

/** For a short value that must wrap rather than scroll out of view. Return closes the keyboard. */
export const WRAPPING_INPUT_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
  style: { minHeight: 50 },
} as const;

interface DraftFieldProps extends FieldProps {
  /** Names the input for `requestFocus`, and groups its typing into one undo entry. */
  inputKey: string;
  createUpdate(text: string): ContentUpdate;
}

/** A labelled input that writes each keystroke to the draft. */
export function DraftField({ inputKey, createUpdate, ...props }: DraftFieldProps): ReactNode {
  const { editor } = useDraftSession();
  const isGrowing = props.multiline && !props.scrollEnabled;
  return (
    <View>
      <TextField
        ref={useFocusTarget(inputKey)}
        Input={isGrowing ? UnbrokenInput : undefined}
        onChangeText={(text) => editor.edit(createUpdate(text), inputKey)}
        {...props}
      />
      <PlaceholderChips texts={[props.value ?? '']} style={styles.chips} />
    </View>
  );
}

export type TextFieldName = 'title' | 'code' | 'equipment' | 'purpose' | 'scope';

export function ContentField({ name, ...props }: FieldProps & { name: TextFieldName }): ReactNode {
  return (
    <DraftField
      inputKey={name}
      value={useDraftContent((content) => content[name])}
      createUpdate={(text) => (content) => ({ ...content, [name]: text })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ chips: { marginTop: -4, marginBottom: -12 } });
