import { findStepIndex, type SopContent } from '@sop/domain';
import { listWritingHints, type WritingHint } from '@sop/drafting';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { formatCount, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { getHintKey, getHintTexts } from '../builder/hints/hint-texts';

/** The hints about isolation and verification come first, so they are among these. */
const COLLAPSED_HINT_COUNT = 4;

function formatHintLocation(content: SopContent, { stepId }: WritingHint): string {
  return stepId === null ? 'Overall' : `Step ${findStepIndex(content, stepId) + 1}`;
}

/** The writing hints that the author left in a submission. It renders nothing when there are none. */
export function WritingSummary({ content }: { content: SopContent }): ReactNode {
  const hints = useMemo(() => listWritingHints(content), [content]);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  if (hints.length === 0) return null;
  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={Lightbulb} size={20} color="attention" />
        <Text role="heading" variant="labelStrong" style={styles.text}>
          {formatCount(hints.length, 'writing hint')}
        </Text>
      </View>
      {(isExpanded ? hints : hints.slice(0, COLLAPSED_HINT_COUNT)).map((hint) => (
        <View key={getHintKey(hint)} accessible style={!isLargeText && styles.row}>
          <Text variant="label" color="textMuted" style={styles.location}>
            {formatHintLocation(content, hint)}
          </Text>
          <Text variant="label" style={!isLargeText && styles.text}>
            {getHintTexts(hint).title}
          </Text>
        </View>
      ))}
      {hints.length > COLLAPSED_HINT_COUNT && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="labelStrong" color="primary">
            {isExpanded ? 'Show fewer' : `Show all ${hints.length}`}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="primary" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  location: { minWidth: 60 },
  text: { flex: 1 },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
