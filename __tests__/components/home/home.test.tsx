import { screen } from '@testing-library/react-native';
import { getConceptSummary } from '../../../src/catalog/concepts';
import { listConceptProblems } from '../../../src/catalog/problems';
import { buildAttempt, buildDoneMission } from '../../support/records';
import {
  advanceTime,
  changeAppState,
  createTimerClock,
  renderHome,
} from '../../support/renderApp';

const missions = [buildDoneMission('2027-01-09')];

test('an app left open past midnight shows the new day’s mission', async () => {
  await renderHome(
    'amc8-1-5',
    { missions },
    { clock: createTimerClock('2027-01-09T23:59') },
  );
  expect(screen.getByText('5/5')).toBeOnTheScreen();

  await advanceTime(65000);

  expect(screen.getByText('0/5')).toBeOnTheScreen();
});

test('returning to the foreground on a later day shows that day’s mission', async () => {
  const { clock } = await renderHome('amc8-1-5', { missions });
  await changeAppState('background');

  clock.setCurrentDate('2027-01-10T08:00');
  await changeAppState('active');

  expect(screen.getByText('5 more to make it 2 days')).toBeOnTheScreen();
});

test('"Try a lesson" is offered until a concept has five attempts', async () => {
  await renderHome('amc8-1-5');

  expect(screen.getByLabelText(/^Try a lesson, /)).toBeOnTheScreen();
});

test('"Work on next" names a concept with five attempts and its accuracy', async () => {
  const attempts = listConceptProblems('averages')
    .slice(0, 5)
    .map(({ id, trackId }, index) =>
      buildAttempt({ id, problemId: id, trackId, correct: index < 2 }),
    );

  await renderHome('amc8-1-5', { attempts });

  expect(
    screen.getByLabelText(
      `Work on next, ${getConceptSummary('averages').title}, 40% correct`,
    ),
  ).toBeOnTheScreen();
});
