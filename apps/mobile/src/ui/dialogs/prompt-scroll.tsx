import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FocusEvent, type LayoutChangeEvent } from 'react-native';

import { SCREEN_MARGIN } from '../theme';

/** Room for a field's label above it, and for its error below. */
const FIELD_CLEARANCE = 32;

/** The scrolling part of a prompt. The keyboard shrinks it, and iOS would leave the focused field out of view. */
export function PromptScroll({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target'] | null>(null);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + FIELD_CLEARANCE - nativeEvent.layout.height;
      const offset = Math.min(bottomAlignedOffset, top - FIELD_CLEARANCE);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      onLayout={revealFocusedField}
      style={styles.scroll}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => (focusedFieldRef.current = target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: 16, padding: SCREEN_MARGIN, paddingTop: 20 },
});
