import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F6F5F0',
  surface: '#FFFFFF',
  /** Tracks, skeletons and icon wells. */
  surfaceMuted: '#EBE9E1',
  border: '#E3E1D8',
  /** The outline of a control, at 3:1 against the surface. */
  outline: '#858D88',
  text: '#17201C',
  textSecondary: '#5C6761',
  primary: '#1E4D3F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EFEA',
  warning: '#7A5600',
  warningContainer: '#F7ECCF',
  danger: '#B0183F',
  dangerContainer: '#F9E3E8',
  info: '#0A6567',
  infoContainer: '#DDF0EF',
  application: '#5B3FA6',
  applicationContainer: '#EBE5F8',
  location: '#1F5FE0',
  scrim: 'rgba(10, 16, 13, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#111614',
  surface: '#1C2320',
  surfaceMuted: '#28312D',
  border: '#2C3531',
  outline: '#6F7B75',
  text: '#EDF1EE',
  textSecondary: '#9AA6A0',
  primary: '#7FD1AE',
  onPrimary: '#0C1F18',
  primaryContainer: '#24382F',
  warning: '#F0CF82',
  warningContainer: '#3A3016',
  danger: '#FF9DB3',
  dangerContainer: '#421C26',
  info: '#7ED6D7',
  infoContainer: '#143536',
  application: '#C6B4F5',
  applicationContainer: '#2E2548',
  location: '#6EA2FF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A text colour and the background that it is legible on. */
export const TONES = {
  neutral: { text: 'textSecondary', background: 'surfaceMuted' },
  primary: { text: 'primary', background: 'primaryContainer' },
  info: { text: 'info', background: 'infoContainer' },
  warning: { text: 'warning', background: 'warningContainer' },
  danger: { text: 'danger', background: 'dangerContainer' },
  application: { text: 'application', background: 'applicationContainer' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export { CLAIM_COLORS } from './claim-colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };
/** Large enough for a gloved thumb. */
export const TOUCH_TARGET = 48;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** For whatever floats over the map. The pale ring separates it from a dark map. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 2px 10px rgba(10, 16, 13, 0.18), 0 0 0 1px rgba(255, 255, 255, 0.12)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** `App` provides the theme of the phone's colour scheme. */
export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
