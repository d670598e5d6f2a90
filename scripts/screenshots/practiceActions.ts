import type { Page } from '@playwright/test';
import { tapControl } from './shot';

/** Exceeds the interval in which the app's double-tap guard ignores a second tap. */
const DOUBLE_TAP_DELAY_MS = 450;

export async function checkChoice(page: Page, letter: string): Promise<void> {
  await tapControl(page, new RegExp(`^${letter}, `), 'radio');
  await tapControl(page, 'Check');
}

export function waitForDoubleTapGuard(page: Page): Promise<void> {
  return page.waitForTimeout(DOUBLE_TAP_DELAY_MS);
}

export async function leaveFeedback(page: Page): Promise<void> {
  const nextButton = page.getByRole('button', {
    name: /^(Next problem|Finish)$/,
  });
  await nextButton.waitFor();
  await waitForDoubleTapGuard(page);
  await nextButton.click();
}

/** Answers the next `problemCount` multiple-choice problems with C, and moves on from each. */
export async function finishProblems(
  page: Page,
  problemCount: number,
): Promise<void> {
  for (let problemIndex = 0; problemIndex < problemCount; problemIndex += 1) {
    await checkChoice(page, 'C');
    await leaveFeedback(page);
  }
}
