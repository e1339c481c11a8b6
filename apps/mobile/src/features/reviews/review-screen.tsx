import { getReviewView, type ReviewView } from '@sop/client';
import { hasPermission, isSopActive } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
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
  confirmApproval,
  confirmWithdrawal,
  leaveToProcedure,
  promptForComment,
  promptForReturn,
  type ReviewActionContext,
} from './review-actions';
import { ReviewBody } from './review-body';
import { isReviewUndecided } from './team-review-notices';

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
  const isPhotoMissing = view.missingPhotoCount > 0;

  const footer = canDecide ? (
    <>
      <Button
        variant="secondary"
        label="Return"
        icon={Undo2}
        onPress={() => runAction(() => promptForReturn(context))}
        style={styles.footerButton}
      />
      <Button
        label={isPhotoMissing ? 'Photos missing' : 'Approve'}
        icon={isPhotoMissing ? undefined : Check}
        isDisabled={isPhotoMissing}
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
        {canWithdraw && (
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
  footerButton: { flex: 1 },
  headerButton: { marginRight: 4 },
});
