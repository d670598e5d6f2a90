import type { WidgetSample } from './widgetSample';

export const SHAPE_WIDGET_SAMPLES: WidgetSample[] = [];
