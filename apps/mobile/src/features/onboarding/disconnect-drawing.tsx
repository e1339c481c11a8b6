import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../ui/theme';

/** A locked-out disconnect switch, marked with a circle. It fills its parent, which should have the shape 3:2. */
export function DisconnectDrawing(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={240} fill="#8C979B" />
      <Path d="M150 0h14v40h-14zM186 0h14v40h-14z" fill="#616C70" />
      <Rect x={104} y={26} width={150} height={230} rx={8} fill="#6C777B" />
      <Rect x={98} y={22} width={150} height={230} rx={8} fill="#C9D0D2" />
      <Rect x={126} y={40} width={94} height={24} rx={2} fill="#1B2326" />
      <Text x={173} y={57} fontFamily={FONTS.mono} fontSize={14} fill="#FFFFFF" textAnchor="middle">
        DS-12
      </Text>
      <Rect x={128} y={84} width={90} height={90} rx={10} fill="#F6C913" />
      <Circle cx={173} cy={129} r={33} fill="#C4262E" />
      <Rect x={134} y={120} width={78} height={18} rx={8} fill="#E4474E" />
      <Path d="M190 172v-24a10 10 0 0 1 20 0v24" fill="none" stroke="#EEF1F2" strokeWidth={5} />
      <Rect x={183} y={168} width={34} height={38} rx={5} fill="#B3202C" />
      <Circle cx={175} cy={137} r={66} fill="none" stroke="#FF3B30" strokeWidth={4} />
    </Svg>
  );
}
