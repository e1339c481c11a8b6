import type { ReactNode } from 'react';
import { View } from 'react-native';

import { preventLineBreaksInFacts } from '../prevent-line-breaks';
import { Text } from '../text';
import { highlightPlaceholders } from './placeholder-text';

/** A caption above its value. It renders nothing for an empty `value`. */
export function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  if (value === '') return null;
  return (
    <View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text>{highlightPlaceholders(preventLineBreaksInFacts(value))}</Text>
    </View>
  );
}
