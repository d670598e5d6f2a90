import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { delayNextCall } from '../../support/delayNextCall';
import {
  advanceTime,
  changeAppState,
  renderHome,
  restartApp,
  tapControl,
} from '../../support/renderApp';

async function openSettings() {
  const adapters = await renderHome('amc8-1-5');
  await tapControl('Settings');
  return adapters;
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

function toggleReminder() {
  return tapControl('Daily reminder', 'switch');
}

describe('reminder', () => {
  test('shows as on while the notifier is slow', async () => {
    const { notifier } = await openSettings();
    delayNextCall(notifier, 'requestPermission');
    await toggleReminder();
    expect(getReminderSwitch()).toBeChecked();
  });

  test('follows the last of two rapid taps', async () => {
    const { notifier } = await openSettings();
    const grantPermission = delayNextCall(notifier, 'requestPermission');
    await toggleReminder();
    await toggleReminder();
    grantPermission();
    await advanceTime(0);
    expect(getReminderSwitch()).not.toBeChecked();
    expect(notifier.scheduledNotifications).toEqual([]);
  });

  test('moves to the picked time', async () => {
    const { notifier } = await openSettings();
    await toggleReminder();
    await tapControl(/^Reminder time, 4:00\sPM/);
    await tapControl('One hour later');
    await tapControl('Done');
    expect(notifier.scheduledNotifications).toMatchObject([
      { timeHHmm: '17:00' },
    ]);
  });

  test('stays off with the save error if scheduling fails', async () => {
    const { notifier } = await openSettings();
    notifier.shouldFailScheduling = true;
    await toggleReminder();
    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  test('is off with the note after a launch without permission', async () => {
    const adapters = await openSettings();
    await toggleReminder();
    adapters.notifier.permission = 'denied';
    await restartApp(adapters);
    await tapControl('Settings');
    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

describe('permission note', () => {
  async function denyPermission() {
    const adapters = await openSettings();
    adapters.notifier.permission = 'denied';
    await toggleReminder();
    return adapters;
  }

  test('opens the system settings', async () => {
    const { openSystemSettings } = await denyPermission();
    await tapControl('Open system settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('disappears on returning with permission', async () => {
    const { notifier } = await denyPermission();
    notifier.permission = 'granted';
    await changeAppState('active');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('turning haptics off silences later selections', async () => {
  const { haptics } = await openSettings();
  await tapControl('Haptics', 'switch');
  haptics.playSelection.mockClear();
  await toggleReminder();
  expect(haptics.playSelection).not.toHaveBeenCalled();
});

describe('reset', () => {
  async function submitConfirmation(text) {
    await tapControl(/^Reset progress/);
    const field = screen.getByLabelText('Type RESET to confirm');
    fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing');
    await advanceTime(0);
  }

  test('refuses another word', async () => {
    await openSettings();
    await submitConfirmation('rest');
    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  test('offers a retry after a failed write', async () => {
    const { storage } = await openSettings();
    storage.failWrites = true;
    await submitConfirmation('Reset');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Erase' })).toBeEnabled();
  });
});

test('About shows the version in package.json', async () => {
  await openSettings();
  await tapControl(/^About/);
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('a license expands to its text', async () => {
  await openSettings();
  await tapControl(/^About/);
  await tapControl(/^Open-source licenses/);
  await tapControl(/^Fluent Emoji/);
  expect(
    screen.getByText('Copyright (c) Microsoft Corporation.'),
  ).toBeOnTheScreen();
});
