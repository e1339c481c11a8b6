import { setFavourite } from '@sop/client';
import {
  canDeleteSop,
  canEditDraft,
  findUnsyncedDecision,
  formatTitle,
  hasPermission,
  isSopActive,
} from '@sop/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';

import type { Choice } from '../../ui/dialogs/choice-list';
import { showToast } from '../../ui/toast';
import { canExportPlacard } from '../export/export-kind-section';
import { routes } from '../navigation/routes';
import { confirmDeletion, moveToArchive, openDuplicate } from './lifecycle-actions';
import {
  confirmDiscard,
  promptForReinstatement,
  promptForSuspension,
  startNewRevision,
  type ActionContext,
} from './revision-actions';

type MenuAction = (context: ActionContext) => Promise<void> | void;

async function toggleFavourite({ client, view }: ActionContext): Promise<void> {
  await setFavourite(client, view.sopId, !view.isFavourite);
  showToast(view.isFavourite ? 'Removed from favourites' : 'Added to favourites');
}

function listMenuChoices({
  view: { sopId, state, revision, content, isFavourite },
  member,
  isTeam,
}: ActionContext): Choice<MenuAction>[] {
  const { approvedRevision, openRevision } = state;
  const isActive = isSopActive(state);
  const isLatestApproved = isActive && revision.id === approvedRevision?.id;
  const canEditDrafts = hasPermission(member, 'editDrafts');
  const canApprove = hasPermission(member, 'approve');
  const isEditable = canEditDrafts && canEditDraft(state);

  const choices: (Choice<MenuAction> | false)[] = [
    isLatestApproved &&
      canEditDrafts &&
      !openRevision && { value: startNewRevision, icon: FilePlus, label: 'Start new revision' },
    isLatestApproved &&
      isEditable && {
        value: () => router.push(routes.builder(sopId)),
        icon: PencilLine,
        label: `Edit draft rev ${openRevision?.number}`,
      },
    isActive && {
      value: toggleFavourite,
      icon: isFavourite ? StarOff : Star,
      label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
    },
    approvedRevision !== null && {
      value: () => router.push(routes.sopRecords(sopId)),
      icon: ClipboardCheck,
      label: 'Run records',
    },
    isLatestApproved &&
      !revision.suspension &&
      !member.isReadOnly && {
        value: () => router.push(routes.acknowledge(sopId)),
        icon: Signature,
        label: 'Read and sign',
      },
    isLatestApproved &&
      canApprove &&
      isTeam && {
        value: () => router.push(routes.acknowledgements(sopId)),
        icon: Users,
        label: 'Who has signed',
      },
    approvedRevision !== null && {
      value: () => router.push(routes.periodicReviews(sopId)),
      icon: CalendarCheck,
      label: 'Periodic review',
    },
    canExportPlacard(content) && {
      value: () => router.push(routes.placard(sopId, revision.id)),
      icon: Lock,
      label: 'Lockout placard',
    },
    isLatestApproved && { value: () => router.push(routes.labels(sopId)), icon: QrCode, label: 'QR label' },
    canEditDrafts && { value: openDuplicate, icon: Copy, label: 'Duplicate' },
    isLatestApproved &&
      canApprove &&
      revision.suspension !== null &&
      !findUnsyncedDecision(state, revision.suspension.id) && {
        value: promptForReinstatement,
        icon: ShieldCheck,
        label: 'Reinstate',
      },
    isActive && canApprove && { value: moveToArchive, icon: Archive, label: 'Archive' },
    isLatestApproved &&
      canApprove &&
      !revision.suspension && {
        value: promptForSuspension,
        icon: OctagonX,
        label: 'Suspend',
        description: 'Mark it “Do not use”',
        isDestructive: true,
      },
    isEditable &&
      approvedRevision !== null && {
        value: confirmDiscard,
        icon: Eraser,
        label: `Discard draft rev ${openRevision?.number}`,
        isDestructive: true,
      },
    !state.deletion &&
      canDeleteSop(state, member) && {
        value: confirmDeletion,
        icon: Trash2,
        label: 'Delete',
        isDestructive: true,
      },
  ];
  return choices.filter((choice) => choice !== false);
}

export async function showSopMenu(context: ActionContext): Promise<void> {
  const action = await context.dialogs.choose({
    title: formatTitle(context.view.content),
    choices: listMenuChoices(context),
  });
  await action?.(context);
}
