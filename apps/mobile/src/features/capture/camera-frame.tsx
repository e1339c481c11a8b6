import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SHUTTER_SIZE = 80;

// The camera and the voice note share this layout, so that the shutter and the stop button are in one position.

export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().viewfinder}>{children}</View>;
}

export function CameraControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={[useStyles().controls, { marginBottom: useSafeAreaInsets().bottom }]}>{children}</View>;
}

export function Shutter({ style, ...props }: ComponentProps<typeof Touchable>): ReactNode {
  return <Touchable style={[useStyles().shutter, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  viewfinder: { flex: 1, borderRadius: 24, overflow: 'hidden', backgroundColor: colors.surface },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: 14,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
}));
