import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, TONE_COLORS, useTheme, type Tone } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  /** Limits the text size of a banner that cannot scroll away. */
  maxFontScale?: number;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  maxFontScale = MAX_FONT_SCALE,
}: BannerProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  const isLargeText = useIsLargeText();
  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} style={isLargeText ? styles.stackedAction : styles.action}>
      <Text
        variant="labelStrong"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.actionLabel}
      >
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <View style={isLargeText && styles.firstLineIcon}>
        <Icon icon={icon} size={20} color={foreground} />
      </View>
      <View style={styles.texts}>
        <Text
          variant={message ? 'labelStrong' : 'label'}
          color={foreground}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="label" color={foreground} maxFontSizeMultiplier={maxFontScale}>
            {message}
          </Text>
        ) : null}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  firstLineIcon: { alignSelf: 'flex-start', paddingTop: 20 },
  texts: { flex: 1, paddingVertical: 10 },
  stackedAction: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // The action has the text's colour, so only the underline sets it apart.
  actionLabel: { textDecorationLine: 'underline' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    // The touch target takes in the banner's padding, which leaves the text more room.
    marginRight: -14,
    paddingRight: 14,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
