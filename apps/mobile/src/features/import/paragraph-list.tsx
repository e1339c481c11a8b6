import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface ParagraphListProps {
  paragraphs: string[];
  header: ReactNode;
  /** Absent when the list is only read. */
  onPressParagraph?(index: number): void;
}

export function ParagraphList({ paragraphs, header, onPressParagraph }: ParagraphListProps): ReactNode {
  function renderParagraph({ text, index }: { text: string; index: number }): ReactNode {
    const card = (
      <Card style={styles.card}>
        <Text style={styles.text}>{text}</Text>
        {onPressParagraph && <Icon icon={Ellipsis} color="textMuted" />}
      </Card>
    );
    return onPressParagraph ? <Touchable onPress={() => onPressParagraph(index)}>{card}</Touchable> : card;
  }

  return (
    <CardList
      items={paragraphs.map((text, index) => ({ text, index }))}
      getKey={({ index }) => String(index)}
      renderItem={renderParagraph}
      header={header}
    />
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, text: { flex: 1 } });
