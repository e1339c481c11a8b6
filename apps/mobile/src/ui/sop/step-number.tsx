import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text';
import { createStyles, RADII } from '../theme';

/** A step's number, or an energy source's label, on a dark disc. */
export function StepNumber({ value }: { value: number | string }): ReactNode {
  return (
    <View style={useStyles().disc}>
      <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  disc: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
