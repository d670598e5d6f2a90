import { NUMBER_WIDGET_SAMPLES } from '../../../dev/gallery/numberWidgetSamples';
import { SHAPE_WIDGET_SAMPLES } from '../../../dev/gallery/shapeWidgetSamples';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  ...NUMBER_WIDGET_SAMPLES,
  ...SHAPE_WIDGET_SAMPLES,
].map(({ name }) => ({
  name: `widget-${name}`,
  query: `gallery=widgets&sample=${name}`,
  isFullHeight: true,
}));
