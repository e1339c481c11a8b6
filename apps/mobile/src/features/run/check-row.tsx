import {
  formatCheckAnswer,
  formatReadingLimits,
  formatRunTime,
  getCheckResult,
  isAnswerValid,
  type ChecklistItem,
  type ChecklistRun,
  type CheckResult,
  type ReadingLimits,
  type RecordedReading,
  type Step,
} from '@sop/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/use-action';
import { useCurrentTime } from '../../data/use-current-time';
import { useIsTeam } from '../../data/use-team-query';
import { IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { IconTile } from '../../ui/icon';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CHECK_APPEARANCES, CheckMark } from '../records/check-result';
import { promptForReading } from './reading-input';

const RESULTS: CheckResult[] = ['passed', 'failed', 'not_applicable', 'unanswered'];

interface CheckRowProps {
  run: ChecklistRun;
  step: Step;
  item: ChecklistItem;
  onAnswer(result: CheckResult): void;
  /** Rejects when the reading was not stored. */
  onReading(reading: RecordedReading): Promise<void>;
}

export function CheckRow({ run, step, item, onAnswer, onReading }: CheckRowProps): ReactNode {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const now = useCurrentTime();
  const isTeam = useIsTeam();
  const result = getCheckResult(run, item.id);
  const answer = run.answers[item.id];
  const { label, color } = CHECK_APPEARANCES[result];
  const isAwaitingReading = Boolean(item.reading) && !answer;
  const unansweredText = isAwaitingReading ? 'Enter the reading' : label;
  const statusText = answer
    ? `${formatCheckAnswer(item, answer)} · ${formatRunTime(answer.answeredAtMs, now)}`
    : unansweredText;
  const limitsText = item.reading && formatReadingLimits(item.reading);

  /** A critical failure ends the run, so only a mistaken entry may be changed. */
  async function confirmChange(): Promise<boolean> {
    if (!step.isCritical || result !== 'failed') return true;
    return dialogs.confirm({
      title: 'Was the failure a mistake?',
      message: `If the check really failed, stop the run. A changed failure stays on the record${isTeam ? ', and the approvers are told' : ''}.`,
      confirmLabel: 'Correct my mistake',
      isDestructive: true,
    });
  }

  async function enterReading(limits: ReadingLimits): Promise<void> {
    if (await confirmChange())
      await promptForReading(dialogs, { title: item.text, limits, onSubmit: onReading });
  }

  async function chooseResult(): Promise<void> {
    if (!(await confirmChange())) return;
    const allowedResults = RESULTS.filter(
      (value) =>
        value === 'unanswered' || isAnswerValid(step, item, { result: value, answeredAtMs: now.timeMs }),
    );
    const chosenResult = await dialogs.choose({
      title: preventLineBreaksInFacts(item.text),
      message: step.isCritical
        ? 'This is a critical step. You can go on only if this check passes.'
        : undefined,
      choices: allowedResults.map((value) => ({
        value,
        label: CHECK_APPEARANCES[value].label,
        description: item.reading && value === 'failed' ? 'The reading could not be taken' : undefined,
        icon: CHECK_APPEARANCES[value].icon ?? Square,
        isSelected: value === result,
        isDestructive: value === 'failed',
      })),
    });
    if (chosenResult !== undefined && chosenResult !== result) onAnswer(chosenResult);
  }

  function handlePress(): void {
    const { reading: limits } = item;
    if (limits) return runAction(() => enterReading(limits));
    if (result === 'unanswered') return onAnswer('passed');
    if (result === 'passed') return onAnswer('unanswered');
    // A stray tap must not turn a failed check into a passed one.
    runAction(chooseResult);
  }

  return (
    <View style={[styles.row, result === 'failed' && styles.failedRow]}>
      <Touchable
        {...(item.reading ? { role: 'button' } : { role: 'checkbox', 'aria-checked': result === 'passed' })}
        aria-label={[item.text, limitsText, statusText].filter(Boolean).join(', ')}
        onPress={handlePress}
        style={styles.check}
      >
        {isAwaitingReading ? (
          <IconTile icon={Gauge} tone="primary" size={32} />
        ) : (
          <CheckMark result={result} size={32} />
        )}
        <View style={styles.texts}>
          <Text style={styles.text}>{preventLineBreaksInFacts(item.text)}</Text>
          {limitsText !== null && (
            <Text variant="label" color="textMuted">
              {limitsText}
            </Text>
          )}
          {/* This line is there for every result, so that an answer does not move the next check. */}
          <Text
            variant={answer || isAwaitingReading ? 'captionStrong' : 'caption'}
            color={isAwaitingReading ? 'primary' : color}
          >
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
