import { getReviewView, type ReviewView } from '@sop/client';
import { isSopActive } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Screen, ScreenHeader } from '../../ui/screen';
import { useRequireName } from '../identity/use-require-name';
import {
  confirmApproval,
  confirmWithdrawal,
  leaveToProcedure,
  promptForComment,
  promptForReturn,
  type ReviewActionContext,
} from './review-actions';
import { ReviewBody } from './review-body';
import { ReviewComments } from './review-comments';

function Review({ view }: { view: ReviewView }): ReactNode {
  const { runAction } = useAction();
  const context: ReviewActionContext = {
    client: useClient(),
    device: useServices().device,
    dialogs: useDialogs(),
    requireName: useRequireName(),
    view,
  };
  const isOpen = view.review.state === 'pending' && isSopActive(view.state);

  const footer = isOpen ? (
    <>
      <Button
        variant="secondary"
        label="Return"
        icon={Undo2}
        onPress={() => runAction(() => promptForReturn(context))}
        style={styles.footerButton}
      />
      <Button
        label="Approve"
        icon={Check}
        onPress={() => runAction(() => confirmApproval(context))}
        style={styles.footerButton}
      />
    </>
  ) : (
    <Button
      variant="secondary"
      label="Open procedure"
      onPress={() => leaveToProcedure(view)}
      style={styles.footerButton}
    />
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Review">
        {isOpen && view.isOwnSubmission && (
          <Button
            variant="text"
            label="Withdraw"
            onPress={() => runAction(() => confirmWithdrawal(context))}
            style={styles.headerButton}
          />
        )}
      </ScreenHeader>
      <ReviewBody
        view={view}
        footer={
          <ReviewComments
            comments={view.comments}
            onAddComment={isOpen ? () => runAction(() => promptForComment(context)) : undefined}
          />
        }
      />
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  const { sopId, submissionId } = useLocalSearchParams<{ sopId: string; submissionId: string }>();
  const query = useClientQuery(['review', sopId, submissionId], (client) =>
    getReviewView(client, { sopId, submissionId }),
  );
  return query.isSuccess ? (
    <Review view={query.data} />
  ) : (
    <QueryFallbackScreen query={query} title="Review" />
  );
}

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
  headerButton: { marginRight: 4 },
});
