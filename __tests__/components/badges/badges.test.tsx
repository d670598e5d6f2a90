import { screen } from '@testing-library/react-native';
import { buildPracticeHistory } from '../../../dev/sampleData/practiceHistory';
import { renderHome, tapControl } from '../../support/renderApp';

/** Opens Badges on Saturday 2027-01-09, after a streak of `dayCount` days that ended on Friday. */
async function openBadges(dayCount) {
  const records = buildPracticeHistory(new Date('2027-01-09T16:00'), {
    trackIds: ['amc8-1-5'],
    dayCount,
    streakLength: dayCount,
    answeredTodayCount: 0,
  });
  await renderHome('amc8-1-5', records);
  await tapControl('Badges');
}

test('shows the progress toward the badge of this week', async () => {
  await openBadges(3);
  expect(
    screen.getByRole('button', {
      name: 'This week, 3 of 5 days, Weekly badge',
    }),
  ).toBeOnTheScreen();
});

test('a locked badge says how to earn it', async () => {
  await openBadges(0);
  await tapControl(/^This month/);
  expect(
    screen.getByText('Finish a mission on 20 days in one month.'),
  ).toBeOnTheScreen();
});

test('a locked current badge leads to the mission', async () => {
  await openBadges(0);
  await tapControl(/^Today, /);
  await tapControl('Go to today’s mission');
  expect(screen.getByRole('button', { name: 'Check' })).toBeOnTheScreen();
});

test('a locked past badge offers no mission', async () => {
  await openBadges(0);
  await tapControl(/^Dec 28 – Jan 3/);
  expect(screen.queryByText('Go to today’s mission')).toBeNull();
});

test('an earned badge shows its date', async () => {
  await openBadges(5);
  await tapControl(/^Jan 4 – Jan 10/);
  expect(screen.getByText('Earned Jan 8, 2027')).toBeOnTheScreen();
});

test('a week that spans New Year is the same week in both months', async () => {
  await openBadges(10);
  expect(
    screen.getAllByLabelText(/^Dec 28 – Jan 3, 2027, Earned with 5 days/),
  ).toHaveLength(2);
});

test('mounts only the latest months of a long history', async () => {
  await openBadges(400);
  expect(screen.getAllByText(/^[A-Z][a-z]+ \d{4}$/)).toHaveLength(2);
});

test('filters a long history by year', async () => {
  await openBadges(400);
  await tapControl('2025', 'radio');
  expect(screen.getByText('December 2025')).toBeOnTheScreen();
});
