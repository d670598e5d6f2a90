import { Pattern, Rect } from 'react-native-svg';
import { render, screen } from '@testing-library/react-native';
import { VectorImage } from '../../../src/components/common/VectorImage';

const svg =
  '<svg viewBox="0 0 8 8"><defs><pattern id="hatch" width="8" height="8"/></defs><rect fill="url(#hatch)"/></svg>';

test('two copies of an image each refer to a pattern of their own', () => {
  render(
    <>
      <VectorImage svg={svg} width={8} height={8} />
      <VectorImage svg={svg} width={8} height={8} />
    </>,
  );

  const patternIds = screen
    .UNSAFE_getAllByType(Pattern)
    .map(pattern => pattern.props.id);
  const fills = screen.UNSAFE_getAllByType(Rect).map(rect => rect.props.fill);
  expect(new Set(patternIds).size).toBe(2);
  expect(fills).toEqual(patternIds.map(id => `url(#${id})`));
});
