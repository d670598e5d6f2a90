import type { Page } from '@playwright/test';

/** One screen in one state. Each module in shots/ exports a `shots` array. */
export interface Shot {
  name: string;
  /** The preview's query string, such as `scenario=regular`. Omit it for a fresh install. */
  query?: string;
  /** Drives the app from its first screen to the state to capture. */
  prepare?(page: Page): Promise<void>;
  /** Extends the viewport until the main scroll view shows all of its content. */
  isFullHeight?: boolean;
  /** The console error that this state causes on purpose. */
  expectedError?: RegExp;
}

/** Taps the control whose accessible name is `name`, or matches it if it is a pattern. */
export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  const control = page.getByRole(role, { name, exact: true }).first();
  await control.waitFor();
  // Playwright would wait for the overlay too, but it scrolls between its attempts.
  await page
    .getByTestId('double-tap-overlay')
    .last()
    .waitFor({ state: 'detached' });
  await control.click();
}
