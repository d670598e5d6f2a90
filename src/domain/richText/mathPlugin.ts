import type MarkdownIt from 'markdown-it';
import type StateBlock from 'markdown-it/lib/rules_block/state_block';
import type StateInline from 'markdown-it/lib/rules_inline/state_inline';

const DISPLAY_DELIMITER = '$$';
const DISPLAY_FORMULA = /^\$\$((?:\\[^]|[^\\$])+)\$\$/;
const INLINE_FORMULA = /^\$((?:\\[^]|[^\\$])+)\$(?!\d)/;

interface MathToken {
  type: 'math_display' | 'math_inline' | 'unpaired_dollar';
  content: string;
  length: number;
}

/** Follows Pandoc's rule for inline delimiters, under which "$5 and $6" is not a formula. */
function readMathToken(text: string): MathToken {
  const displayMatch = DISPLAY_FORMULA.exec(text);
  if (displayMatch) {
    const [{ length }, latex] = displayMatch;
    return { type: 'math_display', content: latex.trim(), length };
  }
  const inlineMatch = INLINE_FORMULA.exec(text);
  if (inlineMatch && inlineMatch[1] === inlineMatch[1].trim()) {
    const [{ length }, latex] = inlineMatch;
    return { type: 'math_inline', content: latex, length };
  }
  return { type: 'unpaired_dollar', content: '$', length: 1 };
}

function tokenizeFormula(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '$') {
    return false;
  }
  const token = readMathToken(state.src.slice(state.pos, state.posMax));
  if (!isSilent) {
    state.push(token.type, 'math', 0).content = token.content;
  }
  state.pos += token.length;
  return true;
}

function getLine(state: StateBlock, lineIndex: number): string {
  const startIndex = state.bMarks[lineIndex] + state.tShift[lineIndex];
  return state.src.slice(startIndex, state.eMarks[lineIndex]);
}

/** Keeps a multiline `$$…$$` in one block, so that a line such as "- 3" does not start a list. */
function tokenizeMultilineFormula(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  if (getLine(state, startLine).lastIndexOf(DISPLAY_DELIMITER) !== 0) {
    return false;
  }
  for (let lineIndex = startLine + 1; lineIndex < endLine; lineIndex++) {
    if (state.isEmpty(lineIndex)) {
      return false;
    }
    if (getLine(state, lineIndex).includes(DISPLAY_DELIMITER)) {
      if (!isSilent) {
        state.line = lineIndex + 1;
        state.push('inline', '', 0).content = state
          .getLines(startLine, state.line, state.blkIndent, false)
          .trim();
      }
      return true;
    }
  }
  return false;
}

/** A markdown-it plugin that tokenizes formulas before the escape and emphasis rules alter them. */
export function addMathRules(parser: MarkdownIt): void {
  parser.inline.ruler.before('escape', 'math', tokenizeFormula);
  parser.block.ruler.before('table', 'math', tokenizeMultilineFormula, {
    alt: ['paragraph'],
  });
}
