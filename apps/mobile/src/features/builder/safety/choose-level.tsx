import { SAFETY_LEVEL_STYLES, SAFETY_LEVELS, type SafetyLevel } from '@sop/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dialogs } from '../../../ui/dialogs/use-dialogs';
import { Icon } from '../../../ui/icon';
import { SafetyNoteFrame } from '../../../ui/sop/safety-note-card';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

interface LevelOptionProps {
  level: SafetyLevel;
  /** Undefined for a new note, which has no level yet. */
  isSelected: boolean | undefined;
  onPress(): void;
}

function LevelOption({ level, isSelected, onPress }: LevelOptionProps): ReactNode {
  const { label, meaning } = SAFETY_LEVEL_STYLES[level];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={`${label}: ${meaning}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <SafetyNoteFrame level={level}>
        <View style={styles.row}>
          <Text style={styles.meaning}>{meaning}</Text>
          {isSelected && <Icon icon={Check} color="primary" />}
        </View>
      </SafetyNoteFrame>
    </Touchable>
  );
}

/** Shows each level as the panel that readers will see. */
export function chooseLevel(dialogs: Dialogs, currentLevel?: SafetyLevel): Promise<SafetyLevel | undefined> {
  return dialogs.showSheet<SafetyLevel>({ title: 'How serious is it?' }, (close) =>
    SAFETY_LEVELS.map((level) => (
      <LevelOption
        key={level}
        level={level}
        isSelected={currentLevel && level === currentLevel}
        onPress={() => close(level)}
      />
    )),
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, meaning: { flex: 1 } });
