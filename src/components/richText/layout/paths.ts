import type {
  FenceCharacter,
  ShapeCharacter,
} from '../../../domain/richText/symbols';
import { getHeight, type MathBox, type MathFont } from './boxes';

const PARENTHESIS_PATH = 'M0.85,0 Q-0.4,0.5 0.85,1';
const BRACKET_PATH = 'M0.9,0 L0.2,0 L0.2,1 L0.9,1';
const FLOOR_PATH = 'M0.2,0 L0.2,1 L0.9,1';
const CEILING_PATH = 'M0.9,0 L0.2,0 L0.2,1';
const BRACE_PATH = 'M1,0 C0,0 1,0.5 0,0.5 C1,0.5 0,1 1,1';

/** Maps each `x,y` pair of `path`. */
function transformPath(
  path: string,
  transformPoint: (x: number, y: number) => number[],
): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x, y) =>
    transformPoint(Number(x), Number(y)).join(),
  );
}

function mirrorPath(path: string): string {
  return transformPath(path, (x, y) => [1 - x, y]);
}

/** Paths in the unit square. */
const FENCE_PATHS: Record<FenceCharacter, string> = {
  '(': PARENTHESIS_PATH,
  ')': mirrorPath(PARENTHESIS_PATH),
  '[': BRACKET_PATH,
  ']': mirrorPath(BRACKET_PATH),
  '{': BRACE_PATH,
  '}': mirrorPath(BRACE_PATH),
  '⌊': FLOOR_PATH,
  '⌋': mirrorPath(FLOOR_PATH),
  '⌈': CEILING_PATH,
  '⌉': mirrorPath(CEILING_PATH),
  '∣': 'M0.5,0 L0.5,1',
};

const SQUARE_PATH =
  'M0.2,0 L0.8,0 Q1,0 1,0.2 L1,0.8 Q1,1 0.8,1 L0.2,1 Q0,1 0,0.8 L0,0.2 Q0,0 0.2,0 Z';

const SHAPE_PATHS: Record<ShapeCharacter, string> = {
  '□': SQUARE_PATH,
  '■': SQUARE_PATH,
  '▲': 'M0.5,0.05 L1,0.92 L0,0.92 Z',
  '★': 'M0.5,0 L0.64,0.33 L1,0.36 L0.73,0.6 L0.81,0.95 L0.5,0.76 L0.19,0.95 L0.27,0.6 L0,0.36 L0.36,0.33 Z',
};

const FENCE_WIDTH_EM = 0.56;
const SHAPE_SIZE_EM = 0.9;
const SHAPE_MARGIN_EM = 0.08;
const STROKE_WIDTH_EM = { regular: 0.08, bold: 0.11 };
const RADICAL_WIDTH_EM = 0.62;
export const RADICAL_HOOK_HEIGHT_EM = 0.48;

type Size = Pick<MathBox, 'ascent' | 'descent'> & { width: number };

function stretchPath(
  unitPath: string,
  { width, ascent, descent }: Size,
  font: MathFont,
): MathBox & { type: 'path' } {
  const height = ascent + descent;
  const strokeWidth =
    STROKE_WIDTH_EM[font.isBold ? 'bold' : 'regular'] * font.fontSize;
  return {
    type: 'path',
    path: transformPath(unitPath, (x, y) => [
      strokeWidth / 2 + x * (width - strokeWidth),
      strokeWidth / 2 + y * (height - strokeWidth),
    ]),
    strokeWidth,
    isFilled: false,
    ascent,
    descent,
    estimatedWidth: width,
    style: { width, height },
  };
}

/** Returns a delimiter as tall as `content`. */
export function createFence(
  character: FenceCharacter,
  { ascent, descent }: MathBox,
  font: MathFont,
): MathBox {
  const width = Math.round(FENCE_WIDTH_EM * font.fontSize);
  return stretchPath(FENCE_PATHS[character], { width, ascent, descent }, font);
}

export function createShape(
  character: ShapeCharacter,
  font: MathFont,
): MathBox {
  const radius = Math.round((SHAPE_SIZE_EM * font.fontSize) / 2);
  const size = { width: 2 * radius, ascent: radius, descent: radius };
  const shape = stretchPath(SHAPE_PATHS[character], size, font);
  return {
    ...shape,
    isFilled: character !== '□',
    style: {
      ...shape.style,
      marginHorizontal: SHAPE_MARGIN_EM * font.fontSize,
    },
  };
}

/** Returns a radical sign that ends on the top rule of `overlinedRadicand`. */
export function createRadicalSign(
  overlinedRadicand: MathBox,
  { fontSize, ruleThickness }: MathFont,
): MathBox {
  const width = Math.round(RADICAL_WIDTH_EM * fontSize);
  const height = getHeight(overlinedRadicand);
  const hookY = height - RADICAL_HOOK_HEIGHT_EM * fontSize;
  const points = [
    [0.08 * width, hookY + 0.08 * fontSize],
    [0.24 * width, hookY],
    [0.5 * width, height - ruleThickness],
    [0.92 * width, ruleThickness / 2],
    [width, ruleThickness / 2],
  ];
  return {
    type: 'path',
    path: `M${points.join(' L')}`,
    // An antialiased diagonal looks thinner than a rule of the same width.
    strokeWidth: ruleThickness + 0.25,
    isFilled: false,
    ascent: overlinedRadicand.ascent,
    descent: overlinedRadicand.descent,
    estimatedWidth: width,
    style: { width, height },
  };
}
