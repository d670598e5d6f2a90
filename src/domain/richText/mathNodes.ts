/**
 * Decides the spacing around a symbol. `ambiguous` is an operator between two
 * operands (`a ♡ b`) and an operand elsewhere (`♡ + 3`).
 */
export type SymbolRole =
  | 'operand'
  | 'binary'
  | 'relation'
  | 'prefix'
  | 'separator'
  | 'function'
  | 'verticalBar'
  | 'ambiguous';

export interface SymbolNode {
  type: 'symbol';
  text: string;
  spokenText: string;
  role: SymbolRole;
  isBold: boolean;
  isItalic: boolean;
}

export interface SpaceNode {
  type: 'space';
  text: string;
  isBreakable: boolean;
}

export interface FractionNode {
  type: 'fraction';
  numerator: MathNode[];
  denominator: MathNode[];
  /** False for a binomial coefficient. */
  hasBar: boolean;
  isFullSize: boolean;
}

export interface RootNode {
  type: 'root';
  radicand: MathNode[];
  index: MathNode[];
}

export interface ScriptsNode {
  type: 'scripts';
  base: MathNode[];
  subscript: MathNode[];
  superscript: MathNode[];
}

export interface FencedNode {
  type: 'fenced';
  /** A delimiter is empty for `\left.` and `\right.`. */
  opening: string;
  closing: string;
  content: MathNode[];
}

export interface EnclosureNode {
  type: 'enclosure';
  notation: 'overline' | 'underline' | 'box' | 'cancel' | 'phantom';
  content: MathNode[];
}

export interface TableNode {
  type: 'table';
  rows: { cells: MathNode[][]; hasRuleAbove: boolean }[];
  columns: { alignment: string; leadingGapEm: number }[];
}

export type MathNode =
  | SymbolNode
  | SpaceNode
  | FractionNode
  | RootNode
  | ScriptsNode
  | FencedNode
  | EnclosureNode
  | TableNode;
