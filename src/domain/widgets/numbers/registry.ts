import { clockModel, clockSchema } from './clock';

export const NUMBER_WIDGET_SCHEMAS = [clockSchema] as const;

export const NUMBER_WIDGET_MODELS = { clock: clockModel };
