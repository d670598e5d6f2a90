import type { EnclosureNode } from '../../../domain/richText/mathNodes';
import {
  addStyle,
  createColumn,
  createRow,
  createRule,
  getHeight,
  OPERATOR_OFFSET_EM,
  padBox,
  raiseBox,
  type MathBox,
  type MathFont,
} from './boxes';
import { createRadicalSign, RADICAL_HOOK_HEIGHT_EM } from './paths';

const RULE_GAP_EM = 0.12;
const FRACTION_PADDING_EM = 0.14;
const SIDE_MARGIN_EM = 0.08;
const ROOT_INDEX_OVERLAP_EM = 0.24;
const BOX_PADDING_EM = 0.2;
const BOX_RADIUS_EM = 0.3;
/** The distance of a script's axis from the top or bottom edge of its base. */
const SCRIPT_INSET_EM = 0.1;

/** Vertical distances are whole points, so that separate `Text`s round to the same baseline. */
function convertToPoints(lengthEm: number, font: MathFont): number {
  return Math.round(lengthEm * font.fontSize);
}

function addVerticalGaps(
  box: MathBox,
  topGap: number,
  bottomGap: number,
): MathBox {
  return padBox(box, box.ascent + topGap, box.descent + bottomGap);
}

export function createFraction(
  numerator: MathBox,
  denominator: MathBox,
  hasBar: boolean,
  font: MathFont,
): MathBox {
  const gap = convertToPoints(RULE_GAP_EM, font);
  const termStyle = { marginHorizontal: FRACTION_PADDING_EM * font.fontSize };
  const top = addStyle(addVerticalGaps(numerator, 0, gap), termStyle);
  const bottom = addStyle(addVerticalGaps(denominator, gap, 0), termStyle);
  const barOffset = Math.round(
    OPERATOR_OFFSET_EM * font.fontSize - font.ruleThickness / 2,
  );
  return createColumn(
    hasBar ? [top, createRule(font), bottom] : [top, bottom],
    getHeight(top) - barOffset,
    {
      alignItems: 'center',
      marginHorizontal: hasBar ? SIDE_MARGIN_EM * font.fontSize : 0,
    },
  );
}

function createOverline(content: MathBox, font: MathFont): MathBox {
  const body = addVerticalGaps(content, convertToPoints(RULE_GAP_EM, font), 0);
  return createColumn(
    [createRule(font), body],
    body.ascent + font.ruleThickness,
    {},
  );
}

export function createRoot(
  radicand: MathBox,
  index: MathBox | undefined,
  font: MathFont,
): MathBox {
  const marginHorizontal = SIDE_MARGIN_EM * font.fontSize;
  const body = createOverline(addStyle(radicand, { marginHorizontal }), font);
  const sign = createRadicalSign(body, font);
  if (!index) {
    return createRow([sign, body], font);
  }
  const hookHeight = convertToPoints(RADICAL_HOOK_HEIGHT_EM, font);
  const raisedIndex = addStyle(
    raiseBox(index, hookHeight + index.descent - sign.descent),
    { marginRight: -ROOT_INDEX_OVERLAP_EM * font.fontSize },
  );
  return createRow([raisedIndex, sign, body], font);
}

/** Returns the column of scripts that follows `base`. */
export function createScripts(
  base: MathBox,
  subscript: MathBox | undefined,
  superscript: MathBox | undefined,
  font: MathFont,
): MathBox[] {
  const inset = convertToPoints(SCRIPT_INSET_EM, font);
  if (superscript && subscript) {
    const top = padBox(
      superscript,
      superscript.ascent,
      Math.max(superscript.descent, base.ascent - inset),
    );
    return [
      createColumn([top, subscript], getHeight(top), {
        alignItems: 'flex-start',
      }),
    ];
  }
  if (superscript) {
    return [
      raiseBox(superscript, Math.max(base.ascent, superscript.descent) - inset),
    ];
  }
  if (subscript) {
    return [
      raiseBox(subscript, inset - Math.max(base.descent, subscript.ascent)),
    ];
  }
  return [];
}

function createBorderedBox(content: MathBox, font: MathFont): MathBox {
  const padding = convertToPoints(BOX_PADDING_EM, font);
  const inset = padding + font.ruleThickness;
  return {
    type: 'group',
    children: [content],
    ascent: content.ascent + inset,
    descent: content.descent + inset,
    estimatedWidth: content.estimatedWidth + 2 * inset,
    style: {
      alignItems: 'center',
      minWidth: font.fontSize + 2 * padding,
      marginHorizontal: SIDE_MARGIN_EM * font.fontSize,
      padding,
      borderColor: font.color,
      borderRadius: BOX_RADIUS_EM * font.fontSize,
      borderWidth: font.ruleThickness,
    },
  };
}

export function createEnclosure(
  notation: EnclosureNode['notation'],
  content: MathBox,
  font: MathFont,
): MathBox {
  const { ascent, descent, estimatedWidth } = content;
  switch (notation) {
    case 'overline':
      return createOverline(content, font);
    case 'underline':
      return createColumn([content, createRule(font)], ascent, {
        marginHorizontal: SIDE_MARGIN_EM * font.fontSize,
      });
    case 'box':
      return createBorderedBox(content, font);
    case 'phantom':
      return createColumn([content], ascent, { opacity: 0 });
    case 'cancel':
      return {
        type: 'strike',
        content,
        strokeWidth: font.ruleThickness,
        ascent,
        descent,
        estimatedWidth,
        style: {},
      };
  }
}
