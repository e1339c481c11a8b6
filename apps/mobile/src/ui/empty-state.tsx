import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { IconTile } from './icon';
import { Text } from './text';
import { useTheme, type Tone } from './theme';
import { useIsLargeText } from './use-is-large-text';
import { useIsShortScreen } from './use-is-short-screen';
import { useIsWideScreen } from './use-is-wide-screen';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  const isWideScreen = useIsWideScreen();
  return (
    <View
      style={[
        styles.emptyState,
        isWideScreen && styles.tabletEmptyState,
        isCompact && styles.compactEmptyState,
      ]}
    >
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 84} />
      <Text role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button variant="secondary" label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </View>
  );
}

/** An EmptyState that fills the rest of a Screen. It scrolls when large text makes it taller than that. */
export function ScrollingEmptyState(props: EmptyStateProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.loadingState}>
      <ActivityIndicator aria-label="Loading" size="large" color={useTheme().colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', gap: 8, paddingTop: 48, paddingBottom: 20, paddingHorizontal: 16 },
  tabletEmptyState: { paddingTop: 120 },
  compactEmptyState: { paddingTop: 16, paddingBottom: 8 },
  text: { textAlign: 'center', maxWidth: 360 },
  title: { marginTop: 10 },
  action: { marginTop: 12, paddingHorizontal: 24 },
  loadingState: { flex: 1, justifyContent: 'center', padding: 48 },
});
