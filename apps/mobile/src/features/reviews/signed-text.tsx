import { formatRelativeTime, type EventStamp } from '@sop/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '../../data/use-current-time';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { Text } from '../../ui/text';
import { createStyles, RADII, type ColorName } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

function formatInitials(name: string): string {
  const initials = name.split(' ').map((word) => Array.from(word)[0] ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

interface SignedTextProps {
  event: EventStamp;
  text: string;
  color?: ColorName;
  /** Follows the time, such as "Step 4". */
  detail?: string;
}

/** `text` under the name of the actor of `event` and its time. */
export function SignedText({ event, text, color, detail }: SignedTextProps): ReactNode {
  const styles = useStyles();
  const timeText = formatRelativeTime(event.time.timeMs, useCurrentTime());
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
            {formatInitials(event.actor.name)}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="labelStrong">
          {event.actor.name}
          <Text variant="caption" color="textMuted">
            {isLargeText ? '\n' : ' · '}
            {detail ? `${timeText} · ${detail}` : timeText}
          </Text>
        </Text>
        <Text color={color}>{preventLineBreaksInFacts(text)}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 12 },
  avatar: {
    width: 38,
    height: 38,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primarySubtle,
  },
  texts: { flex: 1 },
}));
