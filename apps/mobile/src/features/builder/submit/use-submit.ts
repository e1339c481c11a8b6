import { findCodeHolder, submitForReview } from '@sop/client';
import { normalizeContent, type Revision } from '@sop/domain';
import { router } from 'expo-router';

import { useClient } from '../../../data/client-provider';
import { useIsTeam } from '../../../data/use-team-query';
import { useServices } from '../../../services/services-context';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { useRequireName } from '../../identity/use-require-name';
import { routes } from '../../navigation/routes';
import { confirmPendingSpeech } from '../../voice/pending-speech';
import { useCanTranscribe } from '../../voice/use-can-transcribe';
import { showLocation, useBuilderViewStore } from '../builder-view';
import { requestFocus, useDraftSession } from '../draft/draft-session';
import { requireSaved } from '../draft/save-status';
import { useFillPlaceholders } from '../placeholders/use-fill-placeholders';
import { useStepActions } from '../steps/use-step-actions';
import { showBlockedSheet } from './blocked-sheet';
import { chooseApprover } from './choose-approver';
import { describeSubmissionChecks, type SubmissionFix } from './submission-checks';

/** Returns the function behind "Submit for review". */
export function useSubmit(): (revision: Revision) => void {
  const client = useClient();
  const isTeam = useIsTeam();
  const dialogs = useDialogs();
  const canTranscribe = useCanTranscribe();
  const { device } = useServices();
  const requireName = useRequireName();
  const session = useDraftSession();
  const viewStore = useBuilderViewStore();
  const { appendStep } = useStepActions();
  const fillPlaceholders = useFillPlaceholders();
  const { editor } = session;

  async function showFix(fix: SubmissionFix): Promise<void> {
    if (fix.shouldConfirmDictation) return router.push(routes.confirm(editor.sopId));
    const firstStep = editor.getContent().steps[0];
    if (fix.shouldAddStep && !firstStep) return appendStep();
    const target = fix.shouldAddStep ? { ...fix, stepId: firstStep?.id, inputKey: firstStep?.id } : fix;
    showLocation(viewStore, target);
    if (target.inputKey) requestFocus(session, target.inputKey);
    if (fix.shouldFillPlaceholders) await fillPlaceholders();
  }

  async function submitAndLeave(approverId: string | null, changeSummary?: string): Promise<void> {
    await requireSaved(session);
    const target = await submitForReview(client, editor.sopId, changeSummary, approverId);
    device.playHaptic('success');
    router.replace(routes.review(target));
  }

  async function submit(revision: Revision): Promise<void> {
    await requireSaved(session);
    const content = normalizeContent(editor.getContent());
    const checks = describeSubmissionChecks(
      content,
      await findCodeHolder(client, content.code, editor.sopId),
    );
    if (checks.fixes.length > 0) {
      device.playHaptic('warning');
      viewStore.setState({ isSubmitAttempted: true });
      const fix = await showBlockedSheet(dialogs, checks);
      return fix && showFix(fix);
    }

    if (!(await confirmPendingSpeech(client, dialogs, editor, canTranscribe))) return;
    if (!(await requireName())) return;
    const approverId = isTeam ? await chooseApprover(client, dialogs, editor.sopId) : null;
    if (approverId === undefined) return;
    if (revision.number === 1) return submitAndLeave(approverId);
    await dialogs.promptText({
      title: `Submit rev ${revision.number}`,
      message: 'The reviewer reads this, and it stays in the history.',
      label: 'What changed, and why?',
      initialText: revision.reviews.at(-1)?.submission.changeSummary,
      submitLabel: 'Submit',
      requiredMessage: 'Say what changed and why.',
      inputProps: { multiline: true },
      onSubmit: (changeSummary) => submitAndLeave(approverId, changeSummary),
    });
  }

  return (revision) => session.runAction(() => submit(revision));
}
