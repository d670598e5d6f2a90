import fc from 'fast-check';
import '../../src/i18n';
import { resetTimeZone } from './timeZone';

// Every test file starts in the same time zone and at the same instant on any machine.
resetTimeZone();
afterEach(resetTimeZone);
jest.setSystemTime(new Date('2027-01-09T16:00:00Z'));

fc.configureGlobal({ seed: 20270109, numRuns: 100 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-render-html warns about frequent updates while performance.now() is near 0.
beforeAll(() => jest.advanceTimersByTime(1000));
