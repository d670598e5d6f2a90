import { expect } from '@playwright/test';
import { checkChoice } from '../scripts/screenshots/practiceActions';
import { tapControl } from '../scripts/screenshots/shot';
import { test } from './fixtures';

test('a double tap on Back in a lesson does not also close the problem', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-09T12:00' });
  await page.goto('/?scenario=figure-problem');
  await tapControl(page, 'Start mission');
  await checkChoice(page, 'A');
  await tapControl(page, /Learn the idea$/);
  await page.getByText('In your problem').waitFor();
  // With time stopped, the two taps are a double tap however slow the machine is.
  await page.clock.pauseAt('2027-01-09T12:10');

  await page.getByRole('button', { name: 'Back', exact: true }).dblclick();

  await expect(page.getByLabel('Next problem')).toBeVisible();
});

test('a widget stays mounted when the tablet rotates', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.goto('/?scenario=first-day');
  await tapControl(page, /^Lessons, /);
  await tapControl(page, /^Geometry, /);
  await tapControl(page, /Shaded Regions/);
  const widgetHeading = page.getByText(/^Try it/);
  const portraitElement = await widgetHeading.elementHandle();

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect
    .poll(async () => (await widgetHeading.boundingBox()).x)
    .toBeGreaterThan(1180 / 2);

  expect(await portraitElement.isVisible()).toBe(true);
});
