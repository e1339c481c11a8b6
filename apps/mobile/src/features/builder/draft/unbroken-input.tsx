import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { preventLineBreaksInFacts } from '../../../ui/prevent-line-breaks';
import { highlightPlaceholders } from '../../../ui/sop/placeholder-text';
import { Text } from '../../../ui/text';
import { TextInput, type TextInputProps } from '../../../ui/text-field';
import { createStyles } from '../../../ui/theme';

/**
 * A multiline input that, without the focus, keeps each tag and quantity on one line and highlights placeholders.
 * An overlay shows that text, because no-break characters in the input's value would be stored with the next edit.
 */
export function UnbrokenInput({ value = '', style, onFocus, onBlur, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const displayText = useMemo(
    () => (isFocused ? value : highlightPlaceholders(preventLineBreaksInFacts(value))),
    [isFocused, value],
  );
  return (
    <View style={styles.layers}>
      <TextInput
        multiline
        value={value}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...props}
      />
      {displayText !== value && (
        <View aria-hidden style={styles.overlay}>
          <Text style={[styles.overlayText, style]}>{displayText}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Both layers are in the flow, so the taller one sets the height.
  layers: { flexDirection: 'row' },
  input: { width: '100%' },
  overlay: { width: '100%', marginLeft: '-100%', pointerEvents: 'none' },
  overlayText: { flexGrow: 1, backgroundColor: colors.surface },
}));
