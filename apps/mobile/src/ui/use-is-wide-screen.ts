import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 700;

/** True on a tablet, where two cards fit side by side. */
export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_SCREEN_WIDTH;
}
