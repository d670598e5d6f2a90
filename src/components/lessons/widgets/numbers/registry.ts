import { ClockWidget } from './ClockWidget';

export const NUMBER_WIDGET_VIEWS = { clock: ClockWidget };
