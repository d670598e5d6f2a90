import {
  CONCEPT_SUMMARIES,
  getConcept,
  getConceptSummary,
} from '../../src/catalog/concepts';
import { getFigure } from '../../src/catalog/figures';
import { createLookup } from '../../src/catalog/lookup';
import {
  getProblem,
  getProblemSummary,
  listConceptProblems,
  listTrackProblems,
} from '../../src/catalog/problems';
import { TRACKS } from '../../src/catalog/tracks';

const PROBLEM_SUMMARIES = TRACKS.flatMap(({ id }) => listTrackProblems(id));

test('every problem agrees with its summary', () => {
  expect(PROBLEM_SUMMARIES.map(({ id }) => getProblem(id))).toMatchObject(
    PROBLEM_SUMMARIES,
  );
});

test('every problem is listed under one concept', () => {
  const problems = CONCEPT_SUMMARIES.flatMap(({ id }) =>
    listConceptProblems(id),
  );

  expect(problems.map(({ id }) => id).sort()).toEqual(
    PROBLEM_SUMMARIES.map(({ id }) => id).sort(),
  );
});

test('every figure of a problem resolves to an SVG document', () => {
  const figureIds = PROBLEM_SUMMARIES.map(({ id }) => getProblem(id))
    .flatMap(problem => [
      problem.figure,
      problem.solutionFigure,
      ...(problem.choiceFigures ?? []),
    ])
    .filter(Boolean);

  expect(figureIds).not.toHaveLength(0);
  expect(figureIds.filter(id => !getFigure(id).svg.startsWith('<svg'))).toEqual(
    [],
  );
});

test.each(
  Object.entries({
    getConcept,
    getConceptSummary,
    getFigure,
    getProblem,
    getProblemSummary,
    listConceptProblems,
    listTrackProblems,
  }),
)('%s throws a RangeError for an unknown id', (_, getRecord) => {
  expect(() => getRecord('constructor')).toThrow(RangeError);
});

test('a lookup loads nothing before its first call', () => {
  const loadEntries = jest.fn(() => []);

  createLookup('key', loadEntries);

  expect(loadEntries).not.toHaveBeenCalled();
});

test('a lookup loads its entries once', () => {
  const loadEntries = jest.fn(() => [['first', 1]]);
  const getValue = createLookup('key', loadEntries);

  getValue('first');
  getValue('first');

  expect(loadEntries).toHaveBeenCalledTimes(1);
});
