import { ALGEBRA_SAMPLES } from './numberSamples/algebra';
import { FRACTIONS_SAMPLES } from './numberSamples/fractions';
import { NUMBER_SENSE_SAMPLES } from './numberSamples/numberSense';
import { PATTERNS_SAMPLES } from './numberSamples/patterns';
import type { WidgetSample } from './widgetSample';

export const NUMBER_WIDGET_SAMPLES: WidgetSample[] = [
  ...NUMBER_SENSE_SAMPLES,
  ...FRACTIONS_SAMPLES,
  ...ALGEBRA_SAMPLES,
  ...PATTERNS_SAMPLES,
];
