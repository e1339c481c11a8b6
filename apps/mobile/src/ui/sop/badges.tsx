import { STATUS_LABELS, type DocumentType, type RevisionStatus } from '@sop/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Power from 'lucide-react-native/icons/power';
import SearchCheck from 'lucide-react-native/icons/search-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../badge';

export const STATUS_APPEARANCES: Record<RevisionStatus, Omit<BadgeProps, 'label'>> = {
  draft: { icon: PencilLine, tone: 'neutral' },
  in_review: { icon: Clock, tone: 'info' },
  returned: { icon: Undo2, tone: 'attention' },
  approved: { icon: BadgeCheck, tone: 'success' },
  superseded: { icon: History, tone: 'neutral' },
  suspended: { icon: OctagonX, tone: 'danger' },
  archived: { icon: Archive, tone: 'neutral' },
};

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, LucideIcon> = {
  lockout_tagout: Lock,
  maintenance: Wrench,
  inspection: SearchCheck,
  startup_shutdown: Power,
  safety: ShieldCheck,
  other: FileText,
};

export function StatusBadge({ status }: { status: RevisionStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}

export function CriticalBadge(): ReactNode {
  return <Badge label="Critical" icon={CircleAlert} tone="danger" />;
}
