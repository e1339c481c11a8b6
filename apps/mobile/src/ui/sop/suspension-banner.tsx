import { formatDateTime, type Revision } from '@sop/domain';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';

import { Banner } from '../banner';
import { preventLineBreaksInFacts } from '../prevent-line-breaks';

/** Renders nothing unless `revision` is suspended. */
export function SuspensionBanner({ revision }: { revision: Revision | null }): ReactNode {
  if (!revision?.suspension) return null;
  const { reason, actor, time } = revision.suspension;
  return (
    <Banner
      tone="danger"
      icon={OctagonX}
      title={`Do not use rev ${revision.number}`}
      message={`${preventLineBreaksInFacts(reason)}\nSuspended by ${actor.name}, ${formatDateTime(time)}`}
    />
  );
}
