import { listInlineSources, tokenizeInline } from './markdown';

export interface Span {
  type: 'text' | 'inlineFormula' | 'displayFormula' | 'lineBreak';
  /** Text, or LaTeX without its delimiters. */
  content: string;
  isBold: boolean;
  isItalic: boolean;
}

export function isFormulaSpan(span: Span): boolean {
  return span.type === 'inlineFormula' || span.type === 'displayFormula';
}

/** Returns the spans of the text of one paragraph, heading or list item. */
export function parseSpans(inlineSource: string): Span[] {
  const spans: Span[] = [];
  let boldDepth = 0;
  let italicDepth = 0;

  function addSpan(type: Span['type'], content: string): void {
    const isBold = boldDepth > 0;
    const isItalic = italicDepth > 0;
    spans.push({ type, content, isBold, isItalic });
  }

  for (const token of tokenizeInline(inlineSource)) {
    if (token.tag === 'strong') {
      boldDepth += token.nesting;
    } else if (token.tag === 'em') {
      italicDepth += token.nesting;
    } else if (token.type === 'math_inline') {
      addSpan('inlineFormula', token.content);
    } else if (token.type === 'math_display') {
      addSpan('displayFormula', token.content);
    } else if (token.type === 'hardbreak') {
      addSpan('lineBreak', '\n');
    } else if (token.type === 'softbreak') {
      addSpan('text', ' ');
    } else if (token.content !== '') {
      addSpan('text', token.content);
    }
  }
  return spans;
}

/** Returns the spans of all blocks of `source`. */
export function listSpans(source: string): Span[] {
  return listInlineSources(source).flatMap(parseSpans);
}
