import {
  CHECK_RESULT_LABELS,
  formatCheckAnswer,
  formatReadingLimits,
  type CheckAnswer,
  type ChecklistItem,
  type CheckResult,
} from '@sop/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme, type ColorName } from '../../ui/theme';

export const CHECK_APPEARANCES: Record<
  CheckResult,
  { label: string; icon: LucideIcon | null; color: ColorName }
> = {
  passed: { label: CHECK_RESULT_LABELS.passed, icon: Check, color: 'primary' },
  failed: { label: CHECK_RESULT_LABELS.failed, icon: X, color: 'danger' },
  not_applicable: { label: CHECK_RESULT_LABELS.not_applicable, icon: Minus, color: 'textMuted' },
  unanswered: { label: CHECK_RESULT_LABELS.unanswered, icon: null, color: 'textMuted' },
};

/** A box that is empty until its check is answered. */
export function CheckMark({ result, size }: { result: CheckResult; size: number }): ReactNode {
  const { icon, color } = CHECK_APPEARANCES[result];
  const value = useTheme().colors[color];
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * 0.3, borderColor: value },
        icon && { backgroundColor: value },
      ]}
    >
      {icon && <Icon icon={icon} size={size * 0.7} color="surface" />}
    </View>
  );
}

interface CheckResultLineProps {
  item: ChecklistItem;
  answer: CheckAnswer | undefined;
  /** Follows the result, such as its time. */
  detail: string | null;
}

export function CheckResultLine({ item, answer, detail }: CheckResultLineProps): ReactNode {
  const result = answer?.result ?? 'unanswered';
  const { color } = CHECK_APPEARANCES[result];
  const label = formatCheckAnswer(item, answer);
  return (
    <View accessible style={styles.line}>
      <CheckMark result={result} size={28} />
      <View style={styles.texts}>
        <Text>{item.text}</Text>
        {item.reading && (
          <Text variant="caption" color="textMuted">
            {formatReadingLimits(item.reading)}
          </Text>
        )}
        <Text variant="captionStrong" color={color}>
          {detail ? `${label} · ${detail}` : label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
});
