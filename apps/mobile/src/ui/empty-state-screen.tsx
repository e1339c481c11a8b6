import type { ComponentProps, ReactNode } from 'react';

import { ScrollingEmptyState } from './empty-state';
import { Screen, ScreenHeader } from './screen';

/** An EmptyState as a whole screen, with a back button. */
export function EmptyStateScreen({
  headerTitle,
  ...props
}: ComponentProps<typeof ScrollingEmptyState> & { headerTitle: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={headerTitle} />
      <ScrollingEmptyState {...props} />
    </Screen>
  );
}
