import { SAFETY_LEVEL_STYLES, type SafetyLevel, type SafetyNote } from '@sop/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { preventLineBreaksInFacts } from '../prevent-line-breaks';
import { Text } from '../text';
import { createStyles, FONTS } from '../theme';
import { highlightPlaceholders } from './placeholder-text';

interface SafetyNoteFrameProps {
  level: SafetyLevel;
  /** Controls at the end of the coloured bar. */
  headerControls?: ReactNode;
  children: ReactNode;
}

/** An ANSI Z535 panel: the signal word on its colour, above `children`. */
export function SafetyNoteFrame({ level, headerControls, children }: SafetyNoteFrameProps): ReactNode {
  const styles = useStyles();
  const { label, backgroundColor, textColor, hasAlertSymbol } = SAFETY_LEVEL_STYLES[level];
  return (
    <View style={[styles.frame, { borderColor: backgroundColor }]}>
      <View style={[styles.header, { backgroundColor }]}>
        {hasAlertSymbol && <TriangleAlert aria-hidden size={16} color={textColor} />}
        <Text variant="labelStrong" style={[styles.signalWord, { color: textColor }]}>
          {label.toUpperCase()}
        </Text>
        {headerControls}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

export function SafetyNoteCard({ note }: { note: SafetyNote }): ReactNode {
  return (
    <SafetyNoteFrame level={note.level}>
      <Text>{highlightPlaceholders(preventLineBreaksInFacts(note.text))}</Text>
    </SafetyNoteFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderRadius: 12, borderWidth: 1.5, overflow: 'hidden', backgroundColor: colors.surface },
  header: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 12 },
  signalWord: { flex: 1, fontFamily: FONTS.bold, letterSpacing: 0.8 },
  body: { paddingHorizontal: 12, paddingVertical: 10 },
}));
