import { tapControl, type Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'start-onboarding' },
  {
    name: 'start-tracks-by-grade',
    async prepare(page) {
      await tapControl(page, 'Choose my contest');
      await tapControl(page, 'Grade 3', 'radio');
      await tapControl(page, /^Math Kangaroo/);
    },
  },
  {
    name: 'start-tracks-switch',
    query: 'scenario=regular',
    prepare: page => tapControl(page, /change track$/),
  },
  { name: 'home-first-day', query: 'scenario=first-day' },
  { name: 'home-regular', query: 'scenario=regular', isFullHeight: true },
  { name: 'home-kangaroo', query: 'scenario=picture-problem' },
  { name: 'home-moems', query: 'scenario=keypad-problem' },
  { name: 'home-math-league', query: 'scenario=math-league' },
  { name: 'home-mission-done', query: 'scenario=deck-end' },
  { name: 'home-unfinished-test', query: 'scenario=mock-unfinished' },
  { name: 'recovery-loading', query: 'scenario=endless-load' },
  { name: 'recovery-failed', query: 'scenario=failing-reads' },
  { name: 'recovery-damaged', query: 'scenario=damaged-data' },
  {
    name: 'recovery-damaged-dialog',
    query: 'scenario=damaged-data',
    prepare: page => tapControl(page, 'Continue without it'),
  },
  { name: 'recovery-newer-version', query: 'scenario=newer-data' },
  {
    name: 'recovery-crash',
    query: 'scenario=crash',
    expectedError: /unknown-track/,
  },
];
