import type { Page } from '@playwright/test';
import {
  checkChoice,
  finishProblems,
  waitForDoubleTapGuard,
} from '../practiceActions';
import { tapControl, type Shot } from '../shot';

interface ShotOptions extends Pick<Shot, 'prepare' | 'isFullHeight'> {
  tab?: string;
}

/** Opens the mock test intro, then its control `entryName`. */
function createShot(
  name: string,
  scenarioName: string,
  entryName: string | RegExp,
  { tab, prepare, isFullHeight }: ShotOptions,
): Shot {
  return {
    name,
    query: `scenario=${scenarioName}`,
    isFullHeight,
    async prepare(page) {
      await tapControl(page, /^Mock test/);
      await tapControl(page, entryName);
      if (tab !== undefined) {
        await tapControl(page, tab, 'tab');
      }
      await prepare?.(page);
    },
  };
}

function createResultShot(
  name: string,
  scenarioName: string,
  options: ShotOptions = {},
): Shot {
  return createShot(`result-${name}`, scenarioName, /^Last score/, options);
}

function createHistoryShot(
  name: string,
  scenarioName: string,
  options: ShotOptions = {},
): Shot {
  return createShot(`history-${name}`, scenarioName, 'Mock history', options);
}

function openFirstMiss(page: Page): Promise<void> {
  return tapControl(page, /, Missed, /);
}

async function revealFirstMiss(page: Page): Promise<void> {
  await tapControl(page, 'Show answers', 'switch');
  await openFirstMiss(page);
}

async function startRetry(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: /^Go through my/ });
  await button.waitFor();
  await waitForDoubleTapGuard(page);
  await button.click();
}

/** A landscape tablet shows the skills without a tab. */
async function showSkills(page: Page): Promise<void> {
  await page.getByText(/^Score out of/).waitFor();
  const tab = page.getByRole('tab', { name: 'Skills' });
  if (await tab.isVisible()) {
    await tab.click();
  } else {
    await page.getByLabel(/^Patterns, /).scrollIntoViewIfNeeded();
  }
}

export const shots: Shot[] = [
  createResultShot('overview', 'result'),
  createResultShot('concept', 'result', {
    isFullHeight: true,
    prepare: page => tapControl(page, /, Questions? \d.* points?/),
  }),
  createResultShot('table', 'result', { tab: 'Questions' }),
  createResultShot('table-answers', 'result-numeric', {
    tab: 'Questions',
    prepare: page => tapControl(page, 'Show answers', 'switch'),
  }),
  createResultShot('table-empty', 'result-perfect', {
    tab: 'Questions',
    prepare: page => tapControl(page, /^Missed/, 'radio'),
  }),
  createResultShot('pace', 'result', { tab: 'Pace', isFullHeight: true }),
  createResultShot('pace-5', 'result-numeric', { tab: 'Pace' }),
  createResultShot('pace-35', 'result-time-expired', { tab: 'Pace' }),
  ...[
    'first',
    'perfect',
    'zero',
    'all-blank',
    'all-fixed',
    'time-expired',
    'numeric',
  ].map(state => createResultShot(`state-${state}`, `result-${state}`)),
  createResultShot('question-offer', 'result', {
    tab: 'Questions',
    prepare: openFirstMiss,
  }),
  createResultShot('question-solution', 'result', {
    tab: 'Questions',
    prepare: revealFirstMiss,
    isFullHeight: true,
  }),
  createResultShot('question-changed', 'result', {
    tab: 'Questions',
    async prepare(page) {
      await tapControl(page, 'Show answers', 'switch');
      await tapControl(page, /^18 · /);
    },
  }),
  createResultShot('question-flagged', 'result', {
    tab: 'Questions',
    prepare: page => tapControl(page, /, Right, .*Flagged/),
  }),
  createResultShot('question-corrected', 'result-corrected', {
    tab: 'Questions',
    prepare: revealFirstMiss,
  }),
  createResultShot('retry-feedback', 'result', {
    async prepare(page) {
      await startRetry(page);
      await checkChoice(page, 'C');
    },
  }),
  createResultShot('retry-summary', 'result', {
    async prepare(page) {
      await startRetry(page);
      await finishProblems(page, 8);
    },
  }),
  createHistoryShot('empty', 'first-day'),
  createHistoryShot('first', 'result-first'),
  createHistoryShot('tests', 'mock-history'),
  createHistoryShot('skills', 'mock-history', {
    prepare: showSkills,
    isFullHeight: true,
  }),
  createHistoryShot('long', 'mock-history-long', {
    prepare: page => tapControl(page, 'All', 'radio'),
  }),
];
