import { hasPlaceholderBracket, splitAtPlaceholders } from '@sop/domain';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createStyles } from '../theme';

/** React Native's own Text inherits the font of the Text around it. */
function Placeholder({ name }: { name: string }): ReactNode {
  return <NativeText style={useStyles().placeholder}>{`[${name}]`}</NativeText>;
}

/** Returns the children for a Text that shows `text` with each placeholder highlighted. */
export function highlightPlaceholders(text: string): ReactNode {
  if (!hasPlaceholderBracket(text)) return text;
  return splitAtPlaceholders(text).map((segment, index) =>
    segment.isPlaceholder ? <Placeholder key={index} name={segment.text} /> : segment.text,
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { color: colors.info, backgroundColor: colors.infoSubtle },
}));
