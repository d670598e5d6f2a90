import type { ViewStyle } from 'react-native';
import { mergeRuns, type TextRun } from './textRuns';

/** Nunito's ascent plus descent. Android clips a shorter line. */
export const MIN_LINE_HEIGHT_EM = 1.364;
/** The distance from the middle of a line of Nunito down to the middle of its minus sign. */
export const OPERATOR_OFFSET_EM = 0.045;
const GLYPH_ASCENT_EM = 0.46;
const GLYPH_DESCENT_EM = 0.44;
const AVERAGE_CHARACTER_WIDTH_EM = 0.5;

export interface MathFont {
  fontSize: number;
  /** Nested fractions and scripts do not shrink below this size. */
  minFontSize: number;
  /** An integer, so that all bars are equally sharp. */
  ruleThickness: number;
  color: string;
  isBold: boolean;
}

export type BoxStyle = ViewStyle & {
  marginTop?: number;
  marginBottom?: number;
};

/**
 * The axis is the middle of a line of text. `ascent` and `descent` are the exact
 * distances from it to the box's margin edges; Yoga determines the real width.
 */
interface BoxMetrics {
  ascent: number;
  descent: number;
  estimatedWidth: number;
  style: BoxStyle;
}

type BoxContent =
  | { type: 'text'; runs: TextRun[]; fontSize: number; lineHeight: number }
  | { type: 'group'; children: MathBox[] }
  | { type: 'path'; path: string; strokeWidth: number; isFilled: boolean }
  | { type: 'strike'; content: MathBox; strokeWidth: number };

export type MathBox = BoxMetrics & BoxContent;

/** A part of a line: characters on the baseline, or stacked math. */
export type Fragment = TextRun | MathBox;

export function isTextRun(fragment: Fragment): fragment is TextRun {
  return fragment.type === 'run';
}

export function getHeight(box: MathBox): number {
  return box.ascent + box.descent;
}

export function scaleFont(font: MathFont, scale: number): MathFont {
  const fontSize = Math.max(font.fontSize * scale, font.minFontSize);
  return { ...font, fontSize };
}

export function estimateWidth(fragments: Fragment[], fontSize: number): number {
  let width = 0;
  for (const fragment of fragments) {
    width += isTextRun(fragment)
      ? fragment.text.length * AVERAGE_CHARACTER_WIDTH_EM * fontSize
      : fragment.estimatedWidth;
  }
  return width;
}

export function addStyle(box: MathBox, style: BoxStyle): MathBox {
  return { ...box, style: { ...box.style, ...style } };
}

/** Returns `box` with the vertical margins that give it `ascent` and `descent`. */
export function padBox(box: MathBox, ascent: number, descent: number): MathBox {
  if (ascent === box.ascent && descent === box.descent) {
    return box;
  }
  const { marginTop = 0, marginBottom = 0 } = box.style;
  return {
    ...box,
    ascent,
    descent,
    style: {
      ...box.style,
      marginTop: marginTop + ascent - box.ascent,
      marginBottom: marginBottom + descent - box.descent,
    },
  };
}

/** Returns `box` moved up from the axis by `distance`. */
export function raiseBox(box: MathBox, distance: number): MathBox {
  return {
    ...box,
    ascent: box.ascent + distance,
    descent: box.descent - distance,
  };
}

/** Negative margins remove the leading, so that bars and scripts sit close to the glyphs. */
function createTextBox(runs: TextRun[], { fontSize }: MathFont): MathBox {
  const halfLineHeight = Math.ceil((MIN_LINE_HEIGHT_EM * fontSize) / 2);
  const ascent = Math.round(GLYPH_ASCENT_EM * fontSize);
  const descent = Math.round(GLYPH_DESCENT_EM * fontSize);
  return {
    type: 'text',
    runs: mergeRuns(runs),
    fontSize,
    lineHeight: 2 * halfLineHeight,
    ascent,
    descent,
    estimatedWidth: estimateWidth(runs, fontSize),
    style: {
      height: 2 * halfLineHeight,
      marginTop: ascent - halfLineHeight,
      marginBottom: descent - halfLineHeight,
    },
  };
}

function convertToBoxes(fragments: Fragment[], font: MathFont): MathBox[] {
  const boxes: MathBox[] = [];
  let runs: TextRun[] = [];
  for (const fragment of fragments) {
    if (isTextRun(fragment)) {
      runs.push(fragment);
      continue;
    }
    if (runs.length > 0) {
      boxes.push(createTextBox(runs, font));
      runs = [];
    }
    boxes.push(fragment);
  }
  if (runs.length > 0 || boxes.length === 0) {
    boxes.push(createTextBox(runs, font));
  }
  return boxes;
}

/** Places `fragments` side by side on one axis. */
export function createRow(fragments: Fragment[], font: MathFont): MathBox {
  const boxes = convertToBoxes(fragments, font);
  if (boxes.length === 1) {
    return boxes[0];
  }
  const ascent = Math.max(...boxes.map(box => box.ascent));
  const descent = Math.max(...boxes.map(box => box.descent));
  return {
    type: 'group',
    children: boxes.map(box => padBox(box, ascent, descent)),
    ascent,
    descent,
    estimatedWidth: estimateWidth(boxes, font.fontSize),
    style: { flexDirection: 'row', alignItems: 'flex-start' },
  };
}

/** Stacks `children`, with the axis at `ascent` below the top. */
export function createColumn(
  children: MathBox[],
  ascent: number,
  style: BoxStyle,
): MathBox {
  const height = children.reduce((sum, child) => sum + getHeight(child), 0);
  return {
    type: 'group',
    children,
    ascent,
    descent: height - ascent,
    estimatedWidth: Math.max(...children.map(child => child.estimatedWidth)),
    style,
  };
}

/** Returns a horizontal line as wide as the column that contains it. */
export function createRule({ ruleThickness, color }: MathFont): MathBox {
  return {
    type: 'group',
    children: [],
    ascent: 0,
    descent: ruleThickness,
    estimatedWidth: 0,
    style: {
      alignSelf: 'stretch',
      height: ruleThickness,
      backgroundColor: color,
    },
  };
}
