import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { existsSync } from 'node:fs';
import {
  notifier,
  registerBackgroundEventHandler,
} from '../../../src/platform/native/notifier';
import { setTimeZone } from '../../support/timeZone';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER_TEXT = "Time for today's 5 problems";

async function scheduleReminder(timeHHmm = '17:30') {
  const id = await notifier.scheduleDaily(timeHHmm, REMINDER_TEXT);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { id, notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', 'denied'],
  ['NOT_DETERMINED', 'denied'],
])('requestPermission maps %s to %s', async (statusName, expectedStatus) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await notifier.requestPermission()).toBe(expectedStatus);
});

test('getPermission reports an authorized app as granted', async () => {
  expect(await notifier.getPermission()).toBe('granted');
});

test('getPermission does not prompt', async () => {
  await notifier.getPermission();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('getPermission reports a blocked channel as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifier.getPermission()).toBe('denied');
});

test('scheduleDaily reuses one notification id', async () => {
  const first = await scheduleReminder('08:00');
  const second = await scheduleReminder('19:15');

  expect(second.notification.id).toBe(first.id);
});

test('scheduleDaily uses an inexact daily alarm', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    type: TriggerType.TIMESTAMP,
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['2027-01-09T17:29:59', '2027-01-09T17:30:00'],
  ['2027-01-09T17:30:00', '2027-01-10T17:30:00'],
  ['2027-12-31T23:00:00', '2028-01-01T17:30:00'],
])('at %s, a 17:30 reminder starts at %s', async (now, expectedStart) => {
  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(new Date(now));

  const { trigger } = await scheduleReminder('17:30');

  expect(new Date(trigger.timestamp)).toEqual(new Date(expectedStart));
});

test('the notification shows the given text', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.body).toBe(REMINDER_TEXT);
});

test('the notification uses a named Android channel', async () => {
  const { notification } = await scheduleReminder();

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: notification.android.channelId,
      name: 'Daily reminder',
    }),
  );
});

test('the small icon exists in the Android project', async () => {
  const { notification } = await scheduleReminder();
  const iconPath = `android/app/src/main/res/drawable-mdpi/${notification.android.smallIcon}.png`;

  expect(existsSync(iconPath)).toBe(true);
});

test('scheduleDaily rejects when notifee rejects', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('Trigger failed'),
  );

  await expect(scheduleReminder()).rejects.toThrow('Trigger failed');
});

test('cancel removes the notification with the given id', async () => {
  const { id } = await scheduleReminder();

  await notifier.cancel(id);

  expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
});

test('the background handler resolves, which ends the headless task', async () => {
  registerBackgroundEventHandler();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await expect(handleEvent()).resolves.toBeUndefined();
});
