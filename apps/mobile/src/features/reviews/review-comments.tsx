import type { CommentEvent } from '@sop/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { SignedText } from './signed-text';

interface ReviewCommentsProps {
  comments: CommentEvent[];
  /** Absent when the review is read-only. */
  onAddComment?(): void;
}

export function ReviewComments({ comments, onAddComment }: ReviewCommentsProps): ReactNode {
  return (
    <View style={styles.comments}>
      {comments.length > 0 && (
        <Section title="Comments">
          <Card style={styles.thread}>
            {comments.map((comment) => (
              <SignedText key={comment.id} event={comment} text={comment.text} />
            ))}
          </Card>
        </Section>
      )}
      {onAddComment && (
        <Touchable onPress={() => onAddComment()}>
          <Card style={styles.addComment}>
            <Icon icon={MessageSquare} color="textMuted" />
            <Text color="textMuted">Add a comment</Text>
          </Card>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  comments: { gap: 10 },
  thread: { gap: 16 },
  addComment: { flexDirection: 'row', alignItems: 'center' },
});
