import { fonts } from '../../../config/theme';
import { parseFormula } from '../../../domain/richText/formulas';
import { isFormulaSpan, type Span } from '../../../domain/richText/spans';
import { getMathFont, type RichTextStyle } from '../richTextStyle';
import { estimateWidth, isTextRun, type Fragment } from './boxes';
import { listBreakIndexes } from './formulaBreaks';
import { layOutNode } from './formulaLayout';
import { createRuns, getFontFamily, type TextRun } from './textRuns';

/** A formula up to this width fits the narrowest text column, so it never needs to break. */
export const MAX_UNBROKEN_WIDTH = 170;
/** About one long word, so that joined words wrap no worse than ordinary text. */
const MAX_JOINED_WIDTH = 80;

/** Fragments that stay on one line, or a forced line break. */
type Word = Fragment[] | 'lineBreak';

function layOutInlineFormula(span: Span, style: RichTextStyle): Fragment[] {
  const font = getMathFont(style, span.isBold);
  const { nodes } = parseFormula(span);
  const fragmentsByNode = nodes.map(node => layOutNode(node, font));
  const isTooWide = (start: number, end: number): boolean =>
    estimateWidth(fragmentsByNode.slice(start, end).flat(), font.fontSize) >
    MAX_UNBROKEN_WIDTH;
  if (!isTooWide(0, nodes.length)) {
    return fragmentsByNode.flat();
  }
  const breakIndexes = listBreakIndexes(nodes, isTooWide);
  return nodes.flatMap((node, index) =>
    node.type === 'space' && breakIndexes.includes(index)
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

function isTextWord(word: Word | undefined): word is TextRun[] {
  return Array.isArray(word) && word.every(isTextRun);
}

/** Joins neighbors such as "of it on", since each word costs a `Text`. */
export function joinShortWords(
  words: Word[],
  { fontFamily, fontSize }: RichTextStyle,
): Word[] {
  const space: TextRun = { type: 'run', text: ' ', fontFamily };
  const joinedWords: Word[] = [];
  for (const word of words) {
    const previousWord = joinedWords[joinedWords.length - 1];
    if (
      isTextWord(previousWord) &&
      isTextWord(word) &&
      estimateWidth([...previousWord, space, ...word], fontSize) <=
        MAX_JOINED_WIDTH
    ) {
      joinedWords[joinedWords.length - 1] = [...previousWord, space, ...word];
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}
