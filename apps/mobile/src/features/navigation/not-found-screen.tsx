import type { ReactNode } from 'react';

import { NotFoundState } from '../../data/query-fallback';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <NotFoundState />
      </ScreenScroll>
    </Screen>
  );
}
