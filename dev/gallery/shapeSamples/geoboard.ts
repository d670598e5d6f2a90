import type { WidgetSample } from '../widgetSample';

export const GEOBOARD_SAMPLES: WidgetSample[] = [
  {
    name: 'geoboard-box',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'box',
      columns: 7,
      rows: 5,
      points: [
        [0, 5],
        [7, 3],
        [3, 0],
      ],
      adjustable: ['B', 'C'],
      challenge: {
        prompt: 'Can you make the triangle fill exactly half of the box?',
        success:
          'One side of the triangle is a whole side of the box, so the corners take the other half.',
        area: 17.5,
      },
    },
  },
  {
    name: 'geoboard-shape',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      points: [
        [1, 3],
        [1, 1],
        [3, 1],
        [5, 4],
      ],
      challenge: {
        prompt: 'Move the dot to make a square.',
        success: 'A square has 4 equal sides and 4 square corners.',
        name: 'square',
      },
    },
  },
  {
    name: 'geoboard-triangle',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'triangle',
      columns: 7,
      rows: 5,
      points: [
        [0, 0],
        [4, 0],
        [2, 3],
      ],
      challenge: {
        prompt: 'Move the top to the right edge and keep the area at 6.',
        success: 'The same base and height give the same area.',
        area: 6,
        offset: 7,
      },
    },
  },
  {
    name: 'geoboard-parallelogram',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'parallelogram',
      columns: 7,
      rows: 5,
      points: [
        [0, 0],
        [4, 0],
        [2, 2],
      ],
      challenge: {
        prompt: 'Make the area 16.',
        success:
          'A base of 4 needs a height of 4, however far the shape leans.',
        area: 16,
      },
    },
  },
  {
    name: 'geoboard-trapezoid',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'trapezoid',
      columns: 7,
      rows: 5,
      points: [
        [0, 0],
        [6, 0],
        [5, 3],
        [2, 3],
      ],
      adjustable: ['C', 'D'],
      challenge: {
        prompt: 'Make the area 20.',
        success: 'The area is the average of the bases times the height.',
        area: 20,
      },
    },
  },
  {
    name: 'geoboard-pythagorean',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'pythagorean',
      columns: 4,
      rows: 4,
      points: [
        [3, 0],
        [0, 2],
      ],
      adjustable: ['A', 'B'],
      challenge: {
        prompt: 'Make the long side exactly 5.',
        success: 'The squares of 9 and 16 add up to 25.',
        hypotenuse: 5,
      },
    },
  },
  {
    name: 'geoboard-point',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'coordinates',
      columns: 6,
      rows: 5,
      points: [[2, 4]],
      challenge: {
        prompt: 'Move the dot to $(4, 2)$.',
        success: 'Go across first, then up.',
        x: 4,
        y: 2,
      },
    },
  },
  {
    name: 'geoboard-midpoint',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'coordinates',
      columns: 8,
      rows: 8,
      bottomLeft: [-4, -4],
      points: [
        [-2, -1],
        [2, 3],
      ],
      challenge: {
        prompt: 'Put the midpoint at $(1, 0)$.',
        success: 'The midpoint averages each coordinate.',
        x: 1,
        y: 0,
      },
    },
  },
  {
    name: 'geoboard-slope',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'slope',
      columns: 8,
      rows: 8,
      bottomLeft: [-3, -3],
      points: [
        [1, 2],
        [4, 4],
      ],
      adjustable: ['A', 'B'],
      challenge: {
        prompt: 'Make a line that falls 1 for every 2 across.',
        success: 'A falling line has a negative slope.',
        slope: '-1/2',
      },
    },
  },
  {
    name: 'geoboard-scale',
    skill: 'geometry',
    config: {
      type: 'geoboard',
      mode: 'scale',
      columns: 9,
      rows: 6,
      points: [
        [0, 0],
        [3, 0],
        [1, 2],
      ],
      challenge: {
        prompt: 'Make the area 9 times as big.',
        success: 'Sides 3 times as long hold 9 copies.',
        factor: 3,
      },
    },
  },
];
