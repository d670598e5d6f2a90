import fc from 'fast-check';
import '../../src/i18n';

fc.configureGlobal({ seed: 20270109, numRuns: 100 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-render-html warns about frequent updates while performance.now() is near 0.
beforeAll(() => jest.advanceTimersByTime(1000));
