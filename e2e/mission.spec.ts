import { expect } from '@playwright/test';
import { finishProblems } from '../scripts/screenshots/practiceActions';
import { tapControl } from '../scripts/screenshots/shot';
import { test } from './fixtures';

test('a mission completed on a fresh install is kept across a reload', async ({
  page,
}) => {
  // Starting at noon keeps the whole test within one local date.
  await page.clock.setSystemTime(new Date('2027-01-09T12:00'));
  await page.goto('/');
  await tapControl(page, 'Choose my contest');
  await tapControl(page, /^Math Kangaroo/);
  await tapControl(page, /^Level 3/, 'radio');
  await tapControl(page, 'Practice Level 3');
  await tapControl(page, 'Start mission');
  await finishProblems(page, 5);
  await expect(page.getByLabel('New badge, Daily mission')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('5 of 5 answered today')).toBeVisible();
  await expect(page.getByLabel('1-day streak')).toBeVisible();
});
