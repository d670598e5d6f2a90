import { expect } from '@playwright/test';
import {
  checkChoice,
  waitForDoubleTapGuard,
} from '../scripts/screenshots/practiceActions';
import { tapControl } from '../scripts/screenshots/shot';
import { test } from './fixtures';

async function tapGuardedButton(page, name) {
  await page.getByRole('button', { name }).waitFor();
  await waitForDoubleTapGuard(page);
  await tapControl(page, name);
}

test('a mock test is taken across a reload and then reviewed', async ({
  page,
}) => {
  await test.step('answer two questions', async () => {
    await page.clock.setSystemTime('2027-01-09T12:00');
    await page.goto('/?scenario=first-day');
    await tapControl(page, /^Mock test/);
    await tapControl(page, 'Start test');
    await tapControl(page, /^B, /, 'radio');
    await tapControl(page, 'Next');
    await tapControl(page, /^D, /, 'radio');
    await tapControl(page, 'Pause');
    await expect(page.getByText('Test paused')).toBeVisible();
  });

  await test.step('resume after a reload and submit', async () => {
    await page.reload();
    await tapControl(page, /Resume mock test/);
    await expect(page.getByRole('radio', { name: /^D, / })).toBeChecked();
    await tapControl(page, /^All questions/);
    await tapGuardedButton(page, /^Submit test$/);
    await tapGuardedButton(page, /^Submit$/);
    await expect(page.getByLabel('23 left blank')).toBeVisible();
  });

  await test.step('read the pace', async () => {
    await tapControl(page, 'Pace', 'tab');
    await expect(page.getByLabel(/^Question \d+, .*, target/)).toHaveCount(25);
  });

  await test.step('reveal the solution of a blank', async () => {
    await tapControl(page, 'Questions', 'tab');
    await tapControl(page, 'Blank 23', 'radio');
    await tapControl(page, /^3 · .*answer hidden/);
    await tapControl(page, 'Show solution');
    await expect(page.getByRole('heading', { name: 'Solution' })).toBeVisible();
    await tapControl(page, 'Back');
    await expect(page.getByLabel(/^3 · .*the answer is/)).toBeVisible();
  });

  await test.step('retry a miss', async () => {
    await tapGuardedButton(page, /^Continue: /);
    await checkChoice(page, 'C');
    await expect(page.getByText(/^Question \d in your test$/)).toBeVisible();
    await tapControl(page, 'Close');
  });

  await test.step('reopen the result from the history', async () => {
    await tapControl(page, 'Overview', 'tab');
    await tapControl(page, 'Mock history');
    await tapControl(page, /^AMC 8, .* of 25$/);
    await expect(
      page.getByRole('heading', { name: /^Score: \d of 25$/ }),
    ).toBeVisible();
  });
});
