import type { WidgetSample } from '../widgetSample';

export const LOGIC_SAMPLES: WidgetSample[] = [
  {
    name: 'worstCaseDraw',
    skill: 'logic',
    config: {
      type: 'worstCaseDraw',
      purple: 4,
      yellow: 3,
      green: 2,
      challenge: {
        prompt: 'Pick just enough marbles to be sure of a matching pair.',
        success: 'With 3 colors, the fourth marble has to match.',
        fewestDraws: 4,
      },
    },
  },
  {
    name: 'arrangement',
    skill: 'logic',
    config: {
      type: 'arrangement',
      items: ['Ava', 'Ben', 'Cleo'],
      slots: ['First', 'Second', 'Third'],
      clues: [
        {
          text: 'Cleo is ahead of Ava.',
          rule: 'before',
          item: 'Cleo',
          other: 'Ava',
        },
        {
          text: 'Ava is not last.',
          rule: 'notAt',
          item: 'Ava',
          positions: [3],
        },
      ],
      challenge: {
        prompt: 'Make both clues true.',
        success: 'Ava is not first and not last, so she is second.',
        complete: true,
      },
    },
  },
  {
    name: 'numberGrid-triangle',
    skill: 'logic',
    config: {
      type: 'numberGrid',
      layout: 'triangle',
      numbers: [1, 2, 3, 4, 5, 6],
      challenge: {
        prompt: 'Make every side add up to 9.',
        success: 'Corners count twice, so the smallest numbers go there.',
        sum: 9,
      },
    },
  },
  {
    name: 'numberGrid-cross',
    skill: 'logic',
    config: {
      type: 'numberGrid',
      layout: 'cross',
      numbers: [1, 2, 3, 5, 4],
      fixed: [3],
      challenge: {
        prompt: 'Make both lines add up to 9.',
        success: 'Pair a small number with a big one.',
        sum: 9,
      },
    },
  },
  {
    name: 'numberGrid-square',
    skill: 'logic',
    config: {
      type: 'numberGrid',
      layout: 'square',
      numbers: [2, 9, 6, 7, 5, 1, 4, 8, 3],
      fixed: [2, 5, 6],
      challenge: {
        prompt: 'Make every line add up to 15.',
        success: 'Numbers across from each other add up to 10.',
        sum: 15,
      },
    },
  },
  {
    name: 'numberGrid-wall',
    skill: 'logic',
    config: {
      type: 'numberGrid',
      layout: 'wall',
      numbers: [5, 1, 3],
      challenge: {
        prompt: 'Make the top brick 14.',
        success: 'The middle brick counts twice.',
        sum: 14,
      },
    },
  },
  {
    name: 'routeGraph-shortest',
    skill: 'logic',
    config: {
      type: 'routeGraph',
      nodes: { A: [0, 1], B: [2, 2], C: [2, 0], D: [4, 1] },
      edges: [
        ['A', 'B', 2],
        ['A', 'C', 6],
        ['B', 'C', 1],
        ['B', 'D', 7],
        ['C', 'D', 3],
      ],
      start: 'A',
      end: 'D',
      challenge: {
        prompt: 'Find the shortest route from A to D.',
        success: 'The shortest route does not have the fewest roads.',
        shortest: true,
      },
    },
  },
  {
    name: 'routeGraph-oneStroke',
    skill: 'logic',
    config: {
      type: 'routeGraph',
      nodes: { A: [0, 0], B: [2, 0], C: [2, 2], D: [0, 2], E: [1, 3] },
      edges: [
        ['A', 'B'],
        ['B', 'C'],
        ['C', 'D'],
        ['D', 'A'],
        ['C', 'E'],
        ['D', 'E'],
      ],
      showDegrees: true,
      challenge: {
        prompt: 'Trace every line exactly once.',
        success: 'You start at one odd dot and end at the other.',
        allEdges: true,
      },
    },
  },
];
