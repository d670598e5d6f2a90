import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { openSystemSettings } from '../../../src/platform/native/openSystemSettings';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

test('opens the notification settings on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openSystemSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test('opens the app settings on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
