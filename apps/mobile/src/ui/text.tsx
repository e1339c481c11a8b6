import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, useTheme, type ColorName } from './theme';

/** A title is large already, and beyond this a long word no longer fits its line. */
const MAX_TITLE_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

/** Returns text such as "1 step" or "8 steps". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
