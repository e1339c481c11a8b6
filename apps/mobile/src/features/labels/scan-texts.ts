import type { ScanResult } from '@sop/client';
import { formatDate, type PrintedCopy } from '@sop/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { Tone } from '../../ui/theme';

export interface ScanNotice {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** Replaces the verdict "current" in a team's backup, which never syncs. */
export const BACKUP_COPY_NOTICE: ScanNotice = {
  icon: Lock,
  tone: 'attention',
  title: 'A backup cannot check this copy',
  message: 'It matches the read-only backup on screen, but may have been replaced or suspended since.',
};

/** `copy` is null for a label. */
export function describeScan({ verdict, revision, state }: ScanResult, copy: PrintedCopy | null): ScanNotice {
  const revisionText = `Rev ${copy?.revisionNumber ?? revision?.number}`;
  const warning = copy ? 'Do not work by this copy.' : 'Do not work by it.';
  const tone = 'danger';
  switch (verdict) {
    case 'current':
      return {
        icon: BadgeCheck,
        tone: 'success',
        title: 'This copy is current',
        message: `${revisionText} is the latest approved revision on this phone.`,
      };
    case 'superseded': {
      const successor = state.approvedRevision;
      const dateText = successor?.approval ? `, approved ${formatDate(successor.approval.time)}` : '';
      return {
        icon: History,
        tone,
        title: 'This copy is superseded',
        message: `${revisionText} has been replaced by Rev ${successor?.number}${dateText}.\n${warning}`,
      };
    }
    case 'suspended':
      return {
        icon: OctagonX,
        tone,
        title: copy ? 'This copy is suspended' : 'This procedure is suspended',
        message: `${revisionText} has been taken out of use.\n${warning}`,
      };
    case 'archived':
      return {
        icon: Archive,
        tone,
        title: 'This procedure is archived',
        message: `It is no longer in use.\n${warning}`,
      };
    case 'in_trash':
      return {
        icon: Trash2,
        tone,
        title: 'This procedure is in Trash',
        message: `It is no longer in use.\n${warning}`,
      };
    case 'purged':
      return {
        icon: Trash2,
        tone,
        title: 'This procedure was deleted',
        message: `It has been removed for good.\n${warning}`,
      };
    case 'not_approved':
      return {
        icon: PencilLine,
        tone: 'attention',
        title: 'This procedure is not approved yet',
        message: 'Do not work by it until a revision is approved.',
      };
    case 'draft_copy':
      return {
        icon: PencilLine,
        tone,
        title: 'This copy is a draft',
        message: `It was printed while ${revisionText} was not approved, and its text may have changed.\n${warning}`,
      };
    case 'newer_copy':
      return {
        icon: CloudAlert,
        tone: 'attention',
        title: 'This copy is newer than this phone',
        message: `This phone has not received the approval of ${revisionText}, so it cannot say whether the copy is current. Sync before you start work.`,
      };
    case 'mismatched_copy':
      return {
        icon: FileExclamationPoint,
        tone,
        title: 'This copy does not match',
        message: `It differs from the ${revisionText} on this phone.\n${warning}`,
      };
  }
}
