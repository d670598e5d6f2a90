import type { WidgetSample } from '../widgetSample';

export const PROBABILITY_SAMPLES: WidgetSample[] = [
  {
    name: 'outcomeTable',
    skill: 'probability',
    config: {
      type: 'outcomeTable',
      target: 4,
      simulation: true,
      challenge: {
        prompt: 'Find the most likely sum, then add some tries.',
        success: '6 of the 36 rolls make 7. Real tries land near that.',
        target: 7,
        simulated: true,
      },
    },
  },
  {
    name: 'marbleBag-likelihood',
    skill: 'probability',
    config: {
      type: 'marbleBag',
      purple: 1,
      yellow: 3,
      challenge: {
        prompt: 'Make purple likely.',
        success: 'Purple is likely when more than half are purple.',
        likelihood: 'likely',
      },
    },
  },
  {
    name: 'marbleBag-complement',
    skill: 'probability',
    config: {
      type: 'marbleBag',
      purple: 8,
      yellow: 7,
      green: 5,
      show: 'complement',
      challenge: {
        prompt: 'Make the chance of not purple $\\frac{3}{4}$.',
        success: 'The two chances add up to 1.',
        complement: '3/4',
      },
    },
  },
  {
    name: 'probabilityTree',
    skill: 'probability',
    config: {
      type: 'probabilityTree',
      purple: 3,
      yellow: 2,
      event: 'same',
      adjustable: ['purple', 'replacement'],
      challenge: {
        prompt:
          'Keep the first marble out. Make the chance of a match $\\frac{1}{3}$.',
        success: 'The second pick has one marble fewer to choose from.',
        probability: '1/3',
        replacement: false,
      },
    },
  },
];
