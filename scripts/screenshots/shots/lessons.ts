import type { Page } from '@playwright/test';
import { getConcept } from '../../../src/catalog/concepts';
import { getLessonContent } from '../../../src/domain/lessons';
import type { ExampleStep } from '../../../src/types/content';
import {
  checkChoice,
  leaveFeedback,
  waitForDoubleTapGuard,
} from '../practiceActions';
import { tapControl, type Shot } from '../shot';

const CONCEPT_ID = 'shaded-regions';

async function searchLessons(page: Page, query: string): Promise<void> {
  await tapControl(page, 'Search lessons');
  await page.getByRole('textbox').fill(query);
}

async function selectOption(
  page: Page,
  { checkpoint }: ExampleStep,
  isCorrect: boolean,
): Promise<void> {
  if (checkpoint) {
    const optionIndex = checkpoint.options.findIndex(
      option => option.correct === isCorrect,
    );
    await page
      .getByRole('radiogroup')
      .last()
      .getByRole('radio')
      .nth(optionIndex)
      .click();
  }
}

async function completeSteps(
  page: Page,
  steps: readonly ExampleStep[],
): Promise<void> {
  await tapControl(page, 'Example', 'tab');
  for (const step of steps) {
    await selectOption(page, step, true);
    await waitForDoubleTapGuard(page);
    await tapControl(page, /^(Next step|Next example|Finish lesson)$/);
  }
}

function listSteps(): ExampleStep[] {
  return getLessonContent(getConcept(CONCEPT_ID), '3-5').examples.flatMap(
    example => example.steps,
  );
}

function createLibraryShot(name: string, prepare?: Shot['prepare']): Shot {
  return {
    name,
    query: 'scenario=regular',
    async prepare(page) {
      await tapControl(page, /^Lessons, /);
      await prepare?.(page);
    },
  };
}

function createLessonShot(name: string, prepare?: Shot['prepare']): Shot {
  return createLibraryShot(name, async page => {
    await searchLessons(page, CONCEPT_ID);
    await tapControl(page, /Shaded Regions/);
    await prepare?.(page);
  });
}

export const shots: Shot[] = [
  createLibraryShot('library-skills'),
  createLibraryShot('library-lessons', page => tapControl(page, /^Algebra, /)),
  createLibraryShot('library-search', page => searchLessons(page, 'area')),
  createLibraryShot('library-no-results', page =>
    searchLessons(page, 'calculus'),
  ),
  createLessonShot('lesson-idea'),
  createLessonShot('lesson-checkpoint', async page => {
    const steps = listSteps();
    const checkpointIndex = steps.findIndex(step => step.checkpoint);
    await completeSteps(page, steps.slice(0, checkpointIndex));
    await selectOption(page, steps[checkpointIndex], false);
  }),
  {
    ...createLessonShot('lesson-finished', page =>
      completeSteps(page, listSteps()),
    ),
    isFullHeight: true,
  },
  createLessonShot('lesson-practice-summary', async page => {
    await tapControl(page, 'Practice', 'tab');
    await waitForDoubleTapGuard(page);
    await tapControl(page, 'Practice 5 problems');
    for (let problemIndex = 0; problemIndex < 5; problemIndex += 1) {
      await tapControl(page, 'Show solution');
      await tapControl(page, 'Show me');
      await leaveFeedback(page);
    }
  }),
  {
    name: 'lesson-beginner',
    query: 'scenario=first-grader',
    prepare: page => tapControl(page, /^Try a lesson, /),
  },
  {
    name: 'lesson-from-problem',
    query: 'scenario=figure-problem',
    async prepare(page) {
      await tapControl(page, 'Start mission');
      await checkChoice(page, 'A');
      await tapControl(page, /Learn the idea$/);
    },
  },
];
