import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useBuilderViewStore } from '../builder-view';

/** Keeps the tools below the caret in view. */
const KEYBOARD_CLEARANCE = 88;
/** Outlasts the keyboard's animation and a scroll to the step. */
const SETTLE_DELAY_MS = 400;

/** The step list's scroll view, which keeps the focused input above the keyboard. */
export function StepScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef | null> }): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const activeStepId = useStore(useBuilderViewStore(), (view) => view.activeStepId);
  useImperativeHandle<KeyboardAwareScrollViewRef | null, KeyboardAwareScrollViewRef | null>(
    ref,
    () => scrollRef.current,
    [],
  );

  // The library measures an input when it takes the focus, which is before the previous step collapses.
  useEffect(() => {
    if (activeStepId === null) return;
    const timer = setTimeout(() => scrollRef.current?.assureFocusedInputVisible?.(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [activeStepId]);

  // The "insets" mode adds a native wrapper, which would take the list's gestures instead of the scroll view.
  return (
    <KeyboardAwareScrollView {...props} ref={scrollRef} mode="layout" bottomOffset={KEYBOARD_CLEARANCE} />
  );
}
