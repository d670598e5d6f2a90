import type { WidgetSample } from '../widgetSample';

export const PATTERNS_SAMPLES: WidgetSample[] = [
  {
    name: 'numberJumps-skip',
    skill: 'patterns',
    config: {
      type: 'numberJumps',
      min: 0,
      max: 20,
      start: 2,
      jumpSize: 3,
      jumpCount: 2,
      show: 'product',
      challenge: {
        prompt: 'How many jumps land on 17?',
        success: 'From 2 to 17 is 15, which is 5 jumps of 3.',
        end: 17,
      },
    },
  },
  {
    name: 'calendar',
    skill: 'patterns',
    config: {
      type: 'calendar',
      firstWeekday: 'wednesday',
      date: 3,
      challenge: {
        prompt: 'Find the third Monday.',
        success: 'Mondays are 7 days apart: 6, 13, 20.',
        weekday: 'monday',
        occurrence: 3,
      },
    },
  },
  {
    name: 'remainderClock-power',
    skill: 'patterns',
    config: {
      type: 'remainderClock',
      cycle: { powerBase: 7 },
      challenge: {
        prompt: 'Find the last digit of $7^{22}$.',
        success:
          'Five full turns change nothing. Only the remainder 2 matters.',
        count: 22,
      },
    },
  },
  {
    name: 'remainderClock-shapes',
    skill: 'patterns',
    config: {
      type: 'remainderClock',
      cycle: { shapes: ['star', 'circle', 'triangle'] },
      count: 4,
      max: 10,
      challenge: {
        prompt: 'What is shape number 9?',
        success: 'Every third shape is a triangle.',
        count: 9,
      },
    },
  },
  {
    name: 'remainderClock-weekday',
    skill: 'patterns',
    config: {
      type: 'remainderClock',
      cycle: { startWeekday: 'wednesday' },
      challenge: {
        prompt: 'What day is it 30 days after Wednesday?',
        success: '30 days is 4 weeks and 2 days.',
        count: 30,
      },
    },
  },
  {
    name: 'functionMachine-rule',
    skill: 'patterns',
    config: {
      type: 'functionMachine',
      steps: [
        { operation: 'multiply', by: 2 },
        { operation: 'add', by: 3 },
      ],
      examples: [
        [1, 5],
        [2, 8],
        [5, 17],
      ],
      adjustable: ['firstStep', 'secondStep'],
      challenge: {
        prompt: 'Find the rule that fits the whole table.',
        success:
          'The output grows by 3 each time, so the rule multiplies by 3.',
        matchesExamples: true,
      },
    },
  },
  {
    name: 'growingPattern-matchsticks',
    skill: 'patterns',
    config: {
      type: 'growingPattern',
      pattern: 'matchstickSquares',
      stage: 2,
      challenge: {
        prompt: 'Which picture uses 16 sticks?',
        success: 'Each new square needs only 3 more sticks.',
        count: 16,
      },
    },
  },
  {
    name: 'growingPattern-staircase',
    skill: 'patterns',
    config: {
      type: 'growingPattern',
      pattern: 'staircase',
      stage: 4,
      maxStage: 8,
      pairing: true,
      challenge: {
        prompt: 'Build 6 steps, then add a flipped copy.',
        success: 'Two staircases make a 6 by 7 rectangle, so one has 21 tiles.',
        stage: 6,
        paired: true,
      },
    },
  },
];
