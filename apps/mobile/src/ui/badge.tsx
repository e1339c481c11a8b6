import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADII, TONE_COLORS, useTheme, type Tone } from './theme';
import { useIsLargeText } from './use-is-large-text';

export interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon icon={icon} size={useIsLargeText() ? 22 : 14} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
