import { calculateSum } from './collections';
import { listTuples } from './combinatorics';
import { requireFigure } from './figures';
import { getTokenName } from './scenes';

/** Returns the object that maps each of `names` to the entry of `values` at the same index. */
export function buildAssignment(names, values) {
  return Object.fromEntries(names.map((name, index) => [name, values[index]]));
}

/** Returns every assignment of `values` to `names`, with repetition. */
export function listAssignments(names, values) {
  return listTuples(values, names.length).map(tuple =>
    buildAssignment(names, tuple),
  );
}

/** Returns the sum of the values that `assignment` gives to `names`. */
export function sumAssignedValues(names, assignment) {
  return calculateSum(names.map(name => assignment[name]));
}

/** Evaluates scene `tokens` that alternate between operands and the operators + and -. */
export function evaluateExpression(tokens, assignment) {
  let total = 0;
  for (let index = 0; index < tokens.length; index += 2) {
    const { object, text } = tokens[index];
    const operand = object ? assignment[object] : Number(text);
    total += tokens[index - 1]?.text === '-' ? -operand : operand;
  }
  return total;
}

export function isEquationTrue(tokens, assignment) {
  const equalsIndex = tokens.findIndex(token => token.text === '=');
  return (
    evaluateExpression(tokens.slice(0, equalsIndex), assignment) ===
    evaluateExpression(tokens.slice(equalsIndex + 1), assignment)
  );
}

/** Returns the total weight of `tokens`; `weights` is keyed by object or shape name. */
export function calculateLoadWeight(tokens, weights) {
  return calculateSum(
    tokens.map(token => weights[getTokenName(token)] * (token.count ?? 1)),
  );
}

/** Returns true when `weights` tilt a balance `figure` the way it is drawn. */
export function matchesBalance(figure, weights) {
  const { left, right, heavier } = requireFigure(figure, 'balance');
  const [leftWeight, rightWeight] = [left, right].map(pan =>
    calculateLoadWeight(pan, weights),
  );
  if (!heavier) {
    return leftWeight === rightWeight;
  }
  return heavier === 'left'
    ? leftWeight > rightWeight
    : leftWeight < rightWeight;
}
