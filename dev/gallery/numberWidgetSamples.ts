import type { WidgetSample } from './widgetSample';

export const NUMBER_WIDGET_SAMPLES: WidgetSample[] = [
  {
    name: 'clock-elapsed',
    skill: 'number_sense',
    config: {
      type: 'clock',
      start: '2:45',
      challenge: {
        prompt:
          'A show starts at 2:45 and lasts 80 minutes. Show when it ends.',
        success: '80 minutes is one full turn and 20 minutes more.',
        time: '4:05',
      },
    },
  },
];
