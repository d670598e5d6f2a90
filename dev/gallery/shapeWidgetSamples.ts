import { COUNTING_SAMPLES } from './shapeSamples/counting';
import { GEOBOARD_SAMPLES } from './shapeSamples/geoboard';
import { GEOMETRY_SAMPLES } from './shapeSamples/geometry';
import { LOGIC_SAMPLES } from './shapeSamples/logic';
import { PROBABILITY_SAMPLES } from './shapeSamples/probability';
import type { WidgetSample } from './widgetSample';

export const SHAPE_WIDGET_SAMPLES: WidgetSample[] = [
  ...GEOBOARD_SAMPLES,
  ...GEOMETRY_SAMPLES,
  ...COUNTING_SAMPLES,
  ...PROBABILITY_SAMPLES,
  ...LOGIC_SAMPLES,
];
