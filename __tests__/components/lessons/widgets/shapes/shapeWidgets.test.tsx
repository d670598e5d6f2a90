import { fireEvent, screen } from '@testing-library/react-native';
import { SHAPE_WIDGET_SAMPLES } from '../../../../../dev/gallery/shapeWidgetSamples';
import { LessonWidget } from '../../../../../src/components/lessons/widgets/LessonWidget';
import { createGeoboardLayout } from '../../../../../src/components/lessons/widgets/shapes/geoboard/geoboardLayout';
import { widgetConfigSchema } from '../../../../../src/domain/widgets/widgetConfig';
import {
  fireGesture,
  renderWidget,
  SUCCESS_TITLE,
} from '../../../../support/widgetActions';

function repeatName(name, count) {
  return Array(count).fill(name);
}

/** Converts "12 34" to the names of the cells in row 1, column 2 and in row 3, column 4. */
function listCellNames(cells) {
  return cells
    .split(' ')
    .map(([row, column]) => new RegExp(`^Row ${row}, column ${column}`));
}

function listCardNames(symbols) {
  return [...symbols].map(symbol => `Card ${symbol}`);
}

function listSwapNames(...items) {
  return items.map(item => new RegExp(`^${item}, in spot`));
}

/** For each sample, the names of the buttons to press, in order. */
const BUTTON_SOLUTIONS = {
  'tileGrid-perimeter': listCellNames('33 34'),
  'tileGrid-count': listCellNames('14 15 23'),
  'angles-triangle': repeatName('Decrease Purple', 3),
  'angles-line': repeatName('Increase Purple', 4),
  'angles-parallel': repeatName('Increase Purple', 5),
  'angles-polygon': repeatName('Increase Sides', 3),
  circleSector: repeatName('Increase Angle', 2),
  'mirror-vertical': listCellNames('14 23 24 33 44'),
  'mirror-quarterTurn': listCellNames('21 31 32 34 35 43 45 52 53'),
  paperFold: listCellNames('11 22'),
  'cubeStack-hidden': listCellNames('21'),
  'cubeStack-views': listCellNames('11 22'),
  'cuboid-painted': ['Increase Length', 'Increase Width', 'Increase Height'],
  venn: repeatName('Increase Both', 3),
  'treeDiagram-outfits': ['Increase Shirts', 'Increase Hats', 'Increase Hats'],
  'treeDiagram-medals': ['Increase Runners'],
  latticePaths: [/^Corner 1 right, 1 up/],
  'pairGraph-handshakes': repeatName('Increase People', 2),
  'pairGraph-diagonals': repeatName('Increase Corners', 2),
  'pairGraph-row': repeatName('Increase Posts', 3),
  'pairGraph-ring': repeatName('Increase Posts', 3),
  'pairGraph-cuts': repeatName('Increase Cuts', 3),
  'organizedList-teams': listCardNames('ABACADBCBDCD'),
  outcomeTable: [...repeatName('Increase Sum is', 3), 'Increase Tries'],
  'marbleBag-likelihood': repeatName('Increase Purple', 3),
  probabilityTree: ['Keep it out', 'Decrease Purple'],
  worstCaseDraw: repeatName('Increase Picks', 4),
  arrangement: listSwapNames('Ava', 'Cleo', 'Ava', 'Ben'),
  'numberGrid-triangle': listSwapNames(2, 4, 3, 6, 4, 5, 5, 6),
  'numberGrid-square': listSwapNames(9, 7, 8, 3),
  'numberGrid-wall': listSwapNames(5, 1),
  'routeGraph-shortest': ['Dot C', 'Step back', 'Dot B', 'Dot C', 'Dot D'],
  'routeGraph-oneStroke': [...'DABCDEC'].map(name => `Dot ${name}`),
};

async function renderSample(sampleName) {
  const sample = SHAPE_WIDGET_SAMPLES.find(({ name }) => name === sampleName);
  const config = widgetConfigSchema.parse(sample.config);
  await renderWidget(<LessonWidget config={config} skill={sample.skill} />);
  return config;
}

function pressButtons(names) {
  names.forEach(name => fireEvent.press(screen.getByRole('button', { name })));
}

function tapGridPoint(config, point) {
  fireGesture(
    'widget-canvas',
    createGeoboardLayout(config).getCanvasPoint(point),
  );
}

test.each(Object.entries(BUTTON_SOLUTIONS))(
  'pressing buttons meets the challenge of %s',
  async (sampleName, names) => {
    await renderSample(sampleName);

    pressButtons(names);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  },
);

test.each([
  ['box', [7, 5]],
  ['shape', [3, 3]],
  ['triangle', [7, 3]],
  ['parallelogram', [1, 4]],
  ['trapezoid', [6, 4]],
  ['point', [4, 2]],
  ['midpoint', [4, 1]],
  ['slope', [2, 5]],
  ['scale', [3, 6]],
])(
  'tapping the grid meets the challenge of geoboard-%s',
  async (variant, point) => {
    const config = await renderSample(`geoboard-${variant}`);

    tapGridPoint(config, point);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  },
);

test('screen reader increments meet the challenge of geoboard-pythagorean', async () => {
  await renderSample('geoboard-pythagorean');

  for (const slider of screen.getAllByRole('adjustable')) {
    fireEvent(slider, 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }

  expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a tap on the geoboard moves the point that was touched last', async () => {
  const config = await renderSample('geoboard-box');
  fireGesture('Dot C', { translationX: 0, translationY: 0 });

  tapGridPoint(config, [5, 0]);

  expect(
    screen.getByRole('adjustable', { name: 'Dot C' }),
  ).toHaveAccessibilityValue({ text: '(5, 0)' });
});

test('tapping a cell of the outcome table sets the target', async () => {
  await renderSample('outcomeTable');

  fireGesture('widget-canvas', { x: 75, y: 57 });

  expect(screen.getByLabelText(/^Chance 1 over 36/)).toBeOnTheScreen();
});

test('a clue is labeled true once a swap satisfies it', async () => {
  await renderSample('arrangement');

  pressButtons(listSwapNames('Ava', 'Cleo'));

  expect(
    screen.getByLabelText('True: Cleo is ahead of Ava.'),
  ).toBeOnTheScreen();
});

test('Start over clears a pending swap', async () => {
  await renderSample('arrangement');

  pressButtons([...listSwapNames('Ava', 'Cleo', 'Ben'), 'Start over']);

  expect(screen.queryByRole('button', { selected: true })).toBeNull();
});

test('selecting the first card enables Start over', async () => {
  await renderSample('arrangement');

  pressButtons(listSwapNames('Ava'));

  expect(screen.getByRole('button', { name: 'Start over' })).toBeEnabled();
});

test('a fixed number is disabled', async () => {
  await renderSample('numberGrid-cross');

  expect(screen.getByRole('button', { name: '3, in spot 3' })).toBeDisabled();
});
