import { parseFormula } from './formulas';
import { listInlineSources } from './markdown';
import type { MathNode } from './mathNodes';
import { isFormulaSpan, parseSpans, type Span } from './spans';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const REPETEND_COUNT = 3;

function formatOperand(nodes: MathNode[]): string {
  const isCompound = nodes.length > 1 || nodes[0]?.type === 'fraction';
  return isCompound ? `(${formatMath(nodes)})` : formatMath(nodes);
}

function formatScript(
  nodes: MathNode[],
  digits: string,
  prefix: string,
): string {
  const text = formatMath(nodes);
  return /^\d*$/.test(text)
    ? text.replace(/\d/g, digit => digits[Number(digit)])
    : prefix + formatOperand(nodes);
}

function formatNode(node: MathNode): string {
  switch (node.type) {
    case 'symbol':
    case 'space':
      return node.text;
    case 'fraction':
      return [node.numerator, node.denominator]
        .map(formatOperand)
        .join(node.hasBar ? '/' : ' choose ');
    case 'root': {
      const index = formatScript(node.index, SUPERSCRIPT_DIGITS, '');
      return `${index}√${formatOperand(node.radicand)}`;
    }
    case 'scripts':
      return (
        formatMath(node.base) +
        formatScript(node.subscript, SUBSCRIPT_DIGITS, '_') +
        formatScript(node.superscript, SUPERSCRIPT_DIGITS, '^')
      );
    case 'fenced':
      return node.opening + formatMath(node.content) + node.closing;
    case 'enclosure': {
      const content = formatMath(node.content).trim();
      if (node.notation === 'overline' && /^\d+$/.test(content)) {
        return `${content.repeat(REPETEND_COUNT)}…`;
      }
      return node.notation === 'phantom' || content === '' ? '__' : content;
    }
    case 'table':
      return node.rows
        .map(row => row.cells.map(formatMath).join(' '))
        .join('; ');
  }
}

function formatMath(nodes: MathNode[]): string {
  return nodes.reduce((text, node) => {
    const isMixedNumber = node.type === 'fraction' && /\d$/.test(text);
    return text + (isMixedNumber ? ' ' : '') + formatNode(node);
  }, '');
}

/** Returns `span` in linear notation, such as "2 1/2" or "x²". */
export function formatSpan(span: Span): string {
  if (!isFormulaSpan(span)) {
    return span.content;
  }
  const text = formatMath(parseFormula(span).nodes);
  return span.type === 'displayFormula' ? ` ${text} ` : text;
}

/** Returns `source` as one line without markup, for previews. */
export function getPlainText(source: string): string {
  return listInlineSources(source)
    .map(inlineSource => parseSpans(inlineSource).map(formatSpan).join(''))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}
