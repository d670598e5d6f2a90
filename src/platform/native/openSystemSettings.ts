import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

/** Opens the system page on which the user allows this app's notifications. */
export function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'android') {
    return notifee.openNotificationSettings();
  }
  return Linking.openSettings();
}
