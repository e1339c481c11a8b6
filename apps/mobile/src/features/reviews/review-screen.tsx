import { getReviewView, type ReviewView } from '@sop/client';
import { canEditDraft, hasPermission, isSopActive } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen, RoleMissingScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Screen, ScreenHeader } from '../../ui/screen';
import { useRequireName } from '../identity/use-require-name';
import {
  confirmWithdrawal,
  leaveToProcedure,
  promptForComment,
  type ReviewActionContext,
} from './review-actions';
import { ReviewBody } from './review-body';
import { ReviewFooter } from './review-footer';
import { isReviewUndecided } from './team-review-notices';

/** Returns true while the draft that this review returned can be edited and has not been submitted again. */
function isAwaitingCorrection({ state, review, submissionId }: ReviewView): boolean {
  const isLatestReview = state.openRevision?.reviews.at(-1)?.submission.id === submissionId;
  return review.state === 'returned' && isLatestReview && canEditDraft(state);
}

function Review({ view }: { view: ReviewView }): ReactNode {
  const { runAction } = useAction();
  const { mode, member } = useWorkspace();
  const isTeam = mode === 'team';
  const context: ReviewActionContext = {
    client: useClient(),
    device: useServices().device,
    dialogs: useDialogs(),
    requireName: useRequireName(),
    view,
    isTeam,
  };
  const isOpen = view.review.state === 'pending' && isSopActive(view.state);
  const isUndecided = isReviewUndecided(view);
  const canDecide = isUndecided && hasPermission(member, 'approve') && !(isTeam && view.isOwnSubmission);
  // A member who can return a teammate's submission has no need to withdraw it.
  const canWithdraw =
    isUndecided && hasPermission(member, 'editDrafts') && (view.isOwnSubmission || !canDecide);
  const canEdit = isAwaitingCorrection(view) && hasPermission(member, 'editDrafts');

  return (
    <Screen footer={<ReviewFooter context={context} canDecide={canDecide} canEdit={canEdit} />}>
      <ScreenHeader title="Review">
        {canWithdraw && (
          <Button
            variant="text"
            label="Withdraw"
            onPress={() => runAction(() => confirmWithdrawal(context))}
            style={styles.headerButton}
          />
        )}
        {canEdit && (
          <Button
            variant="text"
            label="Procedure"
            accessibilityLabel="Open procedure"
            onPress={() => leaveToProcedure(view)}
            style={styles.headerButton}
          />
        )}
      </ScreenHeader>
      <ReviewBody
        view={view}
        onAddComment={isOpen ? (stepId) => runAction(() => promptForComment(context, stepId)) : undefined}
      />
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  const { sopId, submissionId } = useLocalSearchParams<{ sopId: string; submissionId: string }>();
  const query = useClientQuery(['review', sopId, submissionId], (client) =>
    getReviewView(client, { sopId, submissionId }),
  );
  if (!usePermission('readDrafts'))
    return <RoleMissingScreen title="Review" message="Only authors and approvers take part in reviews." />;
  return query.isSuccess ? (
    <Review view={query.data} />
  ) : (
    <QueryFallbackScreen query={query} title="Review" />
  );
}

const styles = StyleSheet.create({
  headerButton: { marginRight: 4 },
});
