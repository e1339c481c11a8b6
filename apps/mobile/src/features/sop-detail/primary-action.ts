import { restoreSop, unarchiveSop } from '@sop/client';
import { canDeleteSop, canEditDraft, canRunRevision, hasPermission } from '@sop/domain';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FilePlus from 'lucide-react-native/icons/file-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';

import { routes } from '../navigation/routes';
import { canReinstate, promptForReinstatement, startNewRevision } from './revision-actions';
import type { ActionContext } from './use-action-context';

interface PrimaryAction {
  label: string;
  icon: LucideIcon;
  run(context: ActionContext): Promise<void>;
}

function createLink(label: string, icon: LucideIcon, href: Href): PrimaryAction {
  return { label, icon, run: async () => router.navigate(href) };
}

/** Returns the next thing to do with the revision in `view`, or null when the roles or a pending sync leave none. */
export function getPrimaryAction(context: ActionContext, hasUnfinishedRun: boolean): PrimaryAction | null {
  const { view, member } = context;
  const { sopId, state, revision } = view;
  const { approvedRevision, openRevision } = state;
  const canEditDrafts = hasPermission(member, 'editDrafts');
  if (state.unsyncedReactivations.length > 0) return null;
  if (state.deletion && !canDeleteSop(state, member)) return null;
  if (state.deletion)
    return { label: 'Restore', icon: RotateCcw, run: ({ client }) => restoreSop(client, sopId) };
  if (state.archival && !hasPermission(member, 'approve')) return null;
  if (state.archival)
    return {
      label: 'Move to Library',
      icon: ArchiveRestore,
      run: ({ client }) => unarchiveSop(client, sopId),
    };
  if (canRunRevision(state, revision.id) && member.isReadOnly) return null;
  if (canRunRevision(state, revision.id))
    return createLink(hasUnfinishedRun ? 'Resume checklist' : 'Run checklist', ListChecks, routes.run(sopId));

  if (approvedRevision && revision.state === 'approved' && revision.id !== approvedRevision.id) {
    return {
      label: 'Open latest revision',
      icon: ArrowRight,
      run: async () => router.replace(routes.detail(sopId, approvedRevision.id)),
    };
  }
  if (canEditDrafts && canEditDraft(state)) {
    return createLink(
      revision.id === openRevision?.id ? 'Edit' : `Edit draft rev ${openRevision?.number}`,
      PencilLine,
      routes.builder(sopId),
    );
  }
  const submissionId =
    openRevision?.state === 'draft' ? undefined : openRevision?.reviews.at(-1)?.submission.id;
  if (submissionId && hasPermission(member, 'readDrafts'))
    return createLink('Open review', Stamp, routes.review({ sopId, submissionId }));
  if (canEditDrafts && !openRevision)
    return { label: 'Start new revision', icon: FilePlus, run: startNewRevision };
  return canReinstate(context)
    ? { label: 'Reinstate', icon: ShieldCheck, run: promptForReinstatement }
    : null;
}
