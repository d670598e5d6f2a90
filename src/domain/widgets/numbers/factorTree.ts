import { z } from 'zod';
import { calculateLcm, listFactorPairs, listPrimeFactors } from '../arithmetic';
import {
  createChip,
  createPhrase,
  createPower,
  type Equation,
  type EquationTerm,
  joinTerms,
} from '../equation';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';

const MAX_LEAF_COUNT = 8;

export const factorTreeSchema = z.strictObject({
  type: z.literal('factorTree'),
  numbers: z.array(z.int().min(4).max(999)).min(1).max(2),
  showDivisorCount: z.boolean().default(false),
  challenge: z.strictObject({
    ...challengeTextShape,
    complete: z.literal(true),
    firstFactor: z.int().min(2).optional(),
  }),
});
export type FactorTreeConfig = z.output<typeof factorTreeSchema>;

export interface FactorNode {
  value: number;
  children: FactorNode[];
}

/** Lists the factor pairs of `value` that do not contain 1. A prime has none. */
export function listSplits(value: number): [number, number][] {
  return listFactorPairs(value).slice(1);
}

export function listLeaves(node: FactorNode): FactorNode[] {
  return node.children.length === 0
    ? [node]
    : node.children.flatMap(listLeaves);
}

/** Returns the leftmost composite leaf, which the next move splits. */
export function findActiveLeaf(trees: FactorNode[]): FactorNode | undefined {
  return trees
    .flatMap(listLeaves)
    .find(({ value }) => listSplits(value).length > 0);
}

function createLeaf(value: number): FactorNode {
  return { value, children: [] };
}

function splitLeaf(
  node: FactorNode,
  leaf: FactorNode,
  factor: number,
): FactorNode {
  const children =
    node === leaf
      ? [factor, node.value / factor].map(createLeaf)
      : node.children.map(child => splitLeaf(child, leaf, factor));
  return { value: node.value, children };
}

function listPrimePowers(value: number): { prime: number; exponent: number }[] {
  const primes = listPrimeFactors(value);
  return [...new Set(primes)].map(prime => ({
    prime,
    exponent: primes.filter(factor => factor === prime).length,
  }));
}

function getTreeRow(tree: FactorNode): EquationTerm[] {
  if (tree.children.length === 0) {
    return [
      tree.value,
      '=',
      createChip('gray', '?'),
      '×',
      createChip('gray', '?'),
    ];
  }
  const chips = findActiveLeaf([tree])
    ? listLeaves(tree).map(({ value }) =>
        createChip(listSplits(value).length === 0 ? 'green' : 'amber', value),
      )
    : listPrimePowers(tree.value).map(({ prime, exponent }) =>
        createChip(
          'green',
          exponent === 1 ? prime : createPower(prime, exponent),
        ),
      );
  return [tree.value, '=', ...joinTerms(chips, '×')];
}

function getConclusionRows({
  numbers,
  showDivisorCount,
}: FactorTreeConfig): Equation {
  const [first, second] = numbers;
  if (numbers.length === 2) {
    const lcm = calculateLcm(first, second);
    return [
      [
        createPhrase('numberWidgets:factorTree.gcf'),
        createChip('purple', (first * second) / lcm),
        createPhrase('numberWidgets:factorTree.lcm'),
        createChip('blue', lcm),
      ],
    ];
  }
  if (!showDivisorCount) {
    return [];
  }
  const choiceCounts = listPrimePowers(first).map(
    ({ exponent }) => exponent + 1,
  );
  const divisorCount = choiceCounts.reduce((product, count) => product * count);
  return [
    [
      ...joinTerms(
        choiceCounts.map(count => `(${count - 1} + 1)`),
        '×',
      ),
      '=',
      createChip(
        'purple',
        createPhrase('numberWidgets:factorTree.divisors', {
          count: divisorCount,
        }),
      ),
    ],
  ];
}

/** A move is the smaller factor of the pair into which the active leaf splits. */
export const factorTreeModel: WidgetModel<
  FactorTreeConfig,
  FactorNode[],
  number
> = {
  createInitialState: ({ numbers }) => numbers.map(createLeaf),
  listMoves(_config, trees) {
    const leaf = findActiveLeaf(trees);
    return leaf ? listSplits(leaf.value).map(([factor]) => factor) : [];
  },
  applyMove(_config, trees, factor) {
    const leaf = findActiveLeaf(trees);
    if (!leaf || !listSplits(leaf.value).some(pair => pair.includes(factor))) {
      return trees;
    }
    return trees.map(tree => splitLeaf(tree, leaf, factor));
  },
  getEquation: (config, trees) => [
    ...trees.map(getTreeRow),
    ...(findActiveLeaf(trees) ? [] : getConclusionRows(config)),
  ],
  isChallengeMet: ({ challenge: { firstFactor } }, trees) =>
    !findActiveLeaf(trees) &&
    (firstFactor === undefined ||
      trees[0].children.some(({ value }) => value === firstFactor)),
  estimateDistance: (_config, trees) =>
    MAX_LEAF_COUNT - trees.flatMap(listLeaves).length,
  findConfigErrors: ({ numbers }) =>
    listFailures([
      [
        numbers.flatMap(listPrimeFactors).length > MAX_LEAF_COUNT,
        `numbers have more than ${MAX_LEAF_COUNT} prime factors in total`,
      ],
      [
        numbers.some(value => listSplits(value).length === 0),
        'numbers must be composite',
      ],
    ]),
};
