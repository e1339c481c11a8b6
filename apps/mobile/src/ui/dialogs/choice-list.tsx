import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { ListGroup } from '../list';
import { Text } from '../text';
import { Touchable } from '../touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Set it on every choice of a list that picks one value. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ChoiceList<Value>({
  choices,
  onChoose,
}: {
  choices: Choice<Value>[];
  onChoose(value: Value): void;
}): ReactNode {
  return (
    <ListGroup>
      {choices.map(({ value, label, description, icon, isSelected, isDestructive }, index) => (
        <Touchable
          key={index}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={() => onChoose(value)}
          style={styles.row}
        >
          {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
          <View style={styles.texts}>
            <Text variant={isSelected ? 'heading' : 'body'} color={isDestructive ? 'danger' : 'text'}>
              {label}
            </Text>
            {description ? (
              <Text variant="caption" color="textMuted">
                {description}
              </Text>
            ) : null}
          </View>
          {isSelected && <Icon icon={Check} color="primary" />}
        </Touchable>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
