import { setFavourite, type RevisionView } from '@sop/client';
import { canDeleteSop, canEditDraft, formatTitle, hasPermission, isSopActive } from '@sop/domain';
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

import { ChoiceList, type Choice } from '../../ui/dialogs/choice-list';
import { showToast } from '../../ui/toast';
import { canExportPlacard } from '../export/export-kind-section';
import { routes } from '../navigation/routes';
import { confirmDeletion, moveToArchive, openDuplicate } from './lifecycle-actions';
import {
  canReinstate,
  confirmDraftDiscard,
  promptForReinstatement,
  promptForSuspension,
  startNewRevision,
} from './revision-actions';
import type { ActionContext } from './use-action-context';

type MenuAction = (context: ActionContext) => Promise<void> | void;

async function toggleFavourite({ client, view }: ActionContext): Promise<void> {
  await setFavourite(client, view.sopId, !view.isFavourite);
  showToast(view.isFavourite ? 'Removed from favourites' : 'Added to favourites');
}

/** False stands for a choice that does not apply. */
type MenuGroup = (Choice<MenuAction> | false)[];

function isShowingLatestApproved({ state, revision }: RevisionView): boolean {
  return isSopActive(state) && revision.id === state.approvedRevision?.id;
}

function listGeneralChoices({ view, member }: ActionContext): MenuGroup {
  const { sopId, state, isFavourite } = view;
  const canEditDrafts = hasPermission(member, 'editDrafts');
  const canRevise = canEditDrafts && isShowingLatestApproved(view);
  return [
    canRevise &&
      !state.openRevision && { value: startNewRevision, icon: FilePlus, label: 'Start new revision' },
    canRevise &&
      canEditDraft(state) && {
        value: () => router.push(routes.builder(sopId)),
        icon: PencilLine,
        label: `Edit draft rev ${state.openRevision?.number}`,
      },
    canEditDrafts && { value: openDuplicate, icon: Copy, label: 'Duplicate' },
    isSopActive(state) && {
      value: toggleFavourite,
      icon: isFavourite ? StarOff : Star,
      label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
    },
  ];
}

function listRecordChoices({ view, member, isTeam }: ActionContext): MenuGroup {
  const { sopId, state, revision } = view;
  if (!state.approvedRevision) return [];
  const isLatestApproved = isShowingLatestApproved(view);
  return [
    { value: () => router.push(routes.sopRecords(sopId)), icon: ClipboardCheck, label: 'Run records' },
    isLatestApproved &&
      !revision.suspension &&
      !member.isReadOnly && {
        value: () => router.push(routes.acknowledge(sopId)),
        icon: Signature,
        label: 'Read and sign',
      },
    isLatestApproved &&
      isTeam &&
      hasPermission(member, 'approve') && {
        value: () => router.push(routes.acknowledgements(sopId)),
        icon: Users,
        label: 'Who has signed',
      },
    {
      value: () => router.push(routes.periodicReviews(sopId)),
      icon: CalendarCheck,
      label: 'Periodic review',
    },
  ];
}

function listPrintChoices({ view }: ActionContext): MenuGroup {
  const { sopId, revision, content } = view;
  return [
    canExportPlacard(content) && {
      value: () => router.push(routes.placard(sopId, revision.id)),
      icon: Lock,
      label: 'Lockout placard',
    },
    isShowingLatestApproved(view) && {
      value: () => router.push(routes.labels(sopId)),
      icon: QrCode,
      label: 'QR label',
    },
  ];
}

function listLifecycleChoices(context: ActionContext): MenuGroup {
  const { view, member } = context;
  const { state, revision } = view;
  const canApprove = hasPermission(member, 'approve');
  return [
    canReinstate(context) && { value: promptForReinstatement, icon: ShieldCheck, label: 'Reinstate' },
    isSopActive(state) && canApprove && { value: moveToArchive, icon: Archive, label: 'Archive' },
    canApprove &&
      isShowingLatestApproved(view) &&
      !revision.suspension && {
        value: promptForSuspension,
        icon: OctagonX,
        label: 'Suspend',
        description: 'Mark it “Do not use”',
        isDestructive: true,
      },
    hasPermission(member, 'editDrafts') &&
      canEditDraft(state) &&
      state.approvedRevision !== null && {
        value: confirmDraftDiscard,
        icon: Eraser,
        label: `Discard draft rev ${state.openRevision?.number}`,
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
}

export async function showSopMenu(context: ActionContext): Promise<void> {
  const groups = [listGeneralChoices, listRecordChoices, listPrintChoices, listLifecycleChoices]
    .map((listChoices) => listChoices(context).filter((choice) => choice !== false))
    .filter((choices) => choices.length > 0);
  const action = await context.dialogs.showSheet<MenuAction>(
    { title: formatTitle(context.view.content) },
    (close) => groups.map((choices, index) => <ChoiceList key={index} choices={choices} onChoose={close} />),
  );
  await action?.(context);
}
