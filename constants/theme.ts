import type { TextStyle } from 'react-native';

const darkColors = {
  canvasTop: '#24172F',
  canvasMiddle: '#111016',
  canvasBottom: '#070708',
  panel: 'rgba(255,255,255,0.05)',
  panelSolid: '#131118',
  controlFill: 'rgba(0,0,0,0.30)',
  fieldFill: 'rgba(0,0,0,0.30)',
  separator: 'rgba(255,255,255,0.09)',
  outline: 'rgba(255,255,255,0.20)',
  scrim: 'rgba(0,0,0,0.68)',
  transparent: 'transparent',
  textPrimary: '#F7F5FA',
  textSecondary: '#C0BACD',
  textTertiary: '#A9A2B9',
  primary: '#B49BFC',
  primaryFill: '#7343E3',
  onPrimary: '#FFFFFF',
  secondary: '#8FB8CB',
  positive: '#4FD9A0',
  positiveMark: '#34D399',
  caution: '#F5BE55',
  cautionMark: '#F5B53D',
  critical: '#FC9090',
  criticalMark: '#F26D6D',
};

export type ColorName = keyof typeof darkColors;
type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  canvasTop: '#E9E1F6',
  canvasMiddle: '#F4F2F8',
  canvasBottom: '#F7F7F9',
  panel: '#FFFFFF',
  panelSolid: '#FFFFFF',
  controlFill: 'rgba(30,16,60,0.05)',
  fieldFill: '#FFFFFF',
  separator: 'rgba(30,16,60,0.14)',
  outline: 'rgba(30,16,60,0.36)',
  scrim: 'rgba(0,0,0,0.68)',
  transparent: 'transparent',
  textPrimary: '#120D1B',
  textSecondary: '#3B3549',
  textTertiary: '#524B62',
  primary: '#5522C0',
  primaryFill: '#5B27CC',
  onPrimary: '#FFFFFF',
  secondary: '#20566E',
  positive: '#065C3B',
  positiveMark: '#0E9560',
  caution: '#734500',
  cautionMark: '#CC8200',
  critical: '#A01820',
  criticalMark: '#D5343A',
};

/** The meaning of a colour. */
export type Tone = 'primary' | 'secondary' | 'positive' | 'caution' | 'critical' | 'neutral';

/** `mark` is for graphics only: it does not have the contrast that text needs. */
type ToneColors = { text: ColorName; mark: string; tint: string };

export type Theme = {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
};

/** 12 % as the alpha channel of a hexadecimal colour. */
const TINT_ALPHA = '1F';

function createTone(text: ColorName, mark: string): ToneColors {
  return { text, mark, tint: `${mark}${TINT_ALPHA}` };
}

function createTones(colors: Colors): Theme['tones'] {
  return {
    primary: createTone('primary', colors.primary),
    secondary: createTone('secondary', colors.secondary),
    positive: createTone('positive', colors.positiveMark),
    caution: createTone('caution', colors.cautionMark),
    critical: createTone('critical', colors.criticalMark),
    neutral: { text: 'textSecondary', mark: colors.outline, tint: colors.controlFill },
  };
}

export const themes: Record<'dark' | 'light', Theme> = {
  dark: { isDark: true, colors: darkColors, tones: createTones(darkColors) },
  light: { isDark: false, colors: lightColors, tones: createTones(lightColors) },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { bar: 4, control: 8, panel: 12, sheet: 20, full: 999 } as const;

export const size = {
  edge: 1,
  rail: 3,
  touchTarget: 44,
  field: 48,
  largeButton: 56,
  sideBar: 84,
  listPane: 380,
  formWidth: 480,
  contentWidth: 640,
} as const;

export const opacity = { pressed: 0.8, disabled: 0.45 } as const;

export const durationMs = { enter: 180, expand: 200, transition: 240 } as const;

export const fontFamily = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semiBold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  monoMedium: 'GeistMono_500Medium',
  monoSemiBold: 'GeistMono_600SemiBold',
} as const;

export const typography = {
  readout: {
    fontFamily: fontFamily.semiBold,
    fontSize: 120,
    lineHeight: 124,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: fontFamily.semiBold,
    fontSize: 34,
    lineHeight: 38,
    fontVariant: ['tabular-nums'],
  },
  heading1: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading2: { fontFamily: fontFamily.semiBold, fontSize: 20, lineHeight: 26 },
  paragraph: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  paragraphBold: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  numberLarge: {
    fontFamily: fontFamily.monoSemiBold,
    fontSize: 24,
    lineHeight: 28,
    letterSpacing: -1,
  },
  numberSmall: {
    fontFamily: fontFamily.monoMedium,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.4,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_COMPACT_FONT_SCALE = 1.3;

/** As in the system's own text styles, large type grows less than body text, which has no limit. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  heading1: 1.3,
  heading2: 1.7,
  numberLarge: 1.6,
};
