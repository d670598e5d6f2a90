import { createContext } from 'react';
import {
  colors,
  fonts,
  textVariants,
  type TextVariant,
} from '../../config/theme';
import { MIN_LINE_HEIGHT_EM, type MathFont } from './layout/boxes';

const MIN_MATH_SCALE = 0.6;
const RULE_THICKNESS_EM = { regular: 0.07, bold: 0.1 };

export interface RichTextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  color: string;
  align: 'left' | 'center' | 'right';
  isBold: boolean;
}

export function createRichTextStyle(
  variant: TextVariant,
  textScale: number,
  color: string,
  align: RichTextStyle['align'],
): RichTextStyle {
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const minLineHeight = Math.max(lineHeight, MIN_LINE_HEIGHT_EM * fontSize);
  return {
    fontFamily,
    fontSize: fontSize * textScale,
    // An even height puts the axis on a whole point.
    lineHeight: 2 * Math.ceil((minLineHeight * textScale) / 2),
    color,
    align,
    isBold: fontFamily !== fonts.body,
  };
}

export function getMathFont(
  style: RichTextStyle,
  isBoldSpan: boolean,
): MathFont {
  const { fontSize, color } = style;
  const isBold = style.isBold || isBoldSpan;
  const thicknessEm = RULE_THICKNESS_EM[isBold ? 'bold' : 'regular'];
  return {
    fontSize,
    minFontSize: MIN_MATH_SCALE * fontSize,
    ruleThickness: Math.max(1, Math.round(thicknessEm * fontSize)),
    color,
    isBold,
  };
}

/** Carries the style past the cached Markdown elements, which depend only on their source. */
export const RichTextStyleContext = createContext(
  createRichTextStyle('body', 1, colors.text, 'left'),
);
