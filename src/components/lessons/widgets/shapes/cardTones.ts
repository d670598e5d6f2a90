import type { WidgetTone } from '../../../../domain/widgets/equation';

/** The tones of up to five distinct cards. */
export const CARD_TONES: WidgetTone[] = [
  'purple',
  'amber',
  'blue',
  'pink',
  'green',
];
