import type { TextStyle } from 'react-native';

export const darkColors = {
  background: '#101418',
  surface: '#151C22',
  surfaceVariant: '#1C252D',
  outline: '#26313A',
  text: '#F7FAFC',
  textSecondary: '#B8C4CC',
  textTertiary: '#8A98A3',
  primary: '#7DD3FC',
  onPrimary: '#0A1117',
  primaryContainer: '#13303F',
  secondary: '#C4B5FD',
  secondaryContainer: '#2A2547',
  error: '#F87171',
  errorContainer: '#381D20',
  warning: '#F59E0B',
  warningContainer: '#33290F',
  success: '#34D399',
  successContainer: '#12302A',
  scrim: 'rgba(3, 6, 9, 0.72)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F6F8FA',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF2F6',
  outline: '#D9E1E7',
  text: '#101418',
  textSecondary: '#46555F',
  textTertiary: '#5F6E79',
  primary: '#0369A1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F2FE',
  secondary: '#6D28D9',
  secondaryContainer: '#EDE9FE',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  warning: '#B45309',
  warningContainer: '#FEF6DC',
  success: '#047857',
  successContainer: '#DCFCE7',
  scrim: 'rgba(16, 20, 24, 0.45)',
};

export type Tone = 'neutral' | 'primary' | 'secondary' | 'success' | 'warning' | 'error';

/** Foreground and background pairs, each with a contrast ratio of at least 4.5:1. */
export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  secondary: { foreground: 'secondary', background: 'secondaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 20,
} as const;

export const radius = { control: 12, panel: 14, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, icon: 22, smallIcon: 16 } as const;

export const opacity = { pressed: 0.65, disabled: 0.4 } as const;

/** Durations in milliseconds. */
export const motion = { fast: 120, normal: 200 } as const;

/** Each name is both the file name (Android) and the PostScript name (iOS) of a bundled font. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 34, lineHeight: 39, letterSpacing: -0.9 },
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  translationLarge: {
    fontFamily: fonts.semibold,
    fontSize: 26,
    lineHeight: 33,
    letterSpacing: -0.4,
  },
  translation: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.extrabold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The font scale limit for headlines, and for text in bars and pills that cannot scroll or wrap. */
export const LIMITED_FONT_SCALE = 1.4;
