import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Returns the translation nearest to `offset` at which content of `length` at `scale` still covers the frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Returns the translation that keeps the point at `focus` still while the scale changes. */
function computeZoomOffset(
  offset: number,
  focus: number,
  length: number,
  scale: number,
  newScale: number,
): number {
  'worklet';
  const focusFromCenter = focus - length / 2;
  return clampOffset(focusFromCenter - ((focusFromCenter - offset) * newScale) / scale, length, newScale);
}

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag moves them. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const newScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    offsetX.value = computeZoomOffset(offsetX.value, focalX, frame.value.width, scale.value, newScale);
    offsetY.value = computeZoomOffset(offsetY.value, focalY, frame.value.height, scale.value, newScale);
    scale.value = newScale;
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.value = clampOffset(offsetX.value + changeX, frame.value.width, scale.value);
      offsetY.value = clampOffset(offsetY.value + changeY, frame.value.height, scale.value);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const newScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.value = withTiming(
        computeZoomOffset(offsetX.value, x, frame.value.width, scale.value, newScale),
      );
      offsetY.value = withTiming(
        computeZoomOffset(offsetY.value, y, frame.value.height, scale.value, newScale),
      );
      scale.value = withTiming(newScale);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }, { translateY: offsetY.value }, { scale: scale.value }],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => {
          frame.value = { width: layout.width, height: layout.height };
        }}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
