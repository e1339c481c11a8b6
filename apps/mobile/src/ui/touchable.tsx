import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** A button without a look of its own, which dims while it is pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />;
}
