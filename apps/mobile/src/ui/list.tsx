import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Text } from './text';
import { createStyles, MAX_FONT_SCALE, RADII, type Tone } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';
import { useIsNarrowScreen } from './use-is-narrow-screen';

/** One row's part of a rounded group, for lists that render each row separately. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>{children}</View>
  );
}

/** A rounded group with a line between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?(): void;
  /** Replaces the chevron of a row that can be pressed; null removes it. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  tone = 'primary',
  onPress,
  trailing,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // A long word, such as "Startup/shutdown", then needs the whole row.
  const isCrowded = useIsNarrowScreen() && isLargeText;
  const content = (
    <>
      {icon && !isCrowded && <IconTile icon={icon} tone={tone} size={isLargeText ? 32 : 44} />}
      <View style={styles.texts}>
        <Text variant="heading" maxFontSizeMultiplier={isCrowded ? 1.5 : MAX_FONT_SCALE}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={20} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 1 },
}));
