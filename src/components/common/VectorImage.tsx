import { memo, useId, type ReactElement } from 'react';
import { SvgXml, type NumberProp } from 'react-native-svg';

const ID_REFERENCE_PATTERN = /( id="|url\(#|href="#)/g;

interface VectorImageProps {
  svg: string;
  width: NumberProp;
  height: NumberProp;
}

/** Draws `svg` with its ids prefixed, so that two images never share a gradient or pattern. */
export const VectorImage = memo(function UnmemoizedVectorImage({
  svg,
  width,
  height,
}: VectorImageProps): ReactElement {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <SvgXml
      xml={svg.replace(ID_REFERENCE_PATTERN, `$1${idPrefix}`)}
      width={width}
      height={height}
    />
  );
});
