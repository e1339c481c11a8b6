import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { z } from 'zod';

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

const forwardRefSchema = z.object({
  render: z.custom<RenderFunction>((value) => typeof value === 'function'),
});

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  // A maxFontSizeMultiplier of 0 means no limit.
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  // A nested Text without these values inherits the scaled ones.
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function scaleComponent(component: object, fontScale: number): void {
  const { render } = forwardRefSchema.parse(component);
  const renderScaled: RenderFunction = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  Object.assign(component, { render: renderScaled });
}

/**
 * Scales every Text and TextInput as a phone's text size setting does. react-native-web has no such setting, and
 * ignores `maxFontSizeMultiplier`. Call it before the first render.
 */
export function installFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);

  // A resize replaces the object. This listener is the first, so the app's listeners receive the changed one.
  function setWindowFontScale(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}
