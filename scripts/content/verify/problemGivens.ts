import { Document, isCollection, isScalar, visit } from 'yaml';
import type { ProblemSource } from '../schemas/problemSchema';

/** The list, its problems and their figures use block style; deeper collections take one line. */
const BLOCK_STYLE_DEPTH = 3;

export type ProblemGivens = Pick<
  ProblemSource,
  'id' | 'stem' | 'figure' | 'choices' | 'choiceValues' | 'choiceFigures'
>;

/** Returns the fields of `problem` that the author of an independent solver may see. */
export function selectGivens(problem: ProblemSource): ProblemGivens {
  const { id, stem, figure, choices, choiceValues, choiceFigures } = problem;
  return { id, stem, figure, choices, choiceValues, choiceFigures };
}

export function serializeGivens(problems: readonly ProblemSource[]): string {
  const document = new Document(problems.map(selectGivens), {
    aliasDuplicateObjects: false,
  });
  visit(document, {
    Collection(_key, node, ancestors) {
      const depth = ancestors.filter(isCollection).length;
      node.flow = depth >= BLOCK_STYLE_DEPTH || node.items.every(isScalar);
    },
  });
  return document.toString({
    lineWidth: 0,
    flowCollectionPadding: false,
    singleQuote: true,
  });
}
