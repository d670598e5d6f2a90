export const SHAPE_WIDGET_VIEWS = {};
