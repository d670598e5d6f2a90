import { Scanner } from './Scanner';

/** Removes notation that does not affect the value and maps synonyms to one token. */
const REPLACEMENTS: readonly [RegExp, string][] = [
  [/\\(?:left|right|[bB]igg?[lr]?|displaystyle|textstyle)(?![a-zA-Z])/g, ''],
  [/\^\s*(?:\\circ|\{\s*\\circ\s*\})|\\degree|°|\\\$/g, ''],
  [/\\[,;:! ]|~/g, ' '],
  [/\{,\}/g, ','],
  [/\\(?:times|cdot)(?![a-zA-Z])|·/g, '×'],
  [/\\div(?![a-zA-Z])|÷/g, '/'],
  [/\\[dtc](frac|binom)/g, '\\$1'],
  [/\\[lr]?vert/g, '|'],
  [/\\pi(?![a-zA-Z])/g, 'π'],
  [/\\%/g, '%'],
  [/−/g, '-'],
];

const NUMBER = /^(?:(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?|\.\d+)/;
const REPEATING_DECIMAL =
  /^(\d*)\.(\d*)\\(?:overline|bar)\s*(?:\{(\d+)\}|(\d))/;
const MIXED_NUMBER_WHOLE_PART =
  /^\d+(?=\s*\\frac\s*(?:\{\d+\}|\d)\s*(?:\{\d+\}|\d))/;
const IMPLICIT_FACTOR_START = /^(?:[([π]|\\(?:sqrt|frac|binom))/;
const STYLE_COMMAND = /^\\(?:boxed|mathbf|boldsymbol)/;
const MAX_FINITE_FACTORIAL_OPERAND = 170;

/** Returns the value of `latex`, or null when it is not a purely numeric expression with a finite value. `25\%` is 0.25. */
export function evaluateLatex(latex: string): number | null {
  const scanner = new Scanner(normalizeLatex(latex));
  try {
    const value = parseSum(scanner);
    scanner.expectToken(/^$/);
    return Number.isFinite(value) ? value : null;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}

function normalizeLatex(latex: string): string {
  return REPLACEMENTS.reduce(
    (source, [pattern, replacement]) => source.replace(pattern, replacement),
    latex,
  );
}

function parseSum(scanner: Scanner): number {
  let sum = parseProduct(scanner);
  while (scanner.hasNext(/^[+-]/)) {
    sum += parseProduct(scanner);
  }
  return sum;
}

function parseProduct(scanner: Scanner): number {
  let product = parseSignedTerm(scanner);
  while (scanner.hasNext(/^[×/]/)) {
    const [operator] = scanner.expectToken(/^[×/]/);
    const operand = parseSignedTerm(scanner);
    product = operator === '×' ? product * operand : product / operand;
  }
  return product;
}

/** An implicit product binds tighter than division, so `6\pi \div 2\pi` is 3. */
function parseSignedTerm(scanner: Scanner): number {
  const sign = scanner.acceptToken(/^[+-]/)?.[0];
  let term = parsePower(scanner);
  while (scanner.hasNext(IMPLICIT_FACTOR_START)) {
    term *= parsePower(scanner);
  }
  return sign === '-' ? -term : term;
}

function parsePower(scanner: Scanner): number {
  let value = parseOperand(scanner);
  if (scanner.acceptToken(/^!/)) {
    value = calculateFallingFactorial(value, value);
  }
  if (scanner.acceptToken(/^\^/)) {
    value **= parseArgument(scanner);
  }
  return scanner.acceptToken(/^%/) ? value / 100 : value;
}

function parseOperand(scanner: Scanner): number {
  if (scanner.acceptToken(/^\(/)) {
    return parseGroup(scanner, /^\)/);
  }
  if (scanner.acceptToken(/^\[/)) {
    return parseGroup(scanner, /^\]/);
  }
  if (scanner.acceptToken(/^\|/)) {
    return Math.abs(parseGroup(scanner, /^\|/));
  }
  if (scanner.hasNext(/^[{π]/) || scanner.acceptToken(STYLE_COMMAND)) {
    return parseArgument(scanner);
  }
  if (scanner.acceptToken(/^\\frac/)) {
    return parseArgument(scanner) / parseArgument(scanner);
  }
  if (scanner.acceptToken(/^\\binom/)) {
    return parseBinomial(scanner);
  }
  if (scanner.acceptToken(/^\\sqrt/)) {
    return parseRoot(scanner);
  }
  return parseNumber(scanner);
}

function parseGroup(scanner: Scanner, closingDelimiter: RegExp): number {
  const value = parseSum(scanner);
  scanner.expectToken(closingDelimiter);
  return value;
}

/** As in TeX, an argument without braces is one character: `\frac12` is a half. */
function parseArgument(scanner: Scanner): number {
  if (scanner.acceptToken(/^\{/)) {
    return parseGroup(scanner, /^\}/);
  }
  const [character] = scanner.expectToken(/^[\dπ]/);
  return character === 'π' ? Math.PI : Number(character);
}

function parseBinomial(scanner: Scanner): number {
  const itemCount = parseArgument(scanner);
  const selectedCount = parseArgument(scanner);
  return Math.round(
    calculateFallingFactorial(itemCount, selectedCount) /
      calculateFallingFactorial(selectedCount, selectedCount),
  );
}

function parseRoot(scanner: Scanner): number {
  const degree = scanner.acceptToken(/^\[/) ? parseGroup(scanner, /^\]/) : 2;
  const radicand = parseArgument(scanner);
  if (radicand < 0 && degree % 2 === 1) {
    return -(Math.abs(radicand) ** (1 / degree));
  }
  return radicand ** (1 / degree);
}

function parseNumber(scanner: Scanner): number {
  const repeatingDecimal = scanner.acceptToken(REPEATING_DECIMAL);
  if (repeatingDecimal) {
    const [, wholeDigits, fixedDigits, bracedDigits, singleDigit] =
      repeatingDecimal;
    const repetend = bracedDigits ?? singleDigit;
    const repeatingPart = Number(repetend) / (10 ** repetend.length - 1);
    return (
      (Number(wholeDigits + fixedDigits) + repeatingPart) /
      10 ** fixedDigits.length
    );
  }
  const wholePart = scanner.acceptToken(MIXED_NUMBER_WHOLE_PART);
  if (wholePart) {
    return Number(wholePart[0]) + parseOperand(scanner);
  }
  return Number(scanner.expectToken(NUMBER)[0].replaceAll(',', ''));
}

/** Returns `start × (start − 1) × …` with `factorCount` factors, or NaN when `factorCount` is out of range. */
function calculateFallingFactorial(start: number, factorCount: number): number {
  if (
    !Number.isInteger(factorCount) ||
    factorCount < 0 ||
    factorCount > MAX_FINITE_FACTORIAL_OPERAND
  ) {
    return NaN;
  }
  let product = 1;
  for (let index = 0; index < factorCount; index += 1) {
    product *= start - index;
  }
  return product;
}
