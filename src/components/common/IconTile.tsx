import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorPair } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  icon: IconGlyph;
  tone: ColorPair;
  /** The width and height on a phone. */
  size?: number;
}

export function IconTile({
  icon,
  tone,
  size = 44,
}: IconTileProps): ReactElement {
  const { layoutScale } = useScreenMetrics();
  const side = size * layoutScale;
  const tileStyle = {
    width: side,
    height: side,
    borderRadius: side / 3,
    backgroundColor: tone.tint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon glyph={icon} size={size * 0.54} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
