import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useFontScale } from '../../../src/platform/native/useFontScale';

test('follows a change of the system text size', () => {
  const { result } = renderHook(useFontScale);

  act(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.6 } }),
  );

  expect(result.current).toBe(1.6);
});
