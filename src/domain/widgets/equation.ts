import type { ParseKeys } from 'i18next';

/** Links a quantity in an equation to the part of the drawing that has the same color. */
export type WidgetTone =
  'purple' | 'amber' | 'blue' | 'green' | 'pink' | 'gray';

export type PhraseKey = ParseKeys<['widgets', 'numberWidgets', 'shapeWidgets']>;

/** A string atom holds symbols only; words are phrases, which the view translates. */
export type EquationAtom =
  | string
  | number
  | {
      kind: 'fraction';
      numerator: string | number;
      denominator: string | number;
    }
  | { kind: 'power'; base: string | number; exponent: number }
  | { kind: 'phrase'; key: PhraseKey; values: Record<string, string | number> };

export type EquationTerm =
  EquationAtom | { kind: 'chip'; tone: WidgetTone; atoms: EquationAtom[] };

/** Rows of terms. A row wraps between its terms. */
export type Equation = EquationTerm[][];

export function createChip(
  tone: WidgetTone,
  ...atoms: EquationAtom[]
): EquationTerm {
  return { kind: 'chip', tone, atoms };
}

export function createFraction(
  numerator: string | number,
  denominator: string | number,
): EquationAtom {
  return { kind: 'fraction', numerator, denominator };
}

export function createPower(
  base: string | number,
  exponent: number,
): EquationAtom {
  return { kind: 'power', base, exponent };
}

export function createPhrase(
  key: PhraseKey,
  values: Record<string, string | number> = {},
): EquationAtom {
  return { kind: 'phrase', key, values };
}

/** Returns `terms` with `operator` between each pair. */
export function joinTerms(
  terms: EquationTerm[],
  operator: string,
): EquationTerm[] {
  return terms.flatMap((term, index) =>
    index === 0 ? [term] : [operator, term],
  );
}

/** Returns the terms that append `constant` to an expression, such as `− 3`; none for 0. */
export function createConstantTerms(constant: number): EquationTerm[] {
  if (constant === 0) {
    return [];
  }
  return [constant < 0 ? '−' : '+', Math.abs(constant)];
}

/** Formats `value` with at most three decimals and a typographic minus sign. */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(3))).replace('-', '−');
}
