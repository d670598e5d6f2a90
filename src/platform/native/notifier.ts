import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { colors } from '../../config/theme';
import type { Notifier, PermissionStatus } from '../adapters';
import { clock } from './clock';
import { getNextOccurrence } from './timeOfDay';

/** Scheduling an existing id replaces its trigger, so at most one reminder exists. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

async function getPermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  // Android users can block the channel while the app itself stays authorized.
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isAuthorized && !isChannelBlocked ? 'granted' : 'denied';
}

export const notifier: Notifier = {
  async requestPermission() {
    const settings = await notifee.requestPermission({
      alert: true,
      sound: true,
      badge: false,
      carPlay: false,
    });
    return getPermissionStatus(settings);
  },

  async getPermission() {
    return getPermissionStatus(await notifee.getNotificationSettings());
  },

  async scheduleDaily(timeHHmm, text) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18next.t('common:dailyReminder'),
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    return notifee.createTriggerNotification(
      {
        id: NOTIFICATION_ID,
        body: text,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: colors.primary,
          // Without a press action, a tap does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrence(
          clock.getCurrentDate(),
          timeHHmm,
        ).getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        // This inexact type fires in Doze and does not need SCHEDULE_EXACT_ALARM.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel(id) {
    return notifee.cancelNotification(id);
  },
};

/** notifee requires a background handler at startup, even though no event needs handling. */
export function registerBackgroundEventHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
