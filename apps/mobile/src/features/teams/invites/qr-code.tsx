import { create as createQrCode } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '../../../ui/theme';

/** The white margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Returns one path of all dark modules, and the length of the square's side in modules. */
function traceModules(text: string): { path: string; size: number } {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE_SIZE} ${row + QUIET_ZONE_SIZE}h1v1h-1z`;
    }
  }
  return { path, size: modules.size + 2 * QUIET_ZONE_SIZE };
}

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export default function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { path, size } = useMemo(() => traceModules(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.square}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { flex: 1, borderRadius: RADII.photo, backgroundColor: '#FFFFFF' },
});
