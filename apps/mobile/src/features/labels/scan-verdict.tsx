import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADII, TONE_COLORS, useTheme } from '../../ui/theme';
import type { ScanNotice } from './scan-texts';

/** The answer to a scan, large enough to read at arm's length. */
export function ScanVerdictPanel({ icon, tone, title, message }: ScanNotice): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View role="alert" style={[styles.panel, { backgroundColor }]}>
      <Icon icon={icon} size={56} color={foreground} />
      <Text
        role="heading"
        variant="title"
        color={tone === 'neutral' ? 'text' : foreground}
        style={styles.text}
      >
        {title}
      </Text>
      <Text style={styles.text}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 28,
    borderRadius: RADII.card,
  },
  text: { textAlign: 'center', maxWidth: 420 },
});
