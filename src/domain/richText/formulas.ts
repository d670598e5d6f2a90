import katex from 'katex';
import { assertSupportedMathMl, parseMathMl } from './mathMl';
import type { MathNode } from './mathNodes';
import { buildMathTree } from './mathTree';
import { memoizeByString } from '../memoize';
import { isFormulaSpan, listSpans, type Span } from './spans';
import { createSymbol } from './symbols';

interface Formula {
  latex: string;
  display: boolean;
}

/** The `nodes` of an invalid formula show its LaTeX as text. */
type ParsedFormula =
  | { isValid: true; nodes: MathNode[]; mathMl: string }
  | { isValid: false; nodes: MathNode[]; errorMessage: string };

const NUMBER = /^\d+(\.\d+)?$/;
const KATEX_WRAPPERS =
  /<\/?(span|semantics)[^>]*>|<annotation[^]*<\/annotation>/g;

function convertToMathMl({ latex, display }: Formula): string {
  // The most frequent formula is a single number, which does not need KaTeX.
  if (NUMBER.test(latex)) {
    return `<math><mn>${latex}</mn></math>`;
  }
  return katex
    .renderToString(latex, {
      output: 'mathml',
      displayMode: display,
      strict: false,
    })
    .replace(KATEX_WRAPPERS, '');
}

function parseLatex(formula: Formula): ParsedFormula {
  try {
    const mathMl = convertToMathMl(formula);
    const math = parseMathMl(mathMl);
    assertSupportedMathMl(math);
    return { isValid: true, nodes: buildMathTree(math), mathMl };
  } catch (error) {
    return {
      isValid: false,
      nodes: [createSymbol(formula.latex)],
      errorMessage: error instanceof Error ? error.message : String(error),
    };
  }
}

const parseInlineLatex = memoizeByString(latex =>
  parseLatex({ latex, display: false }),
);
const parseDisplayLatex = memoizeByString(latex =>
  parseLatex({ latex, display: true }),
);

/** Parses a formula span. The result is cached and must not be modified. */
export function parseFormula(span: Span): ParsedFormula {
  return span.type === 'displayFormula'
    ? parseDisplayLatex(span.content)
    : parseInlineLatex(span.content);
}

/** Returns the formulas of `source` in reading order, without their delimiters. */
export function listFormulas(source: string): Formula[] {
  return listSpans(source)
    .filter(isFormulaSpan)
    .map(span => ({
      latex: span.content,
      display: span.type === 'displayFormula',
    }));
}
