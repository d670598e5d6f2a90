/**
 * Returns "<test id>: <text>" for each piece of text or drawing that is wider than
 * the box that holds it, inside the elements that have a test id. A formula
 * that has to scroll sideways counts too.
 */
export async function listOverflows(page) {
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(() => {
    // A corner mark intentionally overflows its choice by 4 points.
    const TOLERANCE = 4.5;
    const overflows = [];
    for (const element of document.querySelectorAll('[data-testid] div')) {
      if (
        element.clientWidth > 0 &&
        element.scrollWidth > element.clientWidth + TOLERANCE
      ) {
        overflows.push(
          `${element.closest('[data-testid]').dataset.testid}: ${element.textContent.slice(0, 60)}`,
        );
      }
    }
    return [...new Set(overflows)];
  });
}
