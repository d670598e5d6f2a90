import type { WidgetSample } from '../widgetSample';

export const GEOMETRY_SAMPLES: WidgetSample[] = [
  {
    name: 'tileGrid-perimeter',
    skill: 'geometry',
    config: {
      type: 'tileGrid',
      rows: ['.....', '.ooo.', '.o...', '.....'],
      show: 'perimeter',
      challenge: {
        prompt: 'Use 6 tiles and keep the distance around at 10.',
        success: 'Filling in a corner adds tiles but no distance.',
        count: 6,
        perimeter: 10,
      },
    },
  },
  {
    name: 'tileGrid-count',
    skill: 'geometry',
    config: {
      type: 'tileGrid',
      rows: ['XXo..', 'oo...'],
      challenge: {
        prompt: 'Show 8 tiles.',
        success: 'The last number you say tells how many.',
        count: 8,
      },
    },
  },
  {
    name: 'tileGrid-fraction',
    skill: 'geometry',
    config: {
      type: 'tileGrid',
      rows: ['_oo_', '....', '....', '_.._'],
      show: 'fraction',
      challenge: {
        prompt: 'Shade one third.',
        success: '4 is one third of 12.',
        fraction: '1/3',
      },
    },
  },
  {
    name: 'angles-triangle',
    skill: 'geometry',
    config: {
      type: 'angles',
      mode: 'triangle',
      a: 70,
      b: 50,
      challenge: {
        prompt: 'Make the green angle a right angle.',
        success: 'The other two angles share the remaining 90 degrees.',
        c: 90,
      },
    },
  },
  {
    name: 'angles-line',
    skill: 'geometry',
    config: {
      type: 'angles',
      a: 50,
      challenge: {
        prompt: 'Make the two angles equal.',
        success: 'Two right angles make a straight line.',
        a: 90,
      },
    },
  },
  {
    name: 'angles-parallel',
    skill: 'geometry',
    config: {
      type: 'angles',
      mode: 'parallel',
      challenge: {
        prompt: 'Make the yellow angles 70 degrees.',
        success: 'Both crossings always have the same angles.',
        b: 70,
      },
    },
  },
  {
    name: 'angles-polygon',
    skill: 'geometry',
    config: {
      type: 'angles',
      mode: 'polygon',
      sides: 5,
      challenge: {
        prompt: 'Find the shape whose angles add up to 1080 degrees.',
        success: '8 sides make 6 triangles.',
        angleSum: 1080,
      },
    },
  },
  {
    name: 'circleSector',
    skill: 'geometry',
    config: {
      type: 'circleSector',
      radius: 6,
      angle: 60,
      adjustable: ['angle'],
      challenge: {
        prompt: 'Make a slice with area $12\\pi$.',
        success: 'A third of the turn has a third of the area.',
        area: 12,
      },
    },
  },
  {
    name: 'mirror-vertical',
    skill: 'geometry',
    config: {
      type: 'mirror',
      rows: ['X...', 'XX..', '.X..', 'X...'],
      challenge: {
        prompt: 'Finish the butterfly.',
        success: 'Each square and its twin are equally far from the line.',
        complete: true,
      },
    },
  },
  {
    name: 'mirror-quarterTurn',
    skill: 'geometry',
    config: {
      type: 'mirror',
      rows: ['..XX.', '..X..', '.....', '.....', '.....'],
      symmetry: 'quarterTurn',
      challenge: {
        prompt: 'Finish the pinwheel.',
        success: 'It looks the same after every quarter turn.',
        complete: true,
      },
    },
  },
  {
    name: 'paperFold',
    skill: 'geometry',
    config: {
      type: 'paperFold',
      folds: ['vertical', 'horizontal'],
      challenge: {
        prompt: 'Punch holes to match the goal.',
        success: 'Each fold works like a mirror.',
        pattern: ['o..o', '.oo.', '.oo.', 'o..o'],
      },
    },
  },
  {
    name: 'cubeStack-hidden',
    skill: 'geometry',
    config: {
      type: 'cubeStack',
      heights: [
        [2, 1],
        [0, 0],
      ],
      show: 'hidden',
      challenge: {
        prompt: 'Hide exactly one cube.',
        success: 'A cube that you cannot see still counts.',
        hidden: 1,
      },
    },
  },
  {
    name: 'cubeStack-count',
    skill: 'geometry',
    config: {
      type: 'cubeStack',
      heights: [[2, 1, 1]],
      challenge: {
        prompt: 'Build with 6 cubes.',
        success: 'Count one floor at a time.',
        count: 6,
      },
    },
  },
  {
    name: 'cubeStack-views',
    skill: 'geometry',
    config: {
      type: 'cubeStack',
      heights: [
        [2, 1, 1],
        [1, 1, 0],
        [1, 0, 0],
      ],
      show: 'views',
      challenge: {
        prompt: 'Match both dashed outlines.',
        success: 'Each view shows only the tallest stack in each line.',
        front: [3, 2, 1],
        side: [1, 2, 3],
      },
    },
  },
  {
    name: 'cuboid-surface',
    skill: 'geometry',
    config: {
      type: 'cuboid',
      length: 4,
      width: 2,
      height: 1,
      maxSize: 4,
      show: 'surface',
      challenge: {
        prompt: 'Keep the volume at 8 with only 24 squares outside.',
        success: 'A cube needs the least wrapping.',
        volume: 8,
        surface: 24,
      },
    },
  },
  {
    name: 'cuboid-painted',
    skill: 'geometry',
    config: {
      type: 'cuboid',
      length: 3,
      width: 3,
      height: 3,
      maxSize: 4,
      show: 'painted',
      challenge: {
        prompt: 'The outside is painted. Hide 8 unpainted cubes inside.',
        success: 'The inside is 2 shorter in every direction.',
        unpainted: 8,
      },
    },
  },
];
