import {
  formatRunTime,
  getCheckResult,
  type ChecklistItem,
  type ChecklistRun,
  type CheckResult,
} from '@sop/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/use-action';
import { useCurrentTime } from '../../data/use-current-time';
import { IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CHECK_APPEARANCES, CheckMark } from '../records/check-result';

const RESULTS: CheckResult[] = ['passed', 'failed', 'not_applicable', 'unanswered'];

interface CheckRowProps {
  run: ChecklistRun;
  item: ChecklistItem;
  isCritical: boolean;
  onAnswer(result: CheckResult): void;
}

export function CheckRow({ run, item, isCritical, onAnswer }: CheckRowProps): ReactNode {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const now = useCurrentTime();
  const result = getCheckResult(run, item.id);
  const answer = run.answers[item.id];
  const { label, color } = CHECK_APPEARANCES[result];
  const statusText = answer ? `${label} · ${formatRunTime(answer.answeredAtMs, now)}` : label;

  async function chooseResult(): Promise<void> {
    const chosenResult = await dialogs.choose({
      title: item.text,
      message: isCritical ? 'This is a critical step. You can go on only if this check passes.' : undefined,
      choices: RESULTS.filter((value) => !(isCritical && value === 'not_applicable')).map((value) => ({
        value,
        label: CHECK_APPEARANCES[value].label,
        icon: CHECK_APPEARANCES[value].icon ?? Square,
        isSelected: value === result,
        isDestructive: value === 'failed',
      })),
    });
    if (chosenResult !== undefined && chosenResult !== result) onAnswer(chosenResult);
  }

  function handlePress(): void {
    if (result === 'unanswered') return onAnswer('passed');
    if (result === 'passed') return onAnswer('unanswered');
    // A stray tap must not turn a failed check into a passed one.
    runAction(chooseResult);
  }

  return (
    <View style={[styles.row, result === 'failed' && styles.failedRow]}>
      <Touchable
        role="checkbox"
        aria-checked={result === 'passed'}
        aria-label={`${item.text}, ${statusText}`}
        onPress={handlePress}
        style={styles.check}
      >
        <CheckMark result={result} size={32} />
        <View style={styles.texts}>
          <Text style={styles.text}>{item.text}</Text>
          {/* This line is there for every result, so that an answer does not move the next check. */}
          <Text variant={answer ? 'captionStrong' : 'caption'} color={color}>
            {statusText}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Other answers for ${item.text}`}
        color="textMuted"
        onPress={() => runAction(chooseResult)}
        style={styles.otherAnswers}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  failedRow: { backgroundColor: colors.dangerSubtle },
  check: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  text: { fontSize: 17 },
  otherAnswers: { minWidth: 56 },
}));
