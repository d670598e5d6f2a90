import { z } from 'zod';
import { NUMBER_WIDGET_SCHEMAS } from './numbers/registry';
import { SHAPE_WIDGET_SCHEMAS } from './shapes/registry';

export const widgetConfigSchema = z.discriminatedUnion('type', [
  ...NUMBER_WIDGET_SCHEMAS,
  ...SHAPE_WIDGET_SCHEMAS,
]);

export type WidgetConfig = z.output<typeof widgetConfigSchema>;

/** A config as authored, before defaults are applied. */
export type WidgetConfigInput = z.input<typeof widgetConfigSchema>;

export type WidgetType = WidgetConfig['type'];

/** Indexing a registry and this map by the same type parameter pairs an entry with its config. */
export type WidgetConfigByType = {
  [Config in WidgetConfig as Config['type']]: Config;
};
