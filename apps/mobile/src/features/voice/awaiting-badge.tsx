import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { getAwaitingBadge } from './capture-status';
import { useCanTranscribe } from './use-can-transcribe';

export function AwaitingBadge(): ReactNode {
  return <Badge {...getAwaitingBadge(useCanTranscribe())} />;
}
