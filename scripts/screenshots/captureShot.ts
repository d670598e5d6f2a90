import type { Browser, Page } from '@playwright/test';
import type { Device } from './devices';
import type { Shot } from './shot';

const ACTION_TIMEOUT_MS = 30000;
const LAYOUT_DELAY_MS = 400;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** Returns a PNG of `shot` on `device`. Throws if the page logs an error. */
export async function captureShot(
  browser: Browser,
  previewUrl: string,
  shot: Shot,
  device: Device,
): Promise<Buffer> {
  const { width, height, fontScale, insets } = device;
  const page = await browser.newPage({
    viewport: { width, height },
    reducedMotion: 'reduce',
  });
  const errorMessages: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error =>
    errorMessages.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !shot.expectedError?.test(message.text())
    ) {
      errorMessages.push(message.text());
    }
  });

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(`${previewUrl}?fontScale=${fontScale}&${shot.query ?? ''}`);
    await page.locator('#root [dir=auto]').first().waitFor();
    await shot.prepare?.(page);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    // A taller landscape viewport would become a portrait one.
    if (shot.isFullHeight && height > width) {
      await page.setViewportSize({
        width,
        height: height + (await measureHiddenHeight(page)),
      });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    const image = await page.screenshot();
    if (errorMessages.length === 0) {
      return image;
    }
  } catch (error) {
    errorMessages.push(String(error));
  } finally {
    await page.close();
  }
  throw new Error(errorMessages.join('\n'));
}
