import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../text';
import { createStyles, MAX_CONTENT_WIDTH, SCREEN_MARGIN, SCRIM_COLOR } from '../theme';
import { useAndroidBack } from '../use-android-back';
import type { DialogControls } from './dialog-provider';

const ANIMATION_CONFIG = { duration: 240 };
/** The strip of the screen that stays visible above the tallest sheet, to be tapped. */
const TOP_CLEARANCE = 48;

export interface DialogTexts {
  title: string;
  message?: string;
}

export function DialogHeading({ title, message }: DialogTexts): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="textMuted">{message}</Text> : null}
    </View>
  );
}

interface SheetProps extends DialogTexts {
  controls: DialogControls<never>;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It holds choices only; text entry belongs in TextPrompt. */
export function Sheet({
  title,
  message,
  controls: { isOpen, close, remove },
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));
  useAndroidBack(isOpen, () => close());

  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.close();
    // The library reports no close for a sheet that had not finished opening, so a timer removes it.
    const timer = setTimeout(remove, ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isOpen, remove]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => close()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        maxDynamicContentSize={height - insets.top - TOP_CLEARANCE}
        onClose={() => close()}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }]}
      >
        <BottomSheetScrollView onAccessibilityEscape={() => close()}>
          <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
            <DialogHeading title={title} message={message} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: SCRIM_COLOR },
  sheet: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  heading: { gap: 4 },
}));
