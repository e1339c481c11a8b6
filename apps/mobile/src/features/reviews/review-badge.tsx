import type { ReviewState, RevisionStatus } from '@sop/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { StatusBadge } from '../../ui/sop/badges';

interface ReviewBadgeProps {
  reviewState: ReviewState;
  /** What has become of the revision since, if this review approved it. */
  approvedStatus: RevisionStatus;
}

export function ReviewBadge({ reviewState, approvedStatus }: ReviewBadgeProps): ReactNode {
  switch (reviewState) {
    case 'pending':
      return <StatusBadge status="in_review" />;
    case 'approved':
      return <StatusBadge status={approvedStatus} />;
    case 'returned':
      return <StatusBadge status="returned" />;
    case 'withdrawn':
      return <Badge label="Withdrawn" icon={CircleSlash} tone="neutral" />;
  }
}
