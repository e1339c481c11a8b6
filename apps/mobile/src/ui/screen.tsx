import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles, MAX_CONTENT_WIDTH, SCREEN_MARGIN, TYPOGRAPHY } from './theme';
import { Touchable } from './touchable';
import { useIsNarrowScreen } from './use-is-narrow-screen';

const FOOTER_PADDING = 12;
/** Keeps a focused field's error or hint in view too. */
const KEYBOARD_CLEARANCE = 48;

/** The height of the bottom bar above the open keyboard. */
const KeyboardBarHeightContext = createContext(0);

interface ScreenProps {
  children: ReactNode;
  /** The buttons of the bottom bar, in a row. Give the main one `flex: 1`. */
  footer?: ReactNode;
  /** Moves the bottom bar up with the keyboard, which otherwise covers it. */
  isFooterAboveKeyboard?: boolean;
}

/** The frame of every screen: background, safe area, a column of readable width and the bottom bar. */
export function Screen({ children, footer, isFooterAboveKeyboard = false }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the bottom inset, so this part of the bar stays behind it.
  const insetPadding = Math.max(insets.bottom - FOOTER_PADDING, 0);
  const keyboardBarHeight = footer && isFooterAboveKeyboard ? Math.max(footerHeight - insetPadding, 0) : 0;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, styles.body]}>
        <KeyboardBarHeightContext value={keyboardBarHeight}>{children}</KeyboardBarHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterAboveKeyboard}
          offset={{ opened: insetPadding }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: FOOTER_PADDING + insetPadding }]}
        >
          <View style={[styles.column, styles.footerRow]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen that was opened by a link has nothing behind it, so it leads to the Library. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  title?: string;
  /** Shown in the title's position. */
  badge?: ReactNode;
  /** "close" suits a task that the user leaves, such as a run or the camera. */
  backKind?: 'back' | 'close';
  onBack?(): void;
  /** Buttons or short text at the end of the line. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  badge,
  backKind = 'back',
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backKind === 'back' ? ChevronLeft : X}
        label={backKind === 'back' ? 'Back' : 'Close'}
        onPress={onBack}
      />
      <View style={styles.body}>
        {badge}
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** Opens the list of workspaces. Null when there is only one. */
export const WorkspaceSwitcherContext = createContext<(() => void) | null>(null);

function TabCaption({ caption }: { caption: string }): ReactNode {
  const styles = useStyles();
  const openSwitcher = useContext(WorkspaceSwitcherContext);
  const text = (
    <Text
      variant={openSwitcher ? 'captionStrong' : 'caption'}
      color={openSwitcher ? 'primary' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.caption}
    >
      {caption}
    </Text>
  );
  if (!openSwitcher) return text;
  return (
    <Touchable aria-label={`${caption}, switch workspace`} onPress={openSwitcher} style={styles.switcher}>
      {text}
      <Icon icon={ChevronDown} size={16} color="primary" />
    </Touchable>
  );
}

/** The large title of a tab, under a line of context. */
export function TabHeader({
  title,
  caption,
  children,
}: {
  title: string;
  caption: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  // A larger title would break in mid-word beside its buttons.
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.body}>
        <TabCaption caption={caption} />
        <Text role="heading" variant="display" maxFontSizeMultiplier={isNarrowScreen ? 1 : 1.3}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The scrolling part of a screen, with the screen margin. It keeps a focused field above the keyboard. */
export function ScreenScroll({ contentContainerStyle, ...props }: KeyboardAwareScrollViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const keyboardBarHeight = useContext(KeyboardBarHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE + keyboardBarHeight}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  footer: {
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerRow: { flexDirection: 'row', gap: 10, paddingHorizontal: SCREEN_MARGIN },
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
  },
  caption: { flexShrink: 1 },
  // The touch target extends over the title, which the negative margin keeps in its position.
  switcher: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingBottom: TYPOGRAPHY.display.lineHeight,
    marginBottom: -TYPOGRAPHY.display.lineHeight,
  },
  scrollContent: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
}));
