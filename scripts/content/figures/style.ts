import { colors, skillColors } from '../../../src/config/theme';
import { FIGURE_DEFAULTS } from '../../../src/domain/figureSvg';

/** Area paints by the name that authors write. `composeFigureSvg` defines the patterns. */
export const FILLS = {
  none: 'none',
  white: colors.surface,
  light: colors.primaryTint,
  shade: colors.primaryShade,
  cream: colors.accentTint,
  purple: '#A98FFF',
  blue: '#8CC4FF',
  teal: '#7FE0E6',
  green: '#7EDCA6',
  yellow: '#FFD65C',
  orange: '#FFAB66',
  red: '#FF7B7B',
  pink: '#FFB8D6',
  brown: '#CE9F73',
  gray: '#C6C5D0',
  black: '#352D63',
  hatch: 'url(#hatch)',
  dots: 'url(#dots)',
  crosshatch: 'url(#crosshatch)',
} as const;
export type FillName = keyof typeof FILLS;

/** Line and text colors by the name that authors write. */
export const COLORS = {
  black: colors.text,
  gray: colors.textSecondary,
  light: colors.borderStrong,
  white: colors.surface,
  purple: colors.primary,
  blue: skillColors.geometry.text,
  teal: skillColors.probability.text,
  green: colors.correctText,
  orange: colors.incorrectText,
  red: '#CF2E3F',
} as const;

export const STROKE_WIDTHS = {
  thin: 1.2,
  regular: FIGURE_DEFAULTS.strokeWidth,
  thick: 3.5,
} as const;

export const FONT_SIZES = {
  /** The smallest size that `renderFigure` accepts. */
  small: 13,
  regular: FIGURE_DEFAULTS.fontSize,
  large: 20,
} as const;

/** Returns the text color that is legible on `fillName`. */
export function getTextColor(fillName: FillName | undefined): string {
  return fillName === 'black' ? COLORS.white : COLORS.black;
}
