import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './text';
import { createStyles, RADII } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

interface SectionProps {
  title: string;
  /** Short text at the end of the title's line, such as a count. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: 14,
    gap: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  section: { gap: 10 },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
