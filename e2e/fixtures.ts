import { test as baseTest, expect } from '@playwright/test';

/** A test that also fails on a console error, or on a request outside the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errorMessages = [];
    const externalUrls = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on(
      'console',
      message =>
        message.type() === 'error' && errorMessages.push(message.text()),
    );
    page.on(
      'request',
      request =>
        !request.url().startsWith(baseURL) && externalUrls.push(request.url()),
    );

    await runTest(page);

    expect(errorMessages).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
