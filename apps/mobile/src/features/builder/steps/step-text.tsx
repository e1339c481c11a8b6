import { hasPlaceholderBracket, type Step } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { highlightPlaceholders } from '../../../ui/sop/placeholder-text';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useBuilderViewStore } from '../builder-view';
import { useFocusTarget } from '../draft/draft-session';
import { UnbrokenInput } from '../draft/unbroken-input';
import { useStepActions } from './use-step-actions';

export const STEP_ROW_HEIGHT = 52;

interface StepTextProps {
  step: Step;
  stepNumber: number;
  isActive: boolean;
}

function StepInput({ step, stepNumber }: Omit<StepTextProps, 'isActive'>): ReactNode {
  const viewStore = useBuilderViewStore();
  const actions = useStepActions();
  return (
    <View style={styles.column}>
      <UnbrokenInput
        ref={useFocusTarget(step.id)}
        aria-label={`Step ${stepNumber}`}
        placeholder={stepNumber === 1 ? 'Type a step, or paste a list' : 'What to do next'}
        value={step.text}
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={() => actions.insertStepBelow(step.id)}
        onChangeText={(text) => actions.changeStepText(step.id, text)}
        onFocus={() => viewStore.setState({ activeStepId: step.id })}
        style={styles.text}
      />
    </View>
  );
}

/** A tap on a step that has placeholders opens their buttons, and not the keyboard. */
export function StepText({ step, stepNumber, isActive }: StepTextProps): ReactNode {
  const viewStore = useBuilderViewStore();
  if (isActive || !hasPlaceholderBracket(step.text)) return <StepInput step={step} stepNumber={stepNumber} />;
  return (
    <Touchable
      accessibilityHint={`Opens step ${stepNumber} to fill in its blanks`}
      onPress={() => viewStore.setState({ activeStepId: step.id })}
      style={[styles.column, styles.text]}
    >
      <Text>{highlightPlaceholders(step.text)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  text: { minHeight: STEP_ROW_HEIGHT, paddingTop: 15, paddingBottom: 13 },
});
