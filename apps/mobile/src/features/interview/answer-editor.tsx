import {
  applyHazardAnswer,
  applyStepAnswer,
  findHazardNote,
  getStepAnswer,
  SAFETY_LEVEL_STYLES,
  SAFETY_LEVELS,
  type SafetyLevel,
  type StepTopic,
} from '@sop/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Card } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-field';
import { VERBATIM_INPUT_PROPS } from '../builder/draft/draft-field';
import { useDraftContent, useDraftSession } from '../builder/draft/draft-session';
import { formatOverflowMessage } from '../builder/draft/edit-toasts';
import { SaveStatus } from '../builder/draft/save-status';
import { EnergySourcesEditor } from '../builder/safety/energy-sources-editor';
import { PpeEditor } from '../builder/safety/ppe-editor';
import type { QuestionTopic } from './questions';

function AnswerArea({ caption = 'Your answer', ...props }: TextInputProps & { caption?: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.captionRow}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
        {props.value ? <SaveStatus /> : null}
      </View>
      <TextInput
        multiline
        autoFocus
        aria-label="Your answer"
        placeholder="Type it as you would say it"
        style={styles.input}
        {...props}
      />
    </Card>
  );
}

function FieldAnswer({ name }: { name: 'purpose' | 'scope' | 'equipment' }): ReactNode {
  const { editor } = useDraftSession();
  return (
    <AnswerArea
      {...(name === 'equipment' ? VERBATIM_INPUT_PROPS : {})}
      value={useDraftContent((content) => content[name])}
      onChangeText={(text) => editor.edit((content) => ({ ...content, [name]: text }), name)}
    />
  );
}

function HazardAnswer(): ReactNode {
  const { editor } = useDraftSession();
  const note = useDraftContent(findHazardNote);
  const [level, setLevel] = useState<SafetyLevel>(note?.level ?? 'warning');
  const text = note?.text ?? '';

  function changeLevel(newLevel: SafetyLevel): void {
    setLevel(newLevel);
    editor.edit((content) => applyHazardAnswer(content, text, newLevel));
  }

  return (
    <>
      <AnswerArea
        value={text}
        onChangeText={(newText) =>
          editor.edit((content) => applyHazardAnswer(content, newText, level), 'hazards')
        }
      />
      <View style={styles.levels}>
        <ChipGroup>
          {SAFETY_LEVELS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={SAFETY_LEVEL_STYLES[option].label}
              isSelected={option === level}
              onPress={() => changeLevel(option)}
            />
          ))}
        </ChipGroup>
        <Text variant="caption" color="textMuted">
          {SAFETY_LEVEL_STYLES[level].meaning}
        </Text>
      </View>
    </>
  );
}

/** The input keeps the text as typed, while the draft gets its lines as steps at each keystroke. */
function StepAnswer({ topic }: { topic: StepTopic }): ReactNode {
  const { editor } = useDraftSession();
  const [text, setText] = useState(() => getStepAnswer(editor.getContent(), topic));
  const [overflowLineCount, setOverflowLineCount] = useState(0);

  function changeText(newText: string): void {
    const result = applyStepAnswer(editor.getContent(), topic, newText);
    editor.edit(() => result.content, topic);
    setText(newText);
    setOverflowLineCount(result.overflowLineCount);
  }

  return (
    <>
      <AnswerArea
        caption="One step per line"
        placeholder="Type them, or paste a list"
        value={text}
        onChangeText={changeText}
      />
      {overflowLineCount > 0 && (
        <Text role="alert" variant="label" color="attention">
          {formatOverflowMessage(overflowLineCount)}
        </Text>
      )}
    </>
  );
}

export function AnswerEditor({ topic }: { topic: QuestionTopic }): ReactNode {
  switch (topic) {
    case 'purpose':
    case 'scope':
    case 'equipment':
      return <FieldAnswer name={topic} />;
    case 'hazards':
      return <HazardAnswer />;
    case 'ppe':
      return <PpeEditor isInitiallyExpanded />;
    case 'energySources':
      return <EnergySourcesEditor />;
    case 'steps':
    case 'verification':
    case 'restoration':
      return <StepAnswer topic={topic} />;
  }
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8 },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  input: { minHeight: 182, fontSize: 18, lineHeight: 26 },
  levels: { gap: 2 },
});
