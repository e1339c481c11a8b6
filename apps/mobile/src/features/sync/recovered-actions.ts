import {
  dismissRecoveredItem,
  getSoloWorkspace,
  saveRecoveredContent,
  selectWorkspace,
  type Client,
  type RecoveredItem,
  type Session,
} from '@sop/client';
import type { SopContent } from '@sop/domain';
import { router } from 'expo-router';

import type { Dialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { routes } from '../navigation/routes';
import { formatRecoveredKinds, formatRecoveredTitle } from './recovered-items';

export interface RecoveryContext {
  session: Session;
  client: Client;
  dialogs: Dialogs;
  item: RecoveredItem;
  canEditDrafts: boolean;
  isTeam: boolean;
}

async function chooseContent({ dialogs, item }: RecoveryContext): Promise<SopContent | null | undefined> {
  const { editedContent, submittedContent } = item;
  if (!editedContent || !submittedContent) return submittedContent ?? editedContent;
  return dialogs.choose({
    title: 'Which text?',
    choices: [
      { value: submittedContent, label: 'What was submitted', description: 'The whole procedure' },
      { value: editedContent, label: 'What was edited', description: 'With any edits made after submitting' },
    ],
  });
}

async function saveToSoloWorkspace(
  { session, client, dialogs, item }: RecoveryContext,
  content: SopContent,
): Promise<void> {
  const solo = await getSoloWorkspace(session);
  await saveRecoveredContent(client, solo.client, item, content);
  const shouldSwitch = await dialogs.confirm({
    title: 'Saved on this phone',
    message:
      'You cannot write drafts in this team, so it is in the workspace on this phone. Switch workspaces in Settings.',
    confirmLabel: 'Go there now',
    cancelLabel: 'Stay here',
  });
  if (!shouldSwitch) return;
  router.dismissTo('/');
  await selectWorkspace(session, solo.storageId);
}

/** The item stays, since it may hold more than the draft can, such as comments. */
export async function saveAsNewDraft(context: RecoveryContext): Promise<void> {
  const { client, item, canEditDrafts } = context;
  const content = await chooseContent(context);
  if (!content) return;
  if (!canEditDrafts) return saveToSoloWorkspace(context, content);
  router.push(routes.builder(await saveRecoveredContent(client, client, item, content)));
  showToast('Saved as a new draft');
}

export async function confirmDismissal({ client, dialogs, item, isTeam }: RecoveryContext): Promise<void> {
  const isConfirmed = await dialogs.confirm({
    title: 'Dismiss this for good?',
    message: `This erases what was recovered of “${formatRecoveredTitle(item)}”: ${formatRecoveredKinds(item).toLowerCase()}. ${isTeam ? 'The team' : 'Your backup'} has no copy.`,
    confirmLabel: 'Dismiss for good',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  navigateBack();
  await dismissRecoveredItem(client, item);
}
