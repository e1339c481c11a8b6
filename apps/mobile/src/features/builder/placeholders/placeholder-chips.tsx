import { listPlaceholderNames } from '@sop/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BadgeButton } from '../draft/badge-button';
import { useDraftSession } from '../draft/draft-session';
import { formatPlaceholderName, useFillPlaceholders } from './use-fill-placeholders';

function PlaceholderChip({ name }: { name: string }): ReactNode {
  const { runAction } = useDraftSession();
  const fillPlaceholders = useFillPlaceholders();
  return (
    <BadgeButton
      tone="info"
      icon={PencilLine}
      label={formatPlaceholderName(name)}
      accessibilityLabel={`Fill in ${name}`}
      onPress={() => runAction(() => fillPlaceholders([name]))}
    />
  );
}

/** Stands under an input: a button for each of its placeholders. */
export function PlaceholderChips({
  texts,
  style,
}: {
  texts: string[];
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const names = listPlaceholderNames(texts);
  if (names.length === 0) return null;
  return (
    <View style={[styles.chips, style]}>
      {names.map((name) => (
        <PlaceholderChip key={name} name={name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
