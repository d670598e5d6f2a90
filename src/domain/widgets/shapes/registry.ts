export const SHAPE_WIDGET_SCHEMAS = [] as const;

export const SHAPE_WIDGET_MODELS = {};
