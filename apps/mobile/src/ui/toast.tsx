import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { createStore, useStore } from 'zustand';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, TYPOGRAPHY, useTheme } from './theme';

/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_CLEARANCE = 88;
const KEYBOARD_CLEARANCE = 12;
/** A toast cannot scroll, so larger text would cover the screen. */
const MAX_TOAST_FONT_SCALE = 1.5;
const LONG_DURATION_MS = 7000;

let lastActionToastId: string | number | null = null;

const extraClearanceStore = createStore<number>(() => 0);

/** Raises toasts by `height` while the calling screen has the focus, so that they clear its floating button. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      extraClearanceStore.setState(height);
      return () => extraClearanceStore.setState(0);
    }, [height]),
  );
}

export function showToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(message: string): void {
  toast.error(message, { duration: LONG_DURATION_MS });
}

/** Returns a function that dismisses the toast. */
export function showActionToast(message: string, actionLabel: string, onAction: () => void): () => void {
  const toastId = toast.success(message, {
    duration: LONG_DURATION_MS,
    action: {
      label: actionLabel,
      onClick() {
        toast.dismiss(toastId);
        onAction();
      },
    },
  });
  lastActionToastId = toastId;
  return () => void toast.dismiss(toastId);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showActionToast(message, 'Undo', onUndo);
}

export function dismissActionToast(): void {
  if (lastActionToastId !== null) toast.dismiss(lastActionToastId);
}

export function ToastHost(): ReactNode {
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE + useStore(extraClearanceStore);
  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(bottomOffset, keyboardHeight + KEYBOARD_CLEARANCE)}
      theme={isDark ? 'dark' : 'light'}
      visibleToasts={1}
      maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
      swipeToDismissDirection="left"
      toastOptions={{
        style: {
          marginHorizontal: SCREEN_MARGIN + Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
          backgroundColor: colors.surface,
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: colors.border,
        },
        titleStyle: { ...TYPOGRAPHY.label, flex: 1, fontWeight: 'normal', color: colors.text },
        textContainerStyle: {
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: 'space-between',
        },
        buttonsStyle: { marginTop: -8, marginBottom: -8, marginRight: -8 },
        actionButtonStyle: {
          minHeight: MIN_TOUCH_SIZE,
          justifyContent: 'center',
          paddingHorizontal: 20,
          borderWidth: 0,
          borderRadius: RADII.button,
          backgroundColor: colors.primarySubtle,
        },
        actionButtonTextStyle: { ...TYPOGRAPHY.labelStrong, fontWeight: 'normal', color: colors.primary },
      }}
    />
  );
}
