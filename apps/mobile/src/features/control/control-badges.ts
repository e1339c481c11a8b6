import { REVIEW_DUE_LABELS, type ReviewDueStatus } from '@sop/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Signature from 'lucide-react-native/icons/signature';

import type { BadgeProps } from '../../ui/badge';

export const REVIEW_DUE_APPEARANCES: Record<ReviewDueStatus, BadgeProps> = {
  scheduled: { label: REVIEW_DUE_LABELS.scheduled, icon: CalendarCheck, tone: 'success' },
  due: { label: REVIEW_DUE_LABELS.due, icon: CalendarClock, tone: 'attention' },
  overdue: { label: REVIEW_DUE_LABELS.overdue, icon: CalendarX, tone: 'danger' },
};

export const UNSIGNED_APPEARANCE: BadgeProps = { label: 'To sign', icon: Signature, tone: 'info' };
