import { splitAtPlaceholders } from '@sop/domain';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createStyles } from '../theme';

/** Goes inside a Text, whose font it keeps. Shows `text` with each placeholder highlighted. */
export function PlaceholderText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return splitAtPlaceholders(text).map((segment, index) =>
    segment.isPlaceholder ? (
      <NativeText key={index} style={styles.placeholder}>{`[${segment.text}]`}</NativeText>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { color: colors.info, backgroundColor: colors.infoSubtle },
}));
