import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/platform/native/haptics';

// The package's export map does not expose its Jest mock.
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playSelection', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers %s', (methodName, expectedType) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
