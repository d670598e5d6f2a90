import { NUMBER_WIDGET_SAMPLES } from '../../../dev/gallery/numberWidgetSamples';
import { NUMBER_WIDGET_MODELS } from '../../../src/domain/widgets/numbers/registry';
import {
  findWidgetErrors,
  listWidgetTexts,
} from '../../../src/domain/widgets/validation';
import { widgetConfigSchema } from '../../../src/domain/widgets/widgetConfig';
import { readYamlExamples } from '../../support/readYamlExamples';
import { buildWidgetConfig } from '../../support/widgetModels';

const NUMBER_LINE = { type: 'numberLine', min: 0, max: 10, a: 2, b: 6 };

const DOCUMENTED_CONFIGS = readYamlExamples('docs/widgets.md');

test.each([
  ['is met initially', { a: 2 }, /met in the initial state/],
  ['has no goal', {}, /has no goal/],
  ['is outside the range', { a: 11 }, /not achievable/],
  ['is between two steps', { a: 2.5 }, /not achievable/],
  ['needs a control that is not adjustable', { b: 7 }, /not achievable/],
  ['has contradictory goals', { a: 3, distance: 1 }, /not achievable/],
])('rejects a challenge that %s', (_title, goals, expectedError) => {
  expect(findWidgetErrors(buildWidgetConfig(NUMBER_LINE, goals))).toEqual([
    expect.stringMatching(expectedError),
  ]);
});

test('rejects an initial value outside its range', () => {
  const config = buildWidgetConfig({ ...NUMBER_LINE, a: 12 }, { a: 3 });

  expect(findWidgetErrors(config)).toEqual([
    'numberLine widget: initial a 12 is not in 0..10 with step 1',
  ]);
});

test('rejects an unknown goal', () => {
  expect(() => buildWidgetConfig(NUMBER_LINE, { total: 3 })).toThrow(/total/);
});

test('lists the prompt and the success text', () => {
  expect(listWidgetTexts(buildWidgetConfig(NUMBER_LINE))).toEqual([
    'Prompt',
    'Success',
  ]);
});

test.each(NUMBER_WIDGET_SAMPLES)('accepts the sample $name', ({ config }) => {
  expect(findWidgetErrors(widgetConfigSchema.parse(config))).toEqual([]);
});

test.each(DOCUMENTED_CONFIGS)(
  'accepts the documented $type example',
  config => {
    expect(findWidgetErrors(widgetConfigSchema.parse(config))).toEqual([]);
  },
);

test('documents every number widget type', () => {
  expect(DOCUMENTED_CONFIGS.map(({ type }) => type)).toEqual(
    expect.arrayContaining(Object.keys(NUMBER_WIDGET_MODELS)),
  );
});
