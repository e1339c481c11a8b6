import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from './list';
import { useTheme } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  description: string;
  isOn: boolean;
  onToggle(): void;
}

/** The whole row is the control, because the switch alone is too small for a glove. */
export function SwitchRow({ title, description, isOn, onToggle }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" aria-label={title} aria-checked={isOn} onPress={() => onToggle()}>
      <ListRow
        title={title}
        description={description}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} trackColor={{ false: colors.textMuted, true: colors.primary }} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
