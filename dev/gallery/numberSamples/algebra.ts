import type { WidgetSample } from '../widgetSample';

export const ALGEBRA_SAMPLES: WidgetSample[] = [
  {
    name: 'inequalityLine',
    skill: 'algebra',
    config: {
      type: 'inequalityLine',
      min: -3,
      max: 8,
      start: 0,
      coefficient: 2,
      constant: 3,
      relation: 'lessThan',
      bound: 13,
      challenge: {
        prompt: 'Find the largest integer that works.',
        success: '5 gives exactly 13, and 13 is not less than 13.',
        find: 'largest',
      },
    },
  },
  {
    name: 'ratioBar-ages',
    skill: 'algebra',
    config: {
      type: 'ratioBar',
      bars: [
        { label: 'Dad', extra: 30 },
        { label: 'Ava', extra: 6 },
      ],
      max: 24,
      show: ['difference', 'ratio'],
      addedLabel: 'Years later',
      adjustable: ['added'],
      challenge: {
        prompt: 'When is Dad twice as old as Ava?',
        success: 'The gap is always 24, so Ava must be 24.',
        ratio: '2:1',
      },
    },
  },
  {
    name: 'balance-single',
    skill: 'algebra',
    config: {
      type: 'balance',
      scales: [{ left: { boxes: 2, weight: 3 }, right: { weight: 11 } }],
      challenge: {
        prompt: 'How heavy is each box?',
        success: 'Two boxes weigh 8, so each weighs 4.',
        balanced: true,
      },
    },
  },
  {
    name: 'balance-system',
    skill: 'algebra',
    config: {
      type: 'balance',
      scales: [
        { left: { boxes: 1, balls: 1 }, right: { weight: 7 } },
        { left: { boxes: 3, balls: 2 }, right: { weight: 17 } },
      ],
      letters: true,
      challenge: {
        prompt: 'Balance both scales at once.',
        success: 'Many pairs fit one scale. Only one pair fits both.',
        balanced: true,
      },
    },
  },
  {
    name: 'balanceRemoval',
    skill: 'algebra',
    config: {
      type: 'balanceRemoval',
      left: { boxes: 3, weight: 2 },
      right: { boxes: 1, weight: 8 },
      letters: true,
      challenge: {
        prompt: 'Get one box alone on a balanced scale.',
        success: 'Doing the same to both sides keeps them equal.',
        boxesAlone: 1,
      },
    },
  },
  {
    name: 'squareDifference',
    skill: 'algebra',
    config: {
      type: 'squareDifference',
      side: 6,
      cut: 2,
      challenge: {
        prompt: 'Leave 21 squares, then make a rectangle.',
        success: 'Its sides are the sum and the difference.',
        area: 21,
        rearranged: true,
      },
    },
  },
  {
    name: 'functionMachine-inverse',
    skill: 'algebra',
    config: {
      type: 'functionMachine',
      steps: [
        { operation: 'add', by: 3 },
        { operation: 'multiply', by: 2 },
      ],
      showInverse: true,
      challenge: {
        prompt: 'Which number comes out as 20?',
        success: 'Undo the last step first: halve 20, then take away 3.',
        output: 20,
      },
    },
  },
  {
    name: 'mean',
    skill: 'algebra',
    config: {
      type: 'mean',
      values: [2, 7, 3, 4],
      challenge: {
        prompt: 'Move blocks until the towers are level.',
        success: 'The total stayed 16, so each tower gets 4.',
        level: true,
      },
    },
  },
  {
    name: 'statistics',
    skill: 'algebra',
    config: {
      type: 'statistics',
      values: [2, 3, 4, 5, 6],
      fixedCount: 2,
      show: ['mean', 'median'],
      challenge: {
        prompt: 'Raise the mean to 5, but keep the median at 4.',
        success: 'Big values pull the mean up and leave the median alone.',
        mean: 5,
        median: 4,
      },
    },
  },
];
