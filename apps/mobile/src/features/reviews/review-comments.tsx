import { findStepIndex, type CommentEvent, type SopContent } from '@sop/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTeam } from '../../data/use-team-query';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SignedText } from './signed-text';

function Comment({ comment, stepLabel }: { comment: CommentEvent; stepLabel?: string }): ReactNode {
  const isUnsynced = useIsTeam() && comment.receivedAtMs === undefined;
  const detail = [stepLabel, isUnsynced && 'Waiting to sync'].filter(Boolean).join(' · ');
  return <SignedText event={comment} text={comment.text} detail={detail} />;
}

interface StepCommentsProps {
  comments: CommentEvent[];
  stepNumber: number;
  /** Absent when no comment can be added. */
  onAddComment?(): void;
}

/** The comments on one step, at the end of its card. */
export function StepComments({ comments, stepNumber, onAddComment }: StepCommentsProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {comments.length > 0 && (
        <View style={styles.stepThread}>
          {comments.map((comment) => (
            <Comment key={comment.id} comment={comment} />
          ))}
        </View>
      )}
      {onAddComment && (
        <Button
          variant="text"
          icon={MessageSquare}
          label="Comment"
          accessibilityLabel={`Comment on step ${stepNumber}`}
          onPress={onAddComment}
          style={styles.stepButton}
        />
      )}
    </>
  );
}

function formatStepLabel(content: SopContent, stepId: string | null): string | undefined {
  if (stepId === null) return undefined;
  const stepIndex = findStepIndex(content, stepId);
  return stepIndex === -1 ? 'On a removed step' : `On step ${stepIndex + 1}`;
}

interface ReviewCommentsProps {
  comments: CommentEvent[];
  /** Numbers the steps that `comments` name. */
  content: SopContent;
  /** Absent when the review is read-only. */
  onAddComment?(): void;
}

export function ReviewComments({ comments, content, onAddComment }: ReviewCommentsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.comments}>
      {comments.length > 0 && (
        <Section title="Comments">
          <Card style={styles.thread}>
            {comments.map((comment) => (
              <Comment
                key={comment.id}
                comment={comment}
                stepLabel={formatStepLabel(content, comment.stepId)}
              />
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

const useStyles = createStyles((colors) => ({
  comments: { gap: 10 },
  thread: { gap: 16 },
  addComment: { flexDirection: 'row', alignItems: 'center' },
  stepThread: { gap: 12, paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  // The negative margins cancel the button's padding, which keeps the card compact.
  stepButton: { alignSelf: 'flex-end', marginTop: -10, marginBottom: -12, marginRight: -6 },
}));
