import { traceQrCode } from '@sop/documents/html';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '../../../ui/theme';

/** The white margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export default function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { path, size } = useMemo(() => traceQrCode(text), [text]);
  const fullSize = size + 2 * QUIET_ZONE_SIZE;
  return (
    <View accessible role="img" aria-label={label} style={styles.square}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-QUIET_ZONE_SIZE} ${-QUIET_ZONE_SIZE} ${fullSize} ${fullSize}`}
      >
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { flex: 1, borderRadius: RADII.photo, backgroundColor: '#FFFFFF' },
});
