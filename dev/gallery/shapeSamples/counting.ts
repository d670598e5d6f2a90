import type { WidgetSample } from '../widgetSample';

export const COUNTING_SAMPLES: WidgetSample[] = [
  {
    name: 'venn',
    skill: 'counting',
    config: {
      type: 'venn',
      labels: ['Soccer', 'Chess'],
      a: 12,
      b: 9,
      both: 2,
      total: 20,
      challenge: {
        prompt: 'Leave exactly 4 students in neither club.',
        success: 'The 5 students in both clubs were counted twice.',
        neither: 4,
      },
    },
  },
  {
    name: 'treeDiagram-outfits',
    skill: 'counting',
    config: {
      type: 'treeDiagram',
      labels: ['Shirts', 'Hats'],
      counts: [2, 2],
      challenge: {
        prompt: 'Make exactly 12 outfits.',
        success: 'Every shirt goes with every hat, so the choices multiply.',
        outcomes: 12,
      },
    },
  },
  {
    name: 'treeDiagram-medals',
    skill: 'counting',
    config: {
      type: 'treeDiagram',
      labels: ['Gold', 'Silver', 'Bronze'],
      counts: [3],
      pool: 'Runners',
      challenge: {
        prompt: 'How many runners give 24 results?',
        success: 'Each medal leaves one runner fewer for the next.',
        outcomes: 24,
      },
    },
  },
  {
    name: 'latticePaths',
    skill: 'counting',
    config: {
      type: 'latticePaths',
      columns: 3,
      rows: 2,
      challenge: {
        prompt: 'Close one corner so that exactly 4 routes are left.',
        success: 'Each corner adds the routes from its left and from below.',
        paths: 4,
        blockedCount: 1,
      },
    },
  },
  {
    name: 'pairGraph-handshakes',
    skill: 'counting',
    config: {
      type: 'pairGraph',
      count: 4,
      challenge: {
        prompt: 'How many people make 15 handshakes?',
        success: 'The sixth person shakes 5 new hands.',
        result: 15,
      },
    },
  },
  {
    name: 'pairGraph-diagonals',
    skill: 'counting',
    config: {
      type: 'pairGraph',
      mode: 'diagonals',
      count: 5,
      challenge: {
        prompt: 'Find the shape with 14 diagonals.',
        success: 'Each of 7 corners has 4, and each diagonal has two ends.',
        result: 14,
      },
    },
  },
  {
    name: 'pairGraph-row',
    skill: 'counting',
    config: {
      type: 'pairGraph',
      mode: 'row',
      count: 4,
      gapLength: 3,
      challenge: {
        prompt: 'Build a fence that is 18 long.',
        success: '6 gaps need 7 posts.',
        length: 18,
      },
    },
  },
  {
    name: 'pairGraph-ring',
    skill: 'counting',
    config: {
      type: 'pairGraph',
      mode: 'ring',
      count: 4,
      challenge: {
        prompt: 'Make 7 gaps.',
        success: 'A ring has as many gaps as posts.',
        result: 7,
      },
    },
  },
  {
    name: 'pairGraph-cuts',
    skill: 'counting',
    config: {
      type: 'pairGraph',
      mode: 'cuts',
      count: 2,
      challenge: {
        prompt: 'Make 6 pieces.',
        success: '5 cuts make 6 pieces.',
        result: 6,
      },
    },
  },
  {
    name: 'organizedList-teams',
    skill: 'counting',
    config: {
      type: 'organizedList',
      cards: 'ABCD',
      size: 2,
      kind: 'teams',
      favorable: ['AB', 'AC', 'AD'],
      challenge: {
        prompt: 'Find every team of two. Teams with A turn green.',
        success: 'A is on 3 of the 6 teams.',
        found: 6,
      },
    },
  },
  {
    name: 'organizedList-dividers',
    skill: 'counting',
    config: {
      type: 'organizedList',
      cards: '***|',
      size: 4,
      challenge: {
        prompt: 'Share 3 marbles between two friends in every way.',
        success: 'The divider has 4 places to go.',
        found: 4,
      },
    },
  },
];
