import type { ReactNode } from 'react';

import { NotFoundState } from '../../data/query-fallback';
import { Screen, ScreenHeader } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <NotFoundState />
    </Screen>
  );
}
