import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { IconTile } from './icon';
import { Text } from './text';
import type { Tone } from './theme';

export interface StatusAppearance {
  title: string;
  message: string;
  icon: LucideIcon;
  tone: Tone;
}

/** The state of a sync or a backup, at the top of its screen. */
export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusAppearance & { children?: ReactNode }): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" aria-live="polite" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
