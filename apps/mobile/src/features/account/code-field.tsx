import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../ui/text-field';
import { FONTS } from '../../ui/theme';

/** A large field for a sign-in or invite code. */
export function CodeField(props: ComponentProps<typeof TextField>): ReactNode {
  return <TextField autoCorrect={false} maxFontSizeMultiplier={1.2} style={styles.code} {...props} />;
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily: FONTS.mono, fontSize: 28, letterSpacing: 3, textAlign: 'center' },
});
