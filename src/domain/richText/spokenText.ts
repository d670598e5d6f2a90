import { parseFormula } from './formulas';
import { listInlineSources } from './markdown';
import type {
  EnclosureNode,
  FencedNode,
  FractionNode,
  MathNode,
  RootNode,
  ScriptsNode,
} from './mathNodes';
import { isFormulaSpan, parseSpans, type Span } from './spans';
import { createSymbol } from './symbols';

const POWER_NAMES = new Map([
  ['', ''],
  ['2', 'squared'],
  ['3', 'cubed'],
]);
const ROOT_NAMES = new Map([
  ['', 'square root'],
  ['2', 'square root'],
  ['3', 'cube root'],
]);

function describeFraction(node: FractionNode): string {
  const numerator = describeMath(node.numerator);
  const denominator = describeMath(node.denominator);
  if (!node.hasBar) {
    return `${numerator} choose ${denominator}`;
  }
  const isCompound = numerator.includes(' ') || denominator.includes(' ');
  return isCompound
    ? `the fraction ${numerator}, over ${denominator}, end fraction`
    : `${numerator} over ${denominator}`;
}

function describeRoot(node: RootNode): string {
  const index = describeMath(node.index);
  const name = ROOT_NAMES.get(index) ?? `${index}th root`;
  return `${name} of ${describeMath(node.radicand)}, end root`;
}

function describeScripts(node: ScriptsNode): string {
  const subscript = describeMath(node.subscript);
  const exponent = describeMath(node.superscript);
  const ending = exponent.includes(' ') ? ', end exponent' : '';
  return joinPhrases([
    describeMath(node.base),
    subscript && `sub ${subscript}`,
    POWER_NAMES.get(exponent) ?? `to the power of ${exponent}${ending}`,
  ]);
}

function describeEnclosure({ notation, content }: EnclosureNode): string {
  if (notation === 'phantom') {
    return '';
  }
  const text = describeMath(content);
  if (text === '') {
    return 'blank';
  }
  if (notation === 'overline') {
    return /^\d+$/.test(text)
      ? `repeating ${[...text].join(' ')}`
      : `${text} with a bar`;
  }
  return notation === 'cancel' ? `${text} crossed out` : text;
}

function describeNode(node: MathNode): string {
  switch (node.type) {
    case 'symbol':
      return node.spokenText;
    case 'space':
      return '';
    case 'fraction':
      return describeFraction(node);
    case 'root':
      return describeRoot(node);
    case 'scripts':
      return describeScripts(node);
    case 'fenced':
      return describeFenced(node);
    case 'enclosure':
      return describeEnclosure(node);
    case 'table':
      return node.rows
        .map(row => joinPhrases(row.cells.map(describeMath)))
        .join('; ');
  }
}

function describeFenced({ opening, content, closing }: FencedNode): string {
  const isBinomial = content.every(
    node => node.type === 'fraction' && !node.hasBar,
  );
  if (isBinomial) {
    return describeMath(content);
  }
  return describeMath([
    createSymbol(opening),
    ...content,
    createSymbol(closing),
  ]);
}

function joinPhrases(phrases: string[]): string {
  return phrases.filter(phrase => phrase !== '').join(' ');
}

function isInteger(node: MathNode | undefined): boolean {
  return node?.type === 'symbol' && /^\d+$/.test(node.text);
}

function describeMath(nodes: MathNode[]): string {
  const phrases = nodes.map((node, index) => {
    const isMixedNumber =
      node.type === 'fraction' &&
      [nodes[index - 1], ...node.numerator, ...node.denominator].every(
        isInteger,
      );
    return isMixedNumber ? `and ${describeNode(node)}` : describeNode(node);
  });
  // Screen readers recognize amounts ("$5") and times ("3:45") only without spaces.
  return joinPhrases(phrases).replace(/\$ | : | [,.]/g, match => match.trim());
}

function describeSpan(span: Span): string {
  if (!isFormulaSpan(span)) {
    return span.content;
  }
  const text = describeMath(parseFormula(span).nodes);
  // The exponent of "cm$^2$" is a separate word.
  const needsSpaces =
    span.type === 'displayFormula' || /^(\{\})?\^/.test(span.content);
  return needsSpaces ? ` ${text} ` : text;
}

/** Returns the screen reader label of one paragraph. */
export function describeSpans(spans: Span[]): string {
  return spans
    .map(describeSpan)
    .join('')
    .replace(/\s{2,}|\n/g, ' ')
    .trim();
}

/** Returns `source` as a screen reader should say it, such as "3 over 4". */
export function getSpokenText(source: string): string {
  return listInlineSources(source)
    .map(inlineSource => describeSpans(parseSpans(inlineSource)))
    .join(' ');
}
