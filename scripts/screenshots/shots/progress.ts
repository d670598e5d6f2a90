import type { Page } from '@playwright/test';
import { tapControl, type Shot } from '../shot';

function openProgress(page: Page): Promise<void> {
  return tapControl(page, /-day streak$/);
}

function openBadges(page: Page): Promise<void> {
  return tapControl(page, 'Badges');
}

function createDetailShot(
  name: string,
  scenario: string,
  rowName: RegExp,
): Shot {
  return {
    name,
    query: `scenario=${scenario}`,
    async prepare(page) {
      await openBadges(page);
      await tapControl(page, rowName);
    },
  };
}

export const shots: Shot[] = [
  ...['first-day', 'first-answers', 'two-months', 'ten-years'].map(
    scenario => ({
      name: `progress-${scenario}`,
      query: `scenario=${scenario}`,
      prepare: openProgress,
      isFullHeight: true,
    }),
  ),
  {
    name: 'progress-tracks',
    query: 'scenario=two-months',
    async prepare(page) {
      await openProgress(page);
      await tapControl(page, 'Previous month');
      await tapControl(page, 'Track', 'tab');
    },
  },
  {
    name: 'progress-concepts',
    query: 'scenario=two-months',
    async prepare(page) {
      await openProgress(page);
      await tapControl(page, 'Concept', 'tab');
      await tapControl(page, /^Fractions, /);
    },
  },
  {
    name: 'badges-first-day',
    query: 'scenario=first-day',
    prepare: openBadges,
    isFullHeight: true,
  },
  {
    name: 'badges-two-months',
    query: 'scenario=two-months',
    prepare: openBadges,
    isFullHeight: true,
  },
  {
    name: 'badges-ten-years',
    query: 'scenario=ten-years',
    prepare: openBadges,
  },
  createDetailShot(
    'badges-detail-earned',
    'two-months',
    /^This week.*Weekly badge$/,
  ),
  createDetailShot('badges-detail-locked', 'first-day', /Daily badge$/),
  createDetailShot(
    'badges-detail-weekly',
    'first-day',
    /^This week.*Weekly badge$/,
  ),
];
