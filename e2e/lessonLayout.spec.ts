import { expect } from '@playwright/test';
import { CONCEPT_SUMMARIES } from '../src/catalog/concepts';
import { SKILLS } from '../src/types/content';
import { test } from './fixtures';
import { listOverflows } from './overflow';

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const skill of SKILLS) {
  test(`every ${skill} lesson fits a 320-point screen`, async ({ page }) => {
    const conceptIds = CONCEPT_SUMMARIES.filter(
      concept => concept.skill === skill,
    ).map(({ id }) => id);

    await page.goto(`/?gallery=lessons&ids=${conceptIds.join()}`);
    await page.getByTestId(conceptIds.at(-1)).waitFor();

    expect(await listOverflows(page)).toEqual([]);
  });
}
