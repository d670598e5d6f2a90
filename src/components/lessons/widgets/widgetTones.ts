import { colors, skillColors, tones } from '../../../config/theme';
import type { ColorPair } from '../../../config/theme';
import type { WidgetTone } from '../../../domain/widgets/equation';

export const WIDGET_TONES: Record<WidgetTone, ColorPair> = {
  purple: tones.primary,
  amber: tones.warning,
  blue: skillColors.geometry,
  green: tones.correct,
  pink: skillColors.counting,
  gray: tones.neutral,
};

interface ShadeProps {
  fill: string;
  fillOpacity: number;
}

/** SVG fills between each tone's tint and text color, light enough for labels in `colors.text`. */
export const WIDGET_SHADES: Record<WidgetTone, ShadeProps> = {
  purple: { fill: colors.primaryShade, fillOpacity: 1 },
  amber: { fill: colors.accentShade, fillOpacity: 1 },
  blue: { fill: WIDGET_TONES.blue.text, fillOpacity: 0.28 },
  green: { fill: colors.correctIcon, fillOpacity: 0.32 },
  pink: { fill: WIDGET_TONES.pink.text, fillOpacity: 0.26 },
  gray: { fill: colors.surfaceMuted, fillOpacity: 1 },
};
