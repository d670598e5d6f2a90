import type { Page } from '@playwright/test';
import { tapControl, type Shot } from '../shot';

async function openSettingsRow(page: Page, rowName: RegExp): Promise<void> {
  await tapControl(page, 'Settings');
  await tapControl(page, rowName);
}

async function enableReminder(page: Page): Promise<void> {
  await tapControl(page, 'Settings');
  await tapControl(page, 'Daily reminder', 'switch');
}

async function showReminderNotice(page: Page): Promise<void> {
  await enableReminder(page);
  await page.getByRole('alert').waitFor();
}

export const shots: Shot[] = [
  {
    name: 'settings-reminder-on',
    query: 'scenario=first-day',
    prepare: enableReminder,
    isFullHeight: true,
  },
  {
    name: 'settings-denied',
    query: 'scenario=notifications-denied',
    prepare: showReminderNotice,
  },
  {
    name: 'settings-save-error',
    query: 'scenario=failing-notifier',
    prepare: showReminderNotice,
  },
  {
    name: 'settings-time',
    query: 'scenario=first-day',
    prepare: page => openSettingsRow(page, /^Reminder time/),
  },
  {
    name: 'settings-reset-empty',
    query: 'scenario=first-day',
    prepare: page => openSettingsRow(page, /^Reset progress/),
  },
  {
    name: 'settings-reset-error',
    query: 'scenario=failing-writes',
    async prepare(page) {
      await openSettingsRow(page, /^Reset progress/);
      await page.getByRole('textbox').fill('reset');
      await tapControl(page, 'Erase');
    },
  },
  {
    name: 'settings-about',
    query: 'scenario=first-day',
    prepare: page => openSettingsRow(page, /^About/),
    isFullHeight: true,
  },
  {
    name: 'settings-licenses',
    query: 'scenario=first-day',
    async prepare(page) {
      await openSettingsRow(page, /^About/);
      await tapControl(page, /^Open-source licenses/);
      await tapControl(page, /^Fluent Emoji/);
    },
  },
];
