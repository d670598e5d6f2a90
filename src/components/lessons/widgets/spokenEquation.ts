import type { TFunction } from 'i18next';
import {
  type Equation,
  type EquationTerm,
  formatNumber,
} from '../../../domain/widgets/equation';

export const PHRASE_NAMESPACES = [
  'widgets',
  'numberWidgets',
  'shapeWidgets',
] as const;

type Translate = TFunction<typeof PHRASE_NAMESPACES>;

/** Screen readers skip or misread these symbols at their default verbosity. */
const SPOKEN_SYMBOLS = [
  ['+', 'plus'],
  ['−', 'minus'],
  ['×', 'times'],
  ['÷', 'dividedBy'],
  ['=', 'equals'],
  ['≠', 'notEqual'],
  ['≈', 'approximately'],
  ['<', 'lessThan'],
  ['>', 'greaterThan'],
  ['≤', 'atMost'],
  ['≥', 'atLeast'],
] as const;

function formatTerm(term: EquationTerm, t: Translate): string {
  if (typeof term !== 'object') {
    return typeof term === 'number' ? formatNumber(term) : term;
  }
  switch (term.kind) {
    case 'chip':
      return term.atoms.map(atom => formatTerm(atom, t)).join(' ');
    case 'fraction':
      return t('spoken.fraction', {
        numerator: term.numerator,
        denominator: term.denominator,
      });
    case 'power':
      return t('spoken.power', { base: term.base, exponent: term.exponent });
    case 'phrase':
      return t(term.key, term.values);
  }
}

export function getSpokenEquation(equation: Equation, t: Translate): string {
  let text = equation
    .map(row => row.map(term => formatTerm(term, t)).join(' '))
    .join('. ');
  for (const [symbol, name] of SPOKEN_SYMBOLS) {
    text = text.split(symbol).join(` ${t(`spoken.${name}`)} `);
  }
  return text.replace(/\s+/g, ' ').trim();
}
