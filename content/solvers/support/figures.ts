import { CHOICE_LETTERS, type ChoiceLetter } from '../../../src/types/content';
import { getOnlyElement } from './collections';

/** Returns `figure` narrowed to `type`, or throws when it is absent or has another type. */
export function requireFigure<
  Figure extends { type: string },
  Type extends Figure['type'],
>(figure: Figure | undefined, type: Type): Extract<Figure, { type: Type }> {
  const hasType = (
    candidate?: Figure,
  ): candidate is Extract<Figure, { type: Type }> => candidate?.type === type;
  if (!hasType(figure)) {
    throw new TypeError(`figure has type ${figure?.type}, expected ${type}`);
  }
  return figure;
}

/** Returns the letter of the only entry of `choices` that satisfies `predicate`, or throws. */
export function findChoiceLetter<Choice>(
  choices: readonly Choice[],
  predicate: (choice: Choice) => boolean,
): ChoiceLetter {
  return getOnlyElement(
    CHOICE_LETTERS.filter((_, index) => predicate(choices[index])),
  );
}
