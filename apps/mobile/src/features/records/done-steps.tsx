import { isStepCompleted, type ChecklistRun, type Step } from '@sop/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';

/** The warning for a run that did not reach its end, with the steps that it has left in effect. */
export function DoneSteps({ run, steps }: { run: ChecklistRun; steps: Step[] }): ReactNode {
  const styles = useStyles();
  const doneSteps = steps
    .map((step, index) => ({ step, stepNumber: index + 1 }))
    .filter(({ step }) => isStepCompleted(run, step.id));
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Lock} size={20} color="attention" />
        <View style={styles.texts}>
          <Text role="heading" variant="labelStrong" color="attention">
            Locks may still be on
          </Text>
          <Text variant="label" color="attention">
            {doneSteps.length > 0
              ? 'These steps were already done:'
              : 'No step was finished. Check what was begun.'}
          </Text>
        </View>
      </View>
      {doneSteps.length > 0 && (
        <View style={styles.steps}>
          {doneSteps.map(({ step, stepNumber }) => (
            <View key={step.id} accessible style={styles.step}>
              <Text variant="labelStrong" color="textMuted" style={styles.stepNumber}>
                {stepNumber}
              </Text>
              <Text variant="label" style={styles.texts}>
                {step.text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 13,
    paddingVertical: 10,
    backgroundColor: colors.attentionSubtle,
  },
  texts: { flex: 1 },
  steps: { gap: 8, padding: 13 },
  step: { flexDirection: 'row', gap: 10 },
  stepNumber: { minWidth: 20, textAlign: 'center' },
}));
