import { fonts } from '../../../config/theme';
import { parseFormula } from '../../../domain/richText/formulas';
import { isFormulaSpan, type Span } from '../../../domain/richText/spans';
import { getMathFont, type RichTextStyle } from '../richTextStyle';
import { estimateWidth, isTextRun, type Fragment } from './boxes';
import { layOutNode } from './formulaLayout';
import { createRuns, getFontFamily } from './textRuns';

/** A formula up to this width fits the narrowest text column, so it never needs to break. */
export const MAX_UNBROKEN_WIDTH = 170;

/** Fragments that stay on one line, or a forced line break. */
type Word = Fragment[] | 'lineBreak';

function layOutInlineFormula(span: Span, style: RichTextStyle): Fragment[] {
  const font = getMathFont(style, span.isBold);
  const { nodes } = parseFormula(span);
  const fragmentsByNode = nodes.map(node => layOutNode(node, font));
  const fragments = fragmentsByNode.flat();
  if (estimateWidth(fragments, font.fontSize) <= MAX_UNBROKEN_WIDTH) {
    return fragments;
  }
  return nodes.flatMap((node, index) =>
    node.type === 'space' && node.isBreakable
      ? createRuns(`${node.text.slice(1)} `, getFontFamily(font.isBold, false))
      : fragmentsByNode[index],
  );
}

/** Returns the fragments of `span`. A line can break only at their regular spaces. */
export function layOutSpan(span: Span, style: RichTextStyle): Fragment[] {
  if (isFormulaSpan(span)) {
    return layOutInlineFormula(span, style);
  }
  const fontFamily =
    style.fontFamily === fonts.heading
      ? fonts.heading
      : getFontFamily(style.isBold || span.isBold, span.isItalic);
  return createRuns(span.content, fontFamily);
}

/** Splits at spaces only, so that punctuation stays with the formula before it. */
export function splitIntoWords(fragments: Fragment[]): Word[] {
  let currentWord: Fragment[] = [];
  const words: Word[] = [currentWord];
  for (const fragment of fragments) {
    if (!isTextRun(fragment)) {
      currentWord.push(fragment);
      continue;
    }
    for (const text of fragment.text.match(/[ \n]|[^ \n]+/g) ?? []) {
      if (text === '\n') {
        words.push('lineBreak');
      }
      if (text === ' ' || text === '\n') {
        currentWord = [];
        words.push(currentWord);
      } else {
        currentWord.push({
          type: 'run',
          text,
          fontFamily: fragment.fontFamily,
        });
      }
    }
  }
  return words.filter(word => word === 'lineBreak' || word.length > 0);
}
