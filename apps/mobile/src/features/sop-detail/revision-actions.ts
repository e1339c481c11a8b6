import {
  discardRevision,
  listDraftChanges,
  reinstateRevision,
  startRevision,
  suspendRevision,
} from '@sop/client';
import { findUnsyncedDecision, hasPermission, isSopActive, type Revision } from '@sop/domain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import History from 'lucide-react-native/icons/history';

import { formatCount } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { routes } from '../navigation/routes';
import { findFrozenRevision } from './late-edits';
import type { ActionContext } from './use-action-context';

const MAX_NAMED_CHANGE_COUNT = 4;

export function createOpenAction(revision: Revision): { label: string; onPress(): void } {
  return {
    label: `Open rev ${revision.number}`,
    onPress: () => router.replace(routes.detail(revision.start.sopId, revision.id)),
  };
}

/** Resolves with undefined when the user dismisses the question. */
async function askToKeepDraftChanges({ client, dialogs, view }: ActionContext): Promise<boolean | undefined> {
  const changes = await listDraftChanges(client, view.sopId);
  if (changes.length === 0) return false;
  const subjects = [...new Set(changes.map((change) => change.subject))];
  const subjectText =
    subjects.slice(0, MAX_NAMED_CHANGE_COUNT).join(', ') +
    (subjects.length > MAX_NAMED_CHANGE_COUNT ? ' and more' : '');
  const changesText = formatCount(changes.length, 'change');
  const isLate = findFrozenRevision(view.state) !== null;
  const editsText = isLate ? 'later edits' : 'discarded edits';
  return dialogs.choose({
    title: `Keep the ${editsText}?`,
    message: isLate
      ? `${changesText} arrived after rev ${view.revision.number} was submitted: ${subjectText}.`
      : `A discarded draft has ${changesText}: ${subjectText}.`,
    choices: [
      {
        value: false,
        icon: BadgeCheck,
        label: `Start from rev ${view.revision.number}`,
        description: `The ${editsText} are erased`,
      },
      {
        value: true,
        icon: History,
        label: 'Keep the edits',
        description: isLate ? 'They go into the new draft' : 'Continue from the discarded draft',
      },
    ],
  });
}

export async function startNewRevision(context: ActionContext): Promise<void> {
  const { client, view } = context;
  const keepDraftChanges = await askToKeepDraftChanges(context);
  if (keepDraftChanges === undefined) return;
  await startRevision(client, view.sopId, { keepDraftChanges });
  router.push(routes.builder(view.sopId));
}

export async function confirmDraftDiscard({
  client,
  dialogs,
  view: { sopId, state },
}: ActionContext): Promise<void> {
  const { openRevision, approvedRevision } = state;
  if (!openRevision || !approvedRevision) return;
  const isConfirmed = await dialogs.confirm({
    title: `Discard draft rev ${openRevision.number}?`,
    message: `Its edits are set aside, and rev ${approvedRevision.number} stays as it is. You can take them up again when you next start a revision.`,
    confirmLabel: 'Discard draft',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  // A discarded revision cannot be shown, so the screen leaves it first.
  router.setParams({ revisionId: approvedRevision.id });
  await discardRevision(client, sopId, openRevision.id);
  showToast('Draft discarded');
}

export async function promptForSuspension({
  client,
  dialogs,
  view: { sopId, revision },
  requireName,
}: ActionContext): Promise<void> {
  if (!(await requireName())) return;
  await dialogs.promptText({
    title: `Suspend rev ${revision.number}?`,
    message:
      'It cannot be run, and says “Do not use” in the app and on new exports. Collect any printed copies.',
    label: 'What is wrong with it?',
    submitLabel: 'Suspend',
    requiredMessage: 'Give a reason. Everyone who opens it will see this.',
    isDestructive: true,
    inputProps: { multiline: true },
    onSubmit: (reason) => suspendRevision(client, sopId, revision.id, reason),
  });
}

export function canReinstate({ view: { state, revision }, member }: ActionContext): boolean {
  const { suspension } = revision;
  if (!suspension || !isSopActive(state) || revision.id !== state.approvedRevision?.id) return false;
  return hasPermission(member, 'approve') && !findUnsyncedDecision(state, suspension.id);
}

export async function promptForReinstatement({
  client,
  dialogs,
  view: { sopId, revision },
  requireName,
}: ActionContext): Promise<void> {
  const { suspension } = revision;
  if (!suspension || !(await requireName())) return;
  await dialogs.promptText({
    title: `Put rev ${revision.number} back in use?`,
    message: 'Its text stays exactly as it was approved.',
    label: 'Why is it safe to use?',
    submitLabel: 'Reinstate',
    requiredMessage: 'Give a reason. It goes in the history.',
    inputProps: { multiline: true },
    onSubmit: (reason) => reinstateRevision(client, sopId, suspension.id, reason),
  });
}
