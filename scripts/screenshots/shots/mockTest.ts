import type { Page } from '@playwright/test';
import { waitForDoubleTapGuard } from '../practiceActions';
import { tapControl, type Shot } from '../shot';

function openIntro(page: Page): Promise<void> {
  return tapControl(page, /^Mock test/);
}

function resumeTest(page: Page): Promise<void> {
  return tapControl(page, /Resume mock test/);
}

async function openGrid(page: Page): Promise<void> {
  await resumeTest(page);
  await tapControl(page, /^All questions/);
  await waitForDoubleTapGuard(page);
}

export const shots: Shot[] = [
  {
    name: 'mock-intro-first',
    query: 'scenario=mock-first-test',
    prepare: openIntro,
    isFullHeight: true,
  },
  {
    name: 'mock-intro-scores',
    query: 'scenario=mock-past-scores',
    prepare: openIntro,
  },
  {
    name: 'mock-intro-unfinished',
    query: 'scenario=mock-unfinished',
    prepare: openIntro,
  },
  {
    name: 'mock-intro-discard',
    query: 'scenario=mock-numeric',
    async prepare(page) {
      await openIntro(page);
      await tapControl(page, 'New test');
    },
  },
  {
    name: 'mock-runner-choices',
    query: 'scenario=mock-unfinished',
    async prepare(page) {
      await resumeTest(page);
      await tapControl(page, 'Flag', 'switch');
      await tapControl(page, /^B, /, 'radio');
    },
  },
  {
    name: 'mock-runner-cross-out',
    query: 'scenario=mock-weighted',
    async prepare(page) {
      await resumeTest(page);
      await tapControl(page, 'Cross out');
      await tapControl(page, /^A, /, 'radio');
    },
  },
  {
    name: 'mock-runner-keypad',
    query: 'scenario=mock-numeric',
    prepare: resumeTest,
  },
  {
    name: 'mock-runner-grid',
    query: 'scenario=mock-unfinished',
    prepare: openGrid,
  },
  {
    name: 'mock-runner-long-grid',
    query: 'scenario=mock-time-low',
    prepare: openGrid,
  },
  {
    name: 'mock-runner-warning',
    query: 'scenario=mock-time-low',
    prepare: resumeTest,
  },
  {
    name: 'mock-runner-submit',
    query: 'scenario=mock-numeric',
    async prepare(page) {
      await openGrid(page);
      await tapControl(page, 'Submit test');
    },
  },
  {
    name: 'mock-runner-paused',
    query: 'scenario=mock-unfinished',
    async prepare(page) {
      await resumeTest(page);
      await tapControl(page, 'Pause');
    },
  },
  {
    name: 'mock-runner-save-error',
    query: 'scenario=mock-failing-writes',
    async prepare(page) {
      await resumeTest(page);
      await tapControl(page, /hide timer$/);
      await tapControl(page, /^A, /, 'radio');
    },
  },
  {
    name: 'mock-runner-unsaved',
    query: 'scenario=mock-failing-writes',
    async prepare(page) {
      await resumeTest(page);
      await tapControl(page, 'Pause');
      await page.getByRole('alert').waitFor();
      await tapControl(page, 'Finish later');
    },
  },
  {
    name: 'mock-runner-expired',
    query: 'scenario=mock-failing-auto-submit',
    async prepare(page) {
      await resumeTest(page);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
];
