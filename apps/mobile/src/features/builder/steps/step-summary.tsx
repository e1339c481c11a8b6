import { hasPlaceholderBracket, listStepSafetyNotes, SAFETY_LEVEL_STYLES, type Step } from '@sop/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../ui/badge';
import { CriticalBadge } from '../../../ui/sop/badges';
import { formatCount, Text } from '../../../ui/text';
import { RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useDraftContent } from '../draft/draft-session';
import { STEP_ROW_HEIGHT } from './step-text';

/** Badges for what a collapsed step holds besides its text and photo. */
export function StepSummary({ step, onPress }: { step: Step; onPress(): void }): ReactNode {
  const levels = useDraftContent((content) =>
    listStepSafetyNotes(content, step.id).map((note) => note.level),
  );
  const hasHiddenPlaceholder = useDraftContent((content) =>
    [...step.checklist, ...listStepSafetyNotes(content, step.id)].some(({ text }) =>
      hasPlaceholderBracket(text),
    ),
  );
  if (!step.isCritical && levels.length === 0 && step.checklist.length === 0) return null;
  return (
    <Touchable onPress={() => onPress()} style={styles.badges}>
      {[...new Set(levels)].map((level) => {
        const { label, backgroundColor, textColor } = SAFETY_LEVEL_STYLES[level];
        return (
          <View key={level} style={[styles.signalWord, { backgroundColor }]}>
            <Text variant="captionStrong" style={{ color: textColor }}>
              {label.toUpperCase()}
            </Text>
          </View>
        );
      })}
      {step.isCritical && <CriticalBadge />}
      {step.checklist.length > 0 && (
        <Badge tone="neutral" icon={ListChecks} label={formatCount(step.checklist.length, 'check')} />
      )}
      {hasHiddenPlaceholder && <Badge tone="info" icon={PencilLine} label="Blank to fill in" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: -6,
    paddingLeft: STEP_ROW_HEIGHT,
    paddingRight: 12,
    paddingBottom: 12,
  },
  signalWord: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.badge },
});
