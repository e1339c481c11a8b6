import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import type { RecorderEndCause } from './note-recorder';

const END_CAUSE_TEXTS: Record<RecorderEndCause, { title: string; actionLabel: string }> = {
  limit: { title: 'That is 3 minutes, and the note is saved.', actionLabel: 'Continue in another' },
  interrupted: { title: 'Recording was interrupted. What you said is saved.', actionLabel: 'Resume' },
  failed: { title: 'Recording stopped. What you said so far is saved.', actionLabel: 'Resume' },
};

export function EndCauseBanner({
  cause,
  onResume,
}: {
  cause: RecorderEndCause;
  onResume(): void;
}): ReactNode {
  const { title, actionLabel } = END_CAUSE_TEXTS[cause];
  return (
    <Banner
      tone="attention"
      icon={CirclePause}
      title={title}
      action={{ label: actionLabel, onPress: onResume }}
    />
  );
}
