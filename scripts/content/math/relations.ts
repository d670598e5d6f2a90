import { evaluateLatex } from './evaluateLatex';
import { areNumbersEqual } from './numberComparison';

const REPLACEMENTS: readonly [RegExp, string][] = [
  [/\\neq?(?![a-zA-Z])|\\not\s*=/g, '≠'],
  [/\\leq?(?![a-zA-Z])/g, '≤'],
  [/\\geq?(?![a-zA-Z])/g, '≥'],
  [/\\lt(?![a-zA-Z])/g, '<'],
  [/\\gt(?![a-zA-Z])/g, '>'],
  [/\\(?:begin|end)\{(?:aligned|gathered)\}/g, ''],
  // A row that starts with a relation or a plus sign continues the previous row.
  [/\\\\(?:\[\w+\])?(?:\s|&|\\q?quad)*(?=[=≠<>≤≥+])/g, ' '],
  [/\\\\(?:\[\w+\])?|&&/g, ';'],
  [/\\[,;:! ]|&/g, ' '],
];

const STATEMENT_SEPARATOR =
  /^(?:;|,(?!\d{3}(?!\d))|\\(?:q?quad|approx|equiv|implies|iff|to|[rR]ightarrow|[lL]ongrightarrow)(?![a-zA-Z]))/;
const RELATION = /^[=≠<>≤≥]/;
const UNIT = /\\(?:text|mathrm)\{[^{}]*\}(?:\^(?:\d|\{\d\}))?/g;
const CLOCK_TIME = /^(\d{1,2}):(\d{2})$/;
const MINUTES_PER_HALF_DAY = 12 * 60;

/** For each relation, the signs of `left − right` that satisfy it. */
const SATISFYING_SIGNS: Record<string, readonly number[]> = {
  '=': [0],
  '≠': [-1, 1],
  '<': [-1],
  '>': [1],
  '≤': [-1, 0],
  '≥': [0, 1],
};

/**
 * Returns each false relation between adjacent, purely numeric sides in
 * `latex`, such as `2 + 2 = 5`. Sides with variables, ellipses or differing
 * units are skipped.
 */
export function findFalseRelations(latex: string): string[] {
  const normalizedLatex = REPLACEMENTS.reduce(
    (source, [pattern, replacement]) => source.replace(pattern, replacement),
    latex,
  );
  return splitOutsideBrackets(
    normalizedLatex,
    STATEMENT_SEPARATOR,
  ).parts.flatMap(findFalseRelationsInChain);
}

function findFalseRelationsInChain(chain: string): string[] {
  const { parts, separators } = splitOutsideBrackets(
    chain.replace(/\.$/, ''),
    RELATION,
  );
  return separators.flatMap((relation, index) => {
    const [left, right] = parts.slice(index, index + 2);
    return isRelationFalse(left, relation, right)
      ? [`${left} ${relation} ${right}`]
      : [];
  });
}

function isRelationFalse(
  left: string,
  relation: string,
  right: string,
): boolean {
  if (!haveSameUnit(left, right)) {
    return false;
  }
  if (left.includes(':')) {
    return relation === '=' && isProportionFalse(left, right);
  }
  const leftValue = evaluateLatex(left.replace(UNIT, ' '));
  const rightValue = evaluateLatex(right.replace(UNIT, ' '));
  if (leftValue === null || rightValue === null) {
    return false;
  }
  const sign = areNumbersEqual(leftValue, rightValue)
    ? 0
    : Math.sign(leftValue - rightValue);
  return !SATISFYING_SIGNS[relation].includes(sign);
}

/** Returns true when neither side has a unit, or both use the same single unit. */
function haveSameUnit(left: string, right: string): boolean {
  const leftUnits = listUnits(left);
  const rightUnits = listUnits(right);
  return (
    leftUnits[0] === rightUnits[0] &&
    new Set([...leftUnits, ...rightUnits]).size <= 1
  );
}

function listUnits(side: string): string[] {
  return side.replace(/\s/g, '').match(UNIT) ?? [];
}

function isProportionFalse(left: string, right: string): boolean {
  const leftTerms = evaluateRatioTerms(left);
  const rightTerms = evaluateRatioTerms(right);
  if (
    !leftTerms ||
    leftTerms.length !== rightTerms?.length ||
    areSameClockTime(left, right)
  ) {
    return false;
  }
  return leftTerms.some(
    (term, index) =>
      !areNumbersEqual(term * rightTerms[0], rightTerms[index] * leftTerms[0]),
  );
}

function evaluateRatioTerms(ratio: string): number[] | null {
  const terms = ratio.split(':').map(evaluateLatex);
  return terms.every(term => term !== null) ? terms : null;
}

/** Recognizes a conversion such as `14:30 = 2:30`, which has the syntax of a proportion. */
function areSameClockTime(left: string, right: string): boolean {
  return (
    (parseClockMinutes(left) - parseClockMinutes(right)) %
      MINUTES_PER_HALF_DAY ===
    0
  );
}

function parseClockMinutes(side: string): number {
  const match = CLOCK_TIME.exec(side);
  return match ? Number(match[1]) * 60 + Number(match[2]) : NaN;
}

function splitOutsideBrackets(
  source: string,
  separatorPattern: RegExp,
): { parts: string[]; separators: string[] } {
  const parts: string[] = [];
  const separators: string[] = [];
  let depth = 0;
  let partStart = 0;
  let index = 0;
  while (index < source.length) {
    const match = depth === 0 && separatorPattern.exec(source.slice(index));
    if (match) {
      parts.push(source.slice(partStart, index).trim());
      separators.push(match[0]);
      index += match[0].length;
      partStart = index;
      continue;
    }
    if ('([{'.includes(source[index])) {
      depth += 1;
    } else if (')]}'.includes(source[index])) {
      depth -= 1;
    }
    index += 1;
  }
  parts.push(source.slice(partStart).trim());
  return { parts, separators };
}
