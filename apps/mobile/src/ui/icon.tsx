import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, useTheme, type ColorName, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled = false }: IconProps): ReactNode {
  const value = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={isFilled ? value : 'none'} />
    </View>
  );
}

/** An icon on a tinted square, for list rows and empty states. */
export function IconTile({
  icon,
  size = 48,
  tone = 'primary',
}: {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size > 64 ? 24 : 12,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size > 64 ? 38 : 22} color={foreground} />
    </View>
  );
}
