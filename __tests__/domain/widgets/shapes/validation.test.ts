import { parse } from 'yaml';
import { SHAPE_WIDGET_SAMPLES } from '../../../../dev/gallery/shapeWidgetSamples';
import { SHAPE_WIDGET_MODELS } from '../../../../src/domain/widgets/shapes/registry';
import { findWidgetErrors } from '../../../../src/domain/widgets/validation';
import { widgetConfigSchema } from '../../../../src/domain/widgets/widgetConfig';
import { readYamlExamples } from '../../../support/readYamlExamples';
import { buildWidgetConfig } from '../../../support/widgetModels';

const DOCUMENTED_SAMPLES = readYamlExamples('docs/widgets-shapes.md').map(
  config => ({ name: `documented ${config.type}`, config }),
);

test.each([...SHAPE_WIDGET_SAMPLES, ...DOCUMENTED_SAMPLES])(
  'accepts the sample $name',
  ({ config }) => {
    expect(findWidgetErrors(widgetConfigSchema.parse(config))).toEqual([]);
  },
);

test('documents one example of each type', () => {
  expect(DOCUMENTED_SAMPLES.map(({ config }) => config.type).sort()).toEqual(
    Object.keys(SHAPE_WIDGET_MODELS).sort(),
  );
});

const STAR_GRAPH =
  'nodes: {A: [0, 0], B: [4, 0], C: [2, 4], D: [2, 1]}, edges: [[A, D], [B, D], [C, D]]';

test.each([
  [
    'geoboard',
    'points must be',
    'mode: trapezoid, points: [[0, 0]]',
    { area: 2 },
  ],
  [
    'geoboard',
    'outside the grid',
    'mode: coordinates, points: [[9, 0]]',
    { x: 2 },
  ],
  [
    'geoboard',
    'goal area is not one of x, y',
    'mode: coordinates, points: [[1, 0]]',
    { x: 2, area: 1 },
  ],
  [
    'mirror',
    'requires a square grid',
    'rows: [X..], symmetry: diagonal',
    { complete: true },
  ],
  ['paperFold', 'not achievable', 'folds: [vertical]', { holes: 3 }],
  [
    'cubeStack',
    'one height for each column',
    'heights: [[1, 1]]',
    { front: [2] },
  ],
  [
    'treeDiagram',
    'counts must have length 2',
    'labels: [A, B], counts: [2]',
    { outcomes: 4 },
  ],
  [
    'latticePaths',
    'other than the start',
    'columns: 2, rows: 2, blocked: [[0, 0]]',
    { paths: 2 },
  ],
  [
    'organizedList',
    'outcome count 6, not 5',
    'cards: ABC, size: 2',
    { found: 5 },
  ],
  [
    'worstCaseDraw',
    'fewestDraws is 3, not 4',
    'purple: 3, yellow: 3',
    { fewestDraws: 4 },
  ],
  [
    'arrangement',
    '3 solutions',
    'items: [A, B, C], clues: [{text: Clue, rule: before, item: B, other: A}]',
    { complete: true },
  ],
  [
    'numberGrid',
    'requires 5 numbers',
    'layout: cross, numbers: [1, 2, 3]',
    { sum: 6 },
  ],
  ['routeGraph', 'not achievable', STAR_GRAPH, { allEdges: true }],
  ['routeGraph', 'requires a goal or end', STAR_GRAPH, {}],
  ['routeGraph', 'nodes lacks Z', `${STAR_GRAPH}, end: Z`, {}],
])('%s reports "%s"', (type, expectedError, parameters, goals) => {
  const config = buildWidgetConfig(
    { type, ...parse(`{${parameters}}`) },
    goals,
  );

  expect(findWidgetErrors(config)).toEqual([
    expect.stringContaining(expectedError),
  ]);
});
