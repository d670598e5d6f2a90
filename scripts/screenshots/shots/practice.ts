import type { Page } from '@playwright/test';
import {
  checkChoice,
  finishProblems,
  waitForDoubleTapGuard,
} from '../practiceActions';
import { tapControl, type Shot } from '../shot';

async function tapButtons(
  page: Page,
  labels: readonly string[],
): Promise<void> {
  for (const label of labels) {
    await tapControl(page, label);
  }
}

function createMissionShot(
  name: string,
  scenarioName: string,
  prepare?: Shot['prepare'],
): Shot {
  return {
    name: `practice-${name}`,
    query: `scenario=${scenarioName}`,
    async prepare(page) {
      await tapControl(
        page,
        /^(Start mission|Continue mission|Keep practicing)$/,
      );
      await prepare?.(page);
    },
  };
}

export const shots: Shot[] = [
  createMissionShot('problem', 'figure-problem'),
  createMissionShot('hint', 'figure-problem', async page => {
    await tapControl(page, 'Hint');
    await tapControl(page, /^E, /, 'radio');
  }),
  createMissionShot('solution-dialog', 'figure-problem', page =>
    tapControl(page, 'Show solution'),
  ),
  createMissionShot('solution', 'figure-problem', page =>
    tapButtons(page, ['Show solution', 'Show me', 'Show all']),
  ),
  createMissionShot('pictures', 'picture-problem', page =>
    tapControl(page, /^B, /, 'radio'),
  ),
  createMissionShot('pictures-checked', 'picture-problem', page =>
    checkChoice(page, 'B'),
  ),
  createMissionShot('keypad', 'keypad-problem', page =>
    tapButtons(page, ['1', 'Mixed number', '6', 'Fraction bar', '8']),
  ),
  createMissionShot('invalid', 'keypad-problem', page =>
    tapButtons(page, ['4', 'Fraction bar', '0', 'Check']),
  ),
  createMissionShot('correct', 'keypad-problem', page =>
    tapButtons(page, ['6', 'Fraction bar', '8', 'Check']),
  ),
  createMissionShot('incorrect', 'keypad-problem', page =>
    tapButtons(page, ['1', 'Fraction bar', '4', 'Check']),
  ),
  createMissionShot('retry', 'keypad-problem', async page => {
    await tapButtons(page, ['1', 'Fraction bar', '4', 'Check']);
    await page.getByLabel('Try again', { exact: true }).waitFor();
    await waitForDoubleTapGuard(page);
    await tapControl(page, 'Try again');
  }),
  createMissionShot('save-error', 'failing-writes', page =>
    checkChoice(page, 'B'),
  ),
  createMissionShot('deck-finished', 'deck-end', page =>
    checkChoice(page, 'B'),
  ),
  createMissionShot('summary', 'regular', page => finishProblems(page, 3)),
  {
    name: 'review-empty',
    query: 'scenario=first-day',
    prepare: page => tapControl(page, /^Review, /),
  },
  {
    name: 'review-list',
    query: 'scenario=regular',
    prepare: page => tapControl(page, /^Review, /),
  },
  {
    name: 'review-filtered',
    query: 'scenario=regular',
    async prepare(page) {
      await tapControl(page, /^Review, /);
      await page.getByRole('radio').nth(1).click();
    },
  },
];
