import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';

import { Button } from '../../ui/button';

/** Longer than a double tap in gloves, and shorter than reading any step. */
export const TAP_GUARD_MS = 700;

/**
 * A Button that ignores presses for TAP_GUARD_MS after it mounts. It stands where the last page's button
 * stood, so the second tap of a double tap would otherwise act on a page that nobody has read.
 */
export function GuardedButton({ onPress, ...props }: ComponentProps<typeof Button>): ReactNode {
  const isArmedRef = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => (isArmedRef.current = true), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      {...props}
      onPress={() => {
        if (isArmedRef.current) onPress();
      }}
      style={{ flex: 1 }}
    />
  );
}

/** Stands in for a page's main button until the end of the page has been on screen. */
export function ReadRestButton({ onPress }: { onPress(): void }): ReactNode {
  return <GuardedButton variant="secondary" label="Read the rest" icon={ArrowDown} onPress={onPress} />;
}
