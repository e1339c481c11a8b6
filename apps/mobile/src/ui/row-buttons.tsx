import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from './use-is-large-text';

/** The icon buttons at the end of a ListRow. They are stacked beside large text, which needs the width. */
export function RowButtons({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  return <View style={[{ flexDirection: useIsLargeText() ? 'column' : 'row' }, style]}>{children}</View>;
}
