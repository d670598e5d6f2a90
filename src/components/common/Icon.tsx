import type { ReactElement } from 'react';
import { View } from 'react-native';
import type CheckIcon from 'lucide-react-native/icons/check';
import { colors, sizes } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';

/** A default export of `lucide-react-native/icons/<name>`. */
export type IconGlyph = typeof CheckIcon;

interface IconProps {
  glyph: IconGlyph;
  /** The size on a phone. */
  size?: number;
  color?: string;
  fill?: string;
}

export function Icon({
  glyph: Glyph,
  size = 22,
  color = colors.text,
  fill = 'none',
}: IconProps): ReactElement {
  const { layoutScale } = useScreenMetrics();
  return (
    <View aria-hidden>
      <Glyph
        size={size * layoutScale}
        color={color}
        fill={fill}
        strokeWidth={sizes.iconStrokeWidth}
      />
    </View>
  );
}
