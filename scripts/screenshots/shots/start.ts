import { tapControl, type Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'start-onboarding' },
  {
    name: 'start-tracks-by-grade',
    async prepare(page) {
      await tapControl(page, 'Choose my contest');
      await tapControl(page, 'Grade 5', 'radio');
      await tapControl(page, /^AMC 8/);
      await tapControl(page, /^Problems 1–5/, 'radio');
    },
  },
  { name: 'start-home-first-day', query: 'scenario=first-day' },
];
