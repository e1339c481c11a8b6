import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F6F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEF0',
  border: '#D9E0E3',
  text: '#0F1E24',
  textMuted: '#51636B',
  primary: '#0A5C66',
  onPrimary: '#FFFFFF',
  primarySubtle: '#DDF0F1',
  success: '#14692F',
  successSubtle: '#DFF3E4',
  info: '#1B4FB3',
  infoSubtle: '#E2EBFC',
  attention: '#8A4B00',
  attentionSubtle: '#FDEFD6',
  danger: '#B3202C',
  dangerSubtle: '#FCE5E6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0B1417',
  surface: '#142126',
  surfaceMuted: '#1E3037',
  border: '#2A3F47',
  text: '#EDF3F4',
  textMuted: '#9DB1B8',
  primary: '#5CD0D8',
  onPrimary: '#04262B',
  primarySubtle: '#123A40',
  success: '#79D994',
  successSubtle: '#13351F',
  info: '#9DBDFF',
  infoSubtle: '#172B52',
  attention: '#F5C06B',
  attentionSubtle: '#3D2A0A',
  danger: '#FF9AA0',
  dangerSubtle: '#47161B',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'info' | 'attention' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  attention: { foreground: 'attention', background: 'attentionSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
};

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
  mono: 'IBMPlexMono_400Regular',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const RADII = { card: 16, button: 14, photo: 10, badge: 7, pill: 999 };
export const SCREEN_MARGIN = 16;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 48;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FONT_SCALE = 2;
export const FLOATING_SHADOW = '0 6px 18px rgba(4, 20, 24, 0.22)';
/** Means only that the microphone is recording. */
export const RECORDING_COLOR = '#FF5A5F';
export const SCRIM_COLOR = 'rgba(4, 12, 14, 0.55)';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

const DarkThemeContext = createContext(false);

/** Gives its children the dark theme in either system mode, for the camera and the photo viewer. */
export function ForcedDarkTheme({ children }: { children: ReactNode }): ReactNode {
  return <DarkThemeContext value>{children}</DarkThemeContext>;
}

export function useTheme(): Theme {
  const isSystemDark = useColorScheme() === 'dark';
  return useContext(DarkThemeContext) || isSystemDark ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the styles of the current theme. Both sets are created once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(define(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(define(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
