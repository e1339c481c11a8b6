import {
  computeMarkup,
  fitInFrame,
  MARKUP_COLORS,
  type MarkupLabel,
  type Photo,
  type Size,
} from '@sop/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FONTS } from '../theme';

/** Native text, because SVG text on a phone does not shape every script. */
function Label({ label }: { label: MarkupLabel }): ReactNode {
  const { text, bounds, fontSize, borderWidth, cornerRadius } = label;
  const { x: left, y: top, width, height } = bounds;
  return (
    <View style={[styles.label, { left, top, width, height, borderWidth, borderRadius: cornerRadius }]}>
      {/* Twice the box's width, so that a wide font overflows the box and is never cut to an ellipsis. */}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontSize, minWidth: 2 * width }]}
      >
        {text}
      </Text>
    </View>
  );
}

/** Fills its parent, and draws the shapes of `photo` where an image with the same `fit` shows the photo. */
export function MarkupOverlay({ photo, fit }: { photo: Photo; fit: 'contain' | 'cover' }): ReactNode {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const { x: left, y: top, width, height } = fitInFrame(photo, frame, fit);
  const { paths, labels } = computeMarkup(photo.annotations, { width, height });
  return (
    <View
      aria-hidden
      testID="photo-markup"
      style={styles.overlay}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {width > 0 && (
        <View style={[styles.photoArea, { left, top, width, height }]}>
          <Svg width={width} height={height}>
            {paths.map(({ data, fill, stroke, strokeWidth }, index) => (
              <Path
                key={index}
                d={data}
                fill={fill ?? 'none'}
                stroke={stroke}
                strokeWidth={strokeWidth}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
          {labels.map((label, index) => (
            <Label key={index} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  photoArea: { position: 'absolute', direction: 'ltr' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: MARKUP_COLORS.shape,
    backgroundColor: MARKUP_COLORS.halo,
  },
  text: {
    fontFamily: FONTS.bold,
    color: MARKUP_COLORS.labelText,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
