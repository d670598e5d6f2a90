import { screen } from '@testing-library/react-native';
import { scenarios } from '../../../dev/scenarios/progress';
import { CONCEPT_SUMMARIES } from '../../../src/catalog/concepts';
import { listTrackProblems } from '../../../src/catalog/problems';
import {
  buildAttempt,
  buildDoneMission,
  listDates,
} from '../../support/records';
import { renderHome, tapControl } from '../../support/renderApp';

async function openProgress(records = {}) {
  await renderHome('amc8-1-5', records);
  await tapControl(/-day streak$/);
}

function buildFirstAttempts(correctFlags) {
  const problems = listTrackProblems('amc8-1-5');
  return correctFlags.map((correct, index) =>
    buildAttempt({
      id: `attempt-${index}`,
      problemId: problems[index].id,
      correct,
    }),
  );
}

test('the first day offers the mission in place of totals', async () => {
  await openProgress();
  await tapControl('Go to today’s mission');
  expect(screen.getByRole('button', { name: 'Check' })).toBeOnTheScreen();
});

test('the solved total includes a correct retry', async () => {
  const attempts = buildFirstAttempts([false, true]);
  await openProgress({
    attempts: [...attempts, { ...attempts[0], id: 'retry', correct: true }],
  });
  expect(screen.getByLabelText('2 correct answers')).toBeOnTheScreen();
});

describe('accuracy', () => {
  test('is a dash under five attempts', async () => {
    await openProgress({
      attempts: buildFirstAttempts([true, true, true, false]),
    });
    expect(screen.getByLabelText('AMC 8, 3 of 4 correct')).toHaveTextContent(
      /—/,
    );
  });

  test.each([
    ['Contest', 'AMC 8, 60%, 3 of 5 correct'],
    ['Track', 'AMC 8, Problems 1–5, 60%, 3 of 5 correct'],
  ])('has a percent and counts in the %s view', async (view, expectedLabel) => {
    await openProgress({
      attempts: buildFirstAttempts([true, true, true, false, false]),
    });
    await tapControl(view, 'tab');
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('mounts the concepts of only the expanded skill', async () => {
    await openProgress();
    await tapControl('Concept', 'tab');
    await tapControl('Logic, Not tried yet');
    const labels = screen
      .getAllByRole('button')
      .map(({ props }) => props.accessibilityLabel);
    expect(
      CONCEPT_SUMMARIES.filter(({ title }) =>
        labels.includes(`${title}, Not tried yet`),
      ),
    ).toEqual(CONCEPT_SUMMARIES.filter(({ skill }) => skill === 'logic'));
  });
});

test('a concept row opens its lesson', async () => {
  const { title } = CONCEPT_SUMMARIES.find(({ skill }) => skill === 'logic');
  await openProgress();
  await tapControl('Concept', 'tab');
  await tapControl('Logic, Not tried yet');

  await tapControl(`${title}, Not tried yet`);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'See an example' }),
  ).toBeOnTheScreen();
});

describe('streak card', () => {
  const missions = [
    ...listDates('2026-12-10', 4),
    ...listDates('2027-01-07', 2),
  ].map(date => buildDoneMission(date));

  test('shows the longest streak', async () => {
    await openProgress({ missions });
    expect(screen.getByText('Longest streak: 4 days')).toBeOnTheScreen();
  });

  test('shows the completed days of an earlier month', async () => {
    await openProgress({ missions });
    await tapControl('Previous month');
    expect(
      screen.getByLabelText('Mission days in December 2026: 10, 11, 12, 13'),
    ).toBeOnTheScreen();
  });

  test('stops at the month of the first mission', async () => {
    await openProgress({ missions });
    await tapControl('Previous month');
    expect(
      screen.getByRole('button', { name: 'Previous month' }),
    ).toBeDisabled();
  });
});

test('the trend plots the format of the active track', async () => {
  await openProgress(
    scenarios['two-months'].buildRecords(new Date('2027-01-09T16:00')),
  );
  expect(screen.getByText('Score out of 25')).toBeOnTheScreen();
});
