import type { RevisionView } from '@sop/client';
import { formatTitle } from '@sop/domain';
import type { ReactNode } from 'react';

import { StatusBadge } from './badges';
import { formatRevisionReference, SopHeading } from './sop-heading';

export function RevisionHeading({ view: { content, revision, status } }: { view: RevisionView }): ReactNode {
  return (
    <SopHeading
      reference={formatRevisionReference(content.code, revision.number)}
      title={formatTitle(content)}
      badge={<StatusBadge status={status} />}
    />
  );
}
