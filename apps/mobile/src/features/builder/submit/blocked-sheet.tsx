import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../ui/button';
import type { Dialogs } from '../../../ui/dialogs/use-dialogs';
import { Icon } from '../../../ui/icon';
import { ListGroup } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useIsLargeText } from '../../../ui/use-is-large-text';
import type { SubmissionChecks, SubmissionFix } from './submission-checks';

function CheckList({
  passedTexts,
  fixes,
  onFix,
}: SubmissionChecks & { onFix(fix: SubmissionFix): void }): ReactNode {
  const styles = useStyles();
  // In large text they would push the fixes out of view.
  const shownPassedTexts = useIsLargeText() ? [] : passedTexts;
  const [firstFix] = fixes;
  return (
    <>
      <ListGroup>
        {shownPassedTexts.map((text) => (
          <View key={text} style={styles.row}>
            <Icon icon={CircleCheck} color="success" />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
        {fixes.map((fix) => (
          <Touchable key={fix.message} onPress={() => onFix(fix)} style={[styles.row, styles.failedRow]}>
            <Icon icon={CircleAlert} color="danger" />
            <Text variant="labelStrong" color="danger" style={styles.text}>
              {fix.message}
            </Text>
          </Touchable>
        ))}
      </ListGroup>
      {firstFix && <Button label={firstFix.buttonLabel} onPress={() => onFix(firstFix)} />}
    </>
  );
}

/** Resolves with the fix that the author chose to make now. */
export function showBlockedSheet(
  dialogs: Dialogs,
  checks: SubmissionChecks,
): Promise<SubmissionFix | undefined> {
  const fixCount = checks.fixes.length;
  return dialogs.showSheet<SubmissionFix>(
    {
      title: fixCount === 1 ? 'One thing to fix first' : `${fixCount} things to fix first`,
      message: 'Then it can go to a reviewer.',
    },
    (close) => <CheckList {...checks} onFix={close} />,
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  failedRow: { backgroundColor: colors.dangerSubtle },
  text: { flex: 1 },
}));
