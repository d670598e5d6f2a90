import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getArtSvg, type ArtName } from '../../catalog/art';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { VectorImage } from './VectorImage';

interface ArtworkProps {
  /** A file name in assets/art, such as `emblem-moems` or `badge-weekly`. */
  name: ArtName;
  /** The width and height on a phone. */
  size: number;
}

/** A decorative picture, hidden from screen readers. */
export function Artwork({ name, size }: ArtworkProps): ReactElement {
  const { layoutScale } = useScreenMetrics();
  const scaledSize = size * layoutScale;
  return (
    <View aria-hidden>
      <VectorImage
        svg={getArtSvg(name)}
        width={scaledSize}
        height={scaledSize}
      />
    </View>
  );
}
