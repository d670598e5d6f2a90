import type { WidgetSample } from '../widgetSample';

export const NUMBER_SENSE_SAMPLES: WidgetSample[] = [
  {
    name: 'numberLine-halfway',
    skill: 'number_sense',
    config: {
      type: 'numberLine',
      min: 0,
      max: 10,
      a: 2,
      b: 6,
      show: 'halfway',
      adjustable: ['b'],
      challenge: {
        prompt: 'Move the blue dot so that 5 is halfway.',
        success: '2 and 8 are both 3 steps from 5.',
        halfway: 5,
      },
    },
  },
  {
    name: 'numberLine-negative',
    skill: 'number_sense',
    config: {
      type: 'numberLine',
      min: -10,
      max: 10,
      a: -2,
      b: 4,
      show: 'distance',
      challenge: {
        prompt: 'Put the dots 9 apart.',
        success: 'It is 5 steps up to 0, then 4 more.',
        distance: 9,
      },
    },
  },
  {
    name: 'numberJumps-posts',
    skill: 'counting',
    config: {
      type: 'numberJumps',
      min: 0,
      max: 12,
      start: 0,
      jumpSize: 2,
      jumpCount: 3,
      show: 'posts',
      challenge: {
        prompt: 'Build a fence 10 long. Count the posts.',
        success: 'There is always one more post than gaps.',
        end: 10,
      },
    },
  },
  {
    name: 'placeValue-tens',
    skill: 'number_sense',
    config: {
      type: 'placeValue',
      start: 23,
      challenge: {
        prompt: 'Change 23 into 32.',
        success: 'The same digits in new places make a new number.',
        value: 32,
      },
    },
  },
  {
    name: 'digitCards',
    skill: 'number_sense',
    config: {
      type: 'digitCards',
      numbers: [13, 57],
      operation: 'add',
      challenge: {
        prompt: 'Make the largest sum you can.',
        success: 'The biggest digits belong in the tens places.',
        value: 124,
        extreme: 'largest',
      },
    },
  },
  {
    name: 'coins',
    skill: 'number_sense',
    config: {
      type: 'coins',
      values: [25, 10, 5, 1],
      challenge: {
        prompt: 'Make 41¢ with the fewest coins.',
        success: 'Starting with the biggest coin takes only 4 coins.',
        total: 41,
        fewest: true,
      },
    },
  },
  {
    name: 'clock',
    skill: 'number_sense',
    config: {
      type: 'clock',
      start: '2:45',
      challenge: {
        prompt: 'A show starts at 2:45 and lasts 80 minutes. When does it end?',
        success: '80 minutes is one full turn and 20 minutes more.',
        time: '4:05',
      },
    },
  },
  {
    name: 'areaModel-array',
    skill: 'number_sense',
    config: {
      type: 'areaModel',
      rows: 2,
      columns: 3,
      challenge: {
        prompt: 'Make a rectangle of 24 squares.',
        success: 'Rows times columns counts every square.',
        area: 24,
      },
    },
  },
  {
    name: 'areaModel-split',
    skill: 'number_sense',
    config: {
      type: 'areaModel',
      rows: 7,
      columns: 13,
      maxRows: 7,
      maxColumns: 13,
      columnSplit: 6,
      adjustable: ['columnSplit'],
      challenge: {
        prompt: 'Slide the cut so that the purple part is 70.',
        success: '70 and 21 are easy to add.',
        columnSplit: 10,
      },
    },
  },
  {
    name: 'factorPairs',
    skill: 'number_sense',
    config: {
      type: 'factorPairs',
      tileCount: 18,
      columns: 4,
      challenge: {
        prompt: 'Find every rectangle that uses all 18 tiles.',
        success: 'Three pairs give six factors.',
        allPairs: true,
      },
    },
  },
  {
    name: 'factorTree-single',
    skill: 'number_sense',
    config: {
      type: 'factorTree',
      numbers: [60],
      challenge: {
        prompt: 'Split 60 until only primes are left.',
        success: 'Every tree for 60 ends in the same primes. Try another!',
        complete: true,
      },
    },
  },
  {
    name: 'factorTree-pair',
    skill: 'number_sense',
    config: {
      type: 'factorTree',
      numbers: [24, 36],
      challenge: {
        prompt: 'Break both numbers into primes.',
        success: 'They share 2, 2 and 3, which make 12.',
        complete: true,
      },
    },
  },
  {
    name: 'hundredChart',
    skill: 'number_sense',
    config: {
      type: 'hundredChart',
      count: 60,
      divisors: [4, 5],
      adjustable: ['secondDivisor'],
      challenge: {
        prompt: 'Make the two colors first meet at 12.',
        success: 'After that they meet at every multiple of 12.',
        lcm: 12,
      },
    },
  },
  {
    name: 'remainderClock-divisors',
    skill: 'number_sense',
    config: {
      type: 'remainderClock',
      cycle: { divisors: [3, 5] },
      challenge: {
        prompt: 'Point the hands at 2 and 3.',
        success: 'This happens again every 15 numbers.',
        remainder: 2,
        secondRemainder: 3,
      },
    },
  },
];
