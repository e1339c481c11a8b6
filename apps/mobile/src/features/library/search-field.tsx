import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { TextInput } from '../../ui/text-field';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        aria-label="Search"
        placeholder={isLargeText ? 'Search' : 'Search titles, codes and steps'}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" color="textMuted" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
