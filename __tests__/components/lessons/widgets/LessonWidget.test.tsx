import { AccessibilityInfo } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NUMBER_WIDGET_SAMPLES } from '../../../../dev/gallery/numberWidgetSamples';
import { LessonWidget } from '../../../../src/components/lessons/widgets/LessonWidget';
import { widgetConfigSchema } from '../../../../src/domain/widgets/widgetConfig';
import { advanceTime } from '../../../support/renderApp';
import {
  fireGesture,
  renderWidget,
  SUCCESS_TITLE,
} from '../../../support/widgetActions';

/** For each sample, how many times to press each button, in order. */
const SOLUTIONS = {
  'numberLine-halfway': { 'Increase Blue dot': 2 },
  'numberJumps-skip': { 'Increase Jumps': 3 },
  inequalityLine: { 'Increase Value of x': 4 },
  'placeValue-tens': { 'Increase Tens': 1, 'Decrease Ones': 1 },
  digitCards: { 'Card 1, digit 1': 1, 'Card 4, digit 7': 1 },
  coins: {
    'Add a 25 cent coin': 2,
    'Take back a 25 cent coin': 1,
    'Add a 10 cent coin': 1,
    'Add a 5 cent coin': 1,
    'Add a 1 cent coin': 1,
  },
  clock: { 'Increase Hours': 1, 'Increase Minutes': 4 },
  'fractionBars-add': {
    'Increase Cut purple parts into': 2,
    'Increase Cut yellow parts into': 1,
  },
  fractionProduct: { 'Increase Rows': 2 },
  'ratioBar-share': { 'Increase Each box': 5 },
  percentBar: { 'Increase Percent': 2 },
  percentChange: { 'Increase Second change': 1 },
  'balance-system': { 'Increase Value of x': 2, 'Increase Value of y': 3 },
  balanceRemoval: {
    'Decrease Left weight': 2,
    'Decrease Right weight': 5,
    'Decrease Left boxes': 2,
    'Decrease Right boxes': 1,
  },
  'areaModel-array': { 'Increase Rows': 2, 'Increase Columns': 3 },
  factorPairs: { 'Decrease Tiles in a row': 3 },
  squareDifference: { 'Decrease Big side': 1, 'Move the yellow piece': 1 },
  'factorTree-single': { '6 × 10': 1, '2 × 3': 1, '2 × 5': 1 },
  hundredChart: { 'Increase Blue counts by': 1 },
  calendar: { 'Increase Day': 17 },
  'remainderClock-power': { 'Increase Groups of 4': 5, 'Increase Exponent': 1 },
  'remainderClock-shapes': { 'Increase Shape number': 5 },
  'functionMachine-rule': {
    'Increase First step': 1,
    'Decrease Second step': 1,
  },
  mean: {
    'Tower 2, 7 blocks': 1,
    'Tower 1, 2 blocks': 1,
    'Tower 2, 6 blocks': 1,
    'Tower 1, 3 blocks': 1,
    'Tower 2, 5 blocks': 1,
    'Tower 3, 3 blocks': 1,
  },
  motion: { 'Increase Time': 6 },
  tank: { 'Increase Time': 4 },
  'growingPattern-staircase': {
    'Increase Picture': 2,
    'Add a flipped copy': 1,
  },
};

function createSampleElement(sampleName) {
  const { config, skill } = NUMBER_WIDGET_SAMPLES.find(
    ({ name }) => name === sampleName,
  );
  return (
    <LessonWidget config={widgetConfigSchema.parse(config)} skill={skill} />
  );
}

function renderSample(sampleName) {
  return renderWidget(createSampleElement(sampleName));
}

function pressButtons(pressCounts) {
  for (const [name, pressCount] of Object.entries(pressCounts)) {
    const button = screen.getByRole('button', { name });
    for (let index = 0; index < pressCount; index += 1) {
      fireEvent.press(button);
    }
  }
}

function fireSliderAction(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test.each(Object.entries(SOLUTIONS))(
  'pressing buttons meets the challenge of %s',
  async (sampleName, pressCounts) => {
    await renderSample(sampleName);

    pressButtons(pressCounts);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  },
);

test.each([
  ['numberLine-halfway', [{ x: 225, y: 60 }]],
  ['fractionBars-compare', [{ x: 200, y: 20 }]],
  ['calendar', [{ x: 66, y: 169 }]],
  [
    'statistics',
    [
      { x: 208, y: 78 },
      { x: 266, y: 16 },
    ],
  ],
])(
  'tapping the canvas meets the challenge of %s',
  async (sampleName, points) => {
    await renderSample(sampleName);

    points.forEach(point => fireGesture('widget-canvas', point));

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  },
);

test('a dragged handle snaps to the nearest value', async () => {
  await renderSample('numberLine-halfway');

  act(() =>
    fireGestureHandler(
      getByGestureTestId('Blue dot'),
      [0, 5, 20, 70].map(translationX => ({ translationX })),
    ),
  );

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '9',
  });
});

test.each([
  ['increment', '2 times 4 equals 8'],
  ['decrement', '2 times 2 equals 4'],
  ['Add a row', '3 times 3 equals 9'],
])(
  'a handle responds to the screen reader action %s',
  async (actionName, expectedEquation) => {
    await renderSample('areaModel-array');

    fireSliderAction('Corner', actionName);

    expect(screen.getByLabelText(expectedEquation)).toBeOnTheScreen();
  },
);

test('a stepper is disabled at the end of its range', async () => {
  await renderSample('clock');

  expect(
    screen.getByRole('button', { name: 'Decrease Minutes' }),
  ).toBeDisabled();
});

test('meeting the challenge plays the success haptic once', async () => {
  const { haptics } = await renderSample('clock');

  pressButtons(SOLUTIONS.clock);

  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a burst of moves makes one announcement', async () => {
  await renderSample('numberLine-halfway');
  AccessibilityInfo.announceForAccessibility.mockClear();

  pressButtons(SOLUTIONS['numberLine-halfway']);
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Halfway is 5. You did it! 2 and 8 are both 3 steps from 5.'],
  ]);
});

test('Start over restores the initial state', async () => {
  await renderSample('numberLine-halfway');

  pressButtons({ 'Increase Blue dot': 2, 'Start over': 1 });

  expect(screen.getByLabelText('Halfway is 4')).toBeOnTheScreen();
});

test('another config of the same type starts from its own initial state', async () => {
  await renderSample('numberLine-halfway');

  screen.rerender(createSampleElement('numberLine-fraction'));

  expect(screen.getByLabelText('1 over 4 equals 0.25')).toBeOnTheScreen();
});
