import { createContext, useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { dismissActionToast } from '../toast';

/** Outlasts a double tap and a sheet's opening animation. */
const OPENING_TAP_GUARD_MS = 400;

export interface DialogControls<Result> {
  /** False from `close` until `remove`, while the dialog animates out. */
  isOpen: boolean;
  /** Resolves the caller's promise. Without `result`, the dialog was dismissed. */
  close(result?: Result): void;
  remove(): void;
}

export type ShowDialog = <Result>(
  render: (controls: DialogControls<Result>) => ReactNode,
) => Promise<Result | undefined>;

interface DialogEntry {
  id: number;
  isOpen: boolean;
  render(isOpen: boolean): ReactNode;
}

const DialogContext = createContext<ShowDialog | null>(null);
const IsDialogOpenContext = createContext(false);

export function useIsDialogOpen(): boolean {
  return useContext(IsDialogOpenContext);
}

export function useShowDialog(): ShowDialog {
  const showDialog = useContext(DialogContext);
  if (!showDialog) throw new Error('useShowDialog requires a DialogProvider ancestor');
  return showDialog;
}

/** Absorbs the second tap of a double tap, which would dismiss the new dialog or press one of its buttons. */
function OpeningTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), OPENING_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/**
 * Draws dialogs over `children` in the same native window. Unlike native modals, they can follow one
 * another, the share sheet or the picker at once, and toasts stay above them.
 */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<DialogEntry[]>([]);
  const lastIdRef = useRef(0);

  const showDialog = useCallback<ShowDialog>((render) => {
    const id = (lastIdRef.current += 1);
    Keyboard.dismiss();
    // An Undo toast would cover the dialog's buttons, and could change what the dialog acts on.
    dismissActionToast();
    return new Promise((resolve) => {
      const close: Parameters<typeof render>[0]['close'] = (result) => {
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        );
        resolve(result);
      };
      const remove = (): void => setEntries((current) => current.filter((entry) => entry.id !== id));
      setEntries((current) => [
        ...current,
        { id, isOpen: true, render: (isOpen) => render({ isOpen, close, remove }) },
      ]);
    });
  }, []);

  const topEntry = entries.filter((entry) => entry.isOpen).at(-1);
  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.app}>
        <IsDialogOpenContext value={topEntry !== undefined}>{children}</IsDialogOpenContext>
      </View>
      {entries.map((entry) => (
        <View
          key={entry.id}
          collapsable={false}
          aria-hidden={entry !== topEntry}
          style={[StyleSheet.absoluteFill, !entry.isOpen && styles.closed]}
        >
          {entry.render(entry.isOpen)}
          <OpeningTapGuard />
        </View>
      ))}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // A closing dialog absorbs the second tap of a double tap, which would reach whatever lies beneath it.
  closed: { pointerEvents: 'box-only' },
});
