import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { Banner } from '../../../ui/banner';
import { formatCount } from '../../../ui/text';
import { useDraftSession } from '../draft/draft-session';
import { useFillPlaceholders } from './use-fill-placeholders';

export function PlaceholderBanner({ nameCount }: { nameCount: number }): ReactNode {
  const { runAction } = useDraftSession();
  const fillPlaceholders = useFillPlaceholders();
  return (
    <Banner
      tone="info"
      icon={PencilLine}
      title={`${formatCount(nameCount, 'blank')} to fill in`}
      message="Delete what does not apply."
      action={{ label: 'Fill in', onPress: () => runAction(() => fillPlaceholders()) }}
    />
  );
}
