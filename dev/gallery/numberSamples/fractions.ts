import type { WidgetSample } from '../widgetSample';

export const FRACTIONS_SAMPLES: WidgetSample[] = [
  {
    name: 'numberLine-fraction',
    skill: 'fractions',
    config: {
      type: 'numberLine',
      min: 0,
      max: 8,
      denominator: 4,
      a: 1,
      challenge: {
        prompt: 'Find the fraction that equals 1.25.',
        success: 'Five quarters is one whole and one more quarter.',
        a: 5,
      },
    },
  },
  {
    name: 'placeValue-hundredths',
    skill: 'fractions',
    config: {
      type: 'placeValue',
      places: 'hundredths',
      start: 2.97,
      challenge: {
        prompt: 'Build 3.05.',
        success: 'The 0 holds the tenths place open.',
        value: 3.05,
      },
    },
  },
  {
    name: 'fractionBars-add',
    skill: 'fractions',
    config: {
      type: 'fractionBars',
      first: [1, 2],
      second: [1, 3],
      operation: 'add',
      adjustable: ['firstSplit', 'secondSplit'],
      challenge: {
        prompt: 'Cut both bars until their pieces match.',
        success: 'Pieces of the same size can be counted together.',
        result: '5/6',
      },
    },
  },
  {
    name: 'fractionBars-compare',
    skill: 'fractions',
    config: {
      type: 'fractionBars',
      first: [2, 8],
      second: [3, 4],
      challenge: {
        prompt: 'Shade the same amount as the yellow bar.',
        success: 'Each quarter is worth two eighths.',
        equal: true,
      },
    },
  },
  {
    name: 'fractionBars-amount',
    skill: 'fractions',
    config: {
      type: 'fractionBars',
      first: [1, 5],
      amount: 30,
      challenge: {
        prompt: 'Which fraction of 30 is 18?',
        success: 'One fifth is 6, so three fifths is 18.',
        part: 18,
      },
    },
  },
  {
    name: 'fractionProduct',
    skill: 'fractions',
    config: {
      type: 'fractionProduct',
      width: [2, 4],
      height: [1, 3],
      challenge: {
        prompt: 'Make the green part half of the square.',
        success: '6 of the 12 pieces is one half.',
        product: '1/2',
      },
    },
  },
  {
    name: 'ratioBar-share',
    skill: 'fractions',
    config: {
      type: 'ratioBar',
      bars: [
        { label: 'Mia', units: 2 },
        { label: 'Leo', units: 3 },
      ],
      unitValue: 2,
      show: ['total', 'ratio'],
      challenge: {
        prompt: 'Share 35 stickers in the ratio 2 to 3.',
        success: 'There are 5 equal boxes, so each holds 7.',
        total: 35,
      },
    },
  },
  {
    name: 'percentBar',
    skill: 'fractions',
    config: {
      type: 'percentBar',
      whole: 60,
      percent: 25,
      challenge: {
        prompt: 'What percent of 60 is 21?',
        success: 'Every 5% is 3, and 21 is seven of those.',
        part: 21,
      },
    },
  },
  {
    name: 'percentChange',
    skill: 'fractions',
    config: {
      type: 'percentChange',
      start: 80,
      changes: [25, -25],
      adjustable: ['secondChange'],
      challenge: {
        prompt: 'Which cut undoes a 25% raise?',
        success: 'The cut acts on a bigger amount, so 20% is enough.',
        end: 80,
      },
    },
  },
  {
    name: 'motion',
    skill: 'fractions',
    config: {
      type: 'motion',
      length: 60,
      movers: [
        { label: 'Ana', speed: 4 },
        { label: 'Ben', start: 60, speed: 6, direction: 'left' },
      ],
      maxTime: 10,
      timeUnit: 'seconds',
      showGraph: true,
      challenge: {
        prompt: 'When do the cars meet?',
        success: 'The gap closes by 10 meters every second.',
        gap: 0,
      },
    },
  },
  {
    name: 'tank',
    skill: 'fractions',
    config: {
      type: 'tank',
      fillTimes: [6, 12],
      maxTime: 6,
      challenge: {
        prompt: 'How long do both taps take together?',
        success: 'Together they fill a quarter of the tank each minute.',
        filled: 1,
      },
    },
  },
];
