import type { DraftEditor, DraftEditorState } from '@sop/client';
import type { SopContent } from '@sop/domain';
import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** What the Builder, the interview and the capture screen share with their parts. Its identity is stable. */
export interface DraftSession {
  editor: DraftEditor;
  /** Runs one action at a time, so that a submission cannot overtake a photo that is still being stored. */
  runAction(action: () => Promise<unknown>): void;
  /** The key of the input that takes the focus as soon as it is mounted. */
  focusStore: StoreApi<string | null>;
}

export const DraftSessionContext = createContext<DraftSession | null>(null);

export function useDraftSession(): DraftSession {
  const session = useContext(DraftSessionContext);
  if (!session) throw new Error('useDraftSession requires a DraftGate ancestor');
  return session;
}

/** Renders again only when the selected value changes, by shallow comparison. */
export function useEditorState<Value>(select: (state: DraftEditorState) => Value): Value {
  return useStore(useDraftSession().editor.store, useShallow(select));
}

export function useDraftContent<Value>(select: (content: SopContent) => Value): Value {
  return useEditorState((state) => select(state.content));
}

/** `inputKey` is a field name such as "title", an item's id, or `<item id>.<field name>`. */
export function requestFocus({ focusStore }: DraftSession, inputKey: string): void {
  focusStore.setState(inputKey);
}

/** Returns the ref for the input that `requestFocus` names by `inputKey`. */
export function useFocusTarget(inputKey: string): RefObject<TextInput | null> {
  const { focusStore } = useDraftSession();
  const inputRef = useRef<TextInput>(null);
  const isRequested = useStore(focusStore, (requestedKey) => requestedKey === inputKey);
  useEffect(() => {
    if (!isRequested) return;
    inputRef.current?.focus();
    focusStore.setState(null);
  }, [focusStore, isRequested]);
  return inputRef;
}
