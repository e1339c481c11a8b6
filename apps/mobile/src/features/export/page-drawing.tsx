import { PPE_DISC_COLOR, SAFETY_LEVEL_STYLES } from '@sop/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../ui/theme';

/** Paper has the same colours in both themes. */
const PAPER_COLORS = { sheet: '#FFFFFF', ink: '#0F1E24', line: '#D9E0E3', watermark: '#B3202C' };
const STEP_TOPS = [68, 88, 108];

/** A sketch of an exported page, `width` wide, with `watermark` across it. */
export function PageDrawing({ watermark, width }: { watermark: string | null; width: number }): ReactNode {
  const { sheet, ink, line } = PAPER_COLORS;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 1.3} viewBox="0 0 100 130">
        <Rect x={0.5} y={0.5} width={99} height={129} rx={5} fill={sheet} stroke={line} />
        <Rect x={10} y={11} width={52} height={6} rx={2} fill={ink} />
        <Rect x={10} y={22} width={80} height={3} rx={1.5} fill={line} />
        {[15, 28, 41].map((x) => (
          <Circle key={x} cx={x} cy={36} r={5} fill={PPE_DISC_COLOR} />
        ))}
        <Rect x={10} y={48} width={80} height={7} rx={2} fill={SAFETY_LEVEL_STYLES.warning.backgroundColor} />
        {STEP_TOPS.map((y) => (
          <G key={y}>
            <Circle cx={14} cy={y + 2} r={4} fill={ink} />
            <Rect x={22} y={y - 2} width={42} height={3} rx={1.5} fill={line} />
            <Rect x={22} y={y + 4} width={30} height={3} rx={1.5} fill={line} />
            <Rect x={70} y={y - 3} width={20} height={15} rx={2} fill={line} />
          </G>
        ))}
        {watermark !== null && (
          <G transform="rotate(-52 50 65)">
            <Rect x={-16} y={56} width={132} height={18} rx={3} fill={sheet} opacity={0.92} />
            <Text
              x={50}
              y={69}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={10.5}
              fill={PAPER_COLORS.watermark}
            >
              {watermark}
            </Text>
          </G>
        )}
      </Svg>
    </View>
  );
}
