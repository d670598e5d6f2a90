import type { WidgetTone } from '../equation';

export const MARBLE_COLORS = ['purple', 'yellow', 'green'] as const;
export type MarbleColor = (typeof MARBLE_COLORS)[number];

export const MARBLE_TONES: Record<MarbleColor, WidgetTone> = {
  purple: 'purple',
  yellow: 'amber',
  green: 'green',
};

/** Lists one element for each marble, grouped by color in the order of `colorOrder`. */
export function listMarbles(
  counts: Record<MarbleColor, number>,
  colorOrder: readonly MarbleColor[] = MARBLE_COLORS,
): MarbleColor[] {
  return colorOrder.flatMap(color =>
    Array.from({ length: counts[color] }, () => color),
  );
}
