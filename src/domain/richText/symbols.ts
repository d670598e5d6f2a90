import type { MathNode, SpaceNode, SymbolNode, SymbolRole } from './mathNodes';

export const NO_BREAK_SPACE = '\u00a0';
/** The width of a space in Nunito. */
export const SPACE_WIDTH_EM = 0.264;

/** Characters that no bundled font has. The renderer draws them. */
const SHAPE_CHARACTERS = ['□', '■', '▲', '★'] as const;
export type ShapeCharacter = (typeof SHAPE_CHARACTERS)[number];

/** Delimiters that the renderer can stretch. */
const FENCE_CHARACTERS = [
  '(',
  ')',
  '[',
  ']',
  '{',
  '}',
  '∣',
  '⌊',
  '⌋',
  '⌈',
  '⌉',
] as const;
export type FenceCharacter = (typeof FENCE_CHARACTERS)[number];

/** Equivalent characters that match the size and weight of Nunito better than the symbol font's do. */
const SUBSTITUTIONS = new Map([
  ['⋅', '·'],
  ['⋯', '···'],
  ['∙', '•'],
  ['⋄', '◊'],
  ['⋆', '★'],
]);

/** The spoken forms are English, like the content that they are read with. */
const SPOKEN_TEXTS_BY_ROLE: [SymbolRole, Record<string, string>][] = [
  [
    'binary',
    {
      '+': 'plus',
      '−': 'minus',
      '×': 'times',
      '⋅': 'times',
      '÷': 'divided by',
      '±': 'plus or minus',
      '∪': 'union',
      '∩': 'intersection',
    },
  ],
  [
    'relation',
    {
      '=': 'equals',
      '≠': 'is not equal to',
      '<': 'is less than',
      '>': 'is greater than',
      '≤': 'is less than or equal to',
      '≥': 'is greater than or equal to',
      '≈': 'is approximately',
      '≡': 'is congruent to',
      '≅': 'is congruent to',
      '∼': 'is similar to',
      '∥': 'is parallel to',
      '⊥': 'is perpendicular to',
      '∈': 'is in',
      ':': 'to',
      '→': 'to',
      '←': 'left arrow',
      '↑': 'up arrow',
      '↓': 'down arrow',
      '↔': 'matches',
      '⇒': 'so',
      '⟹': 'so',
    },
  ],
  [
    'prefix',
    {
      '(': 'open parenthesis',
      '[': 'open bracket',
      '{': 'open brace',
      '⌊': 'floor of',
      '⌈': 'ceiling of',
      '∠': 'angle',
    },
  ],
  [
    'operand',
    {
      ')': 'close parenthesis',
      ']': 'close bracket',
      '}': 'close brace',
      '⌋': 'end floor',
      '⌉': 'end ceiling',
      '!': 'factorial',
      '%': 'percent',
      '°': 'degrees',
      '′': 'prime',
      '…': 'and so on',
      '⋯': 'and so on',
      π: 'pi',
      '∞': 'infinity',
      '□': 'box',
    },
  ],
  ['verticalBar', { '∣': 'vertical bar' }],
  [
    'ambiguous',
    {
      '⋆': 'star',
      '★': 'star',
      '∗': 'asterisk',
      '⋄': 'diamond',
      '♢': 'diamond',
      '◊': 'diamond',
      '♡': 'heart',
      '♣': 'club',
      '♠': 'spade',
      '⊕': 'circled plus',
      '⊖': 'circled minus',
      '⊗': 'circled times',
      '⊙': 'circled dot',
      '◯': 'circle',
      '∘': 'small circle',
      '∙': 'dot',
      '△': 'triangle',
      '▽': 'down triangle',
      '▲': 'filled triangle',
      '■': 'filled square',
      '#': 'hash',
      '@': 'at',
    },
  ],
];

const SYMBOLS = new Map(
  SPOKEN_TEXTS_BY_ROLE.flatMap(([role, spokenTexts]) =>
    Object.entries(spokenTexts).map(
      ([text, spokenText]) => [text, { role, spokenText }] as const,
    ),
  ),
);

/** Returns the upright symbol for a number, a word or an operator character. */
export function createSymbol(text: string): SymbolNode {
  const definition = SYMBOLS.get(text);
  return {
    type: 'symbol',
    text: SUBSTITUTIONS.get(text) ?? text,
    spokenText: definition?.spokenText ?? text,
    role: definition?.role ?? 'operand',
    isBold: false,
    isItalic: false,
  };
}

export function createSpace(isBreakable: boolean, length = 1): SpaceNode {
  return { type: 'space', text: NO_BREAK_SPACE.repeat(length), isBreakable };
}

export function isShapeCharacter(text: string): text is ShapeCharacter {
  return SHAPE_CHARACTERS.some(character => character === text);
}

export function isFenceCharacter(text: string): text is FenceCharacter {
  return FENCE_CHARACTERS.some(character => character === text);
}

/** Returns whether `node` is only characters on the baseline, which a `Text` can show. */
export function isFlatNode(node: MathNode): boolean {
  return (
    node.type === 'space' ||
    (node.type === 'symbol' && !isShapeCharacter(node.text))
  );
}
