import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '../../../ui/badge';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface BadgeButtonProps extends BadgeProps {
  accessibilityLabel: string;
  onPress(): void;
}

/** A badge inside a touch target of full height. */
export function BadgeButton({ accessibilityLabel, onPress, ...badgeProps }: BadgeButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <View>
        <Badge {...badgeProps} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 8, justifyContent: 'center' },
});
