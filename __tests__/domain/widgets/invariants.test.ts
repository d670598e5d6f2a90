import fc from 'fast-check';
import { NUMBER_WIDGET_SAMPLES } from '../../../dev/gallery/numberWidgetSamples';
import { SHAPE_WIDGET_SAMPLES } from '../../../dev/gallery/shapeWidgetSamples';
import { findFalseRelations } from '../../../scripts/content/math/relations';
import { CONCEPT_SUMMARIES, getConcept } from '../../../src/catalog/concepts';
import { formatNumber } from '../../../src/domain/widgets/equation';
import { WIDGET_MODELS } from '../../../src/domain/widgets/validation';
import { widgetConfigSchema } from '../../../src/domain/widgets/widgetConfig';
import { describeEquation } from '../../support/widgetModels';

const SAMPLE_WIDGETS = [...NUMBER_WIDGET_SAMPLES, ...SHAPE_WIDGET_SAMPLES].map(
  ({ name, config }) => ({ name, config: widgetConfigSchema.parse(config) }),
);

const LESSON_WIDGETS = CONCEPT_SUMMARIES.flatMap(({ id }) =>
  ['widget', 'beginnerWidget'].map(field => ({
    name: `${id} ${field}`,
    config: getConcept(id)[field],
  })),
).filter(({ config }) => config !== undefined);

const MALFORMED_TEXT = /NaN|Infinity|undefined|\{\{|[a-z]\.[a-z]|\.\d{4}|^$/;

// Every widget shares these sequences, which keeps the suite fast.
const MOVE_INDEX_SEQUENCES = [
  [],
  ...fc.sample(fc.array(fc.nat(), { maxLength: 60, size: 'max' }), 20),
];

/** Each of `moveIndexes` selects one of the moves that are available in the current state. */
function getEquationAfterMoves(config, moveIndexes) {
  const model = WIDGET_MODELS[config.type];
  let state = model.createInitialState(config);
  for (const moveIndex of moveIndexes) {
    const moves = model.listMoves(config, state);
    if (moves.length > 0) {
      state = model.applyMove(config, state, moves[moveIndex % moves.length]);
    }
  }
  return model.getEquation(config, state);
}

/** A quantity such as "4 holes" becomes its count, "of" multiplies, and any other phrase ends the statement. */
function convertPhrase({ key, values }) {
  if (key === 'numberWidgets:shared.of') {
    return '×';
  }
  const isDuration = key.startsWith('numberWidgets:clock.');
  const isQuantity = Object.keys(values).join() === 'count' && !isDuration;
  return isQuantity ? values.count : ';';
}

function convertToLatex(term) {
  switch (term.kind) {
    case 'chip':
      return term.atoms.map(convertToLatex).join(' ');
    case 'fraction':
      return `\\frac{${term.numerator}}{${term.denominator}}`;
    case 'power':
      return `{${term.base}}^{${term.exponent}}`;
    case 'phrase':
      return convertPhrase(term);
    default:
      return typeof term === 'number' ? formatNumber(term) : term;
  }
}

describe.each([...SAMPLE_WIDGETS, ...LESSON_WIDGETS])(
  'the equation of $name',
  ({ config }) => {
    let equations;

    beforeAll(() => {
      equations = MOVE_INDEX_SEQUENCES.map(moveIndexes =>
        getEquationAfterMoves(config, moveIndexes),
      );
    });

    test('is well formed after random moves', () => {
      const texts = equations.map(describeEquation);

      expect(texts.filter(text => MALFORMED_TEXT.test(text))).toEqual([]);
    });

    test('has no false relation after random moves', () => {
      const rows = equations
        .flat()
        .map(row => row.map(convertToLatex).join(' '));

      expect([...new Set(rows)].flatMap(findFalseRelations)).toEqual([]);
    });
  },
);
