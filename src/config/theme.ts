import type { CompetitionId, Skill } from '../types/content';

export const colors = {
  text: '#221B4B',
  textSecondary: '#655E8C',
  background: '#F7F5FF',
  surface: '#FFFFFF',
  surfaceMuted: '#EFECFB',
  border: '#E7E3F7',
  borderStrong: '#D5CFF0',
  iconMuted: '#8C85B5',

  primary: '#6440E8',
  primaryBorder: '#4526B8',
  primaryTint: '#ECE7FF',
  primaryShade: '#C9BBFF',

  accent: '#FFC833',
  accentBorder: '#E08E0B',
  accentShade: '#FFE29A',
  accentTint: '#FFF0D1',
  streak: '#F2711C',
  ribbon: '#FF5D73',

  correctIcon: '#12A06F',
  correctText: '#087553',
  correctTint: '#DBF7EA',

  incorrectIcon: '#FFB938',
  incorrectText: '#A85400',
  incorrectTint: '#FFF8E8',

  destructive: '#BE245B',
  destructiveBorder: '#8E1642',
  destructiveTint: '#FFE4ED',

  textInverse: '#FFFFFF',
  textInverseSecondary: '#F0ECFF',
  surfaceInverse: 'rgba(255, 255, 255, 0.14)',
  decorationInverse: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(34, 27, 75, 0.5)',
  transparent: 'transparent',
} as const;

/** A text color and a background on which it has a contrast of at least 4.5:1. */
export interface ColorPair {
  text: string;
  tint: string;
}

export const tones = {
  primary: { text: colors.primary, tint: colors.primaryTint },
  correct: { text: colors.correctText, tint: colors.correctTint },
  warning: { text: colors.incorrectText, tint: colors.accentTint },
  destructive: { text: colors.destructive, tint: colors.destructiveTint },
  neutral: { text: colors.textSecondary, tint: colors.surfaceMuted },
  accent: { text: colors.text, tint: colors.accent },
  inverse: { text: colors.textInverse, tint: colors.surfaceInverse },
} as const satisfies Record<string, ColorPair>;

export const skillColors: Record<Skill, ColorPair> = {
  number_sense: { text: '#6440E8', tint: '#ECE7FF' },
  fractions: { text: '#B83C0A', tint: '#FFE8DA' },
  algebra: { text: '#087553', tint: '#DBF7EA' },
  geometry: { text: '#1F66D6', tint: '#E1EEFF' },
  counting: { text: '#BE245B', tint: '#FFE4ED' },
  probability: { text: '#08788A', tint: '#D9F5F8' },
  logic: { text: '#9530B5', tint: '#F7E5FD' },
  patterns: { text: '#A85400', tint: '#FFF0D1' },
};

export const competitionGradients: Record<
  CompetitionId,
  readonly [string, string]
> = {
  amc8: ['#2E2380', '#5B38D6'],
  'math-league': ['#14307A', '#1D5AC4'],
  moems: ['#0B3F55', '#096879'],
  'math-kangaroo': ['#0C4436', '#0C6C49'],
};

/** Each name is both the file name in assets/fonts (Android) and the PostScript name (iOS). */
export const fonts = {
  heading: 'Fredoka-SemiBold',
  body: 'Nunito-SemiBold',
  bodyItalic: 'Nunito-SemiBoldItalic',
  bold: 'Nunito-ExtraBold',
  boldItalic: 'Nunito-ExtraBoldItalic',
  mathSymbols: 'KaTeX_Main-Regular',
} as const;

/** Phone sizes. Android clips Nunito below a line height of 1.364 em. */
export const textVariants = {
  display: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 49 },
  title: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 37 },
  heading: { fontFamily: fonts.heading, fontSize: 21, lineHeight: 26 },
  button: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 24 },
  subheading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  problem: { fontFamily: fonts.body, fontSize: 18, lineHeight: 26 },
  entry: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 36 },
  choice: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  overline: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
} as const;
export type TextVariant = keyof typeof textVariants;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const cardPaddings = { phone: spacing.lg, tablet: spacing.xl } as const;

export const radii = {
  sm: 10,
  md: 14,
  button: 18,
  card: 24,
  pill: 999,
} as const;

export const borderWidths = { regular: 2, pressableBottom: 4 } as const;

export const sizes = {
  touchTarget: 48,
  buttonHeight: 56,
  iconStrokeWidth: 2.5,
  /** A device whose short edge is at least this long is a tablet. */
  tabletShortEdge: 600,
  columnMaxWidth: 720,
  twoPaneMaxWidth: 1200,
} as const;

export const TABLET_SCALE = 1.25;

/** The largest system text multiplier that the layouts follow. */
export const MAX_FONT_SCALE = 2;

export const motion = {
  pressedScale: 0.96,
  pressSpring: { damping: 18, stiffness: 420, mass: 0.6 },
  popSpring: { damping: 11, stiffness: 220, mass: 0.8 },
  enterMs: 240,
  fillMs: 500,
} as const;
