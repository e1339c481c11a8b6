import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, TONE_COLORS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

/** A row of the approval card. Unlike a Banner it has no fill, so that it does not compete with a hazard. */
export function NoticeRow({ tone, icon, title, message, action }: ComponentProps<typeof Banner>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, !isLargeText && styles.trailingAction]}
    >
      <Text variant="labelStrong" color="primary">
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={20} color={TONE_COLORS[tone].foreground} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        ) : null}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, paddingVertical: 8 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  trailingAction: { alignItems: 'flex-end' },
}));
