import { expect } from '@playwright/test';
import { listTrackProblems } from '../src/catalog/problems';
import { TRACKS } from '../src/catalog/tracks';
import { test } from './fixtures';
import { listOverflows } from './overflow';

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const track of TRACKS) {
  test(`every problem and solution of ${track.id} fits a 320-point screen`, async ({
    page,
  }) => {
    const problemIds = listTrackProblems(track.id).map(({ id }) => id);

    await page.goto(`/?gallery=problems&solutions&ids=${problemIds.join()}`);
    await page.getByTestId(problemIds.at(-1)).waitFor();

    expect(await listOverflows(page)).toEqual([]);
  });
}

test('the overflow check reports a screen that is too narrow', async ({
  page,
}) => {
  const [{ id }] = listTrackProblems(TRACKS[0].id);
  await page.setViewportSize({ width: 90, height: 568 });

  await page.goto(`/?gallery=problems&solutions&ids=${id}`);
  await page.getByTestId(id).waitFor();

  expect(await listOverflows(page)).not.toEqual([]);
});
