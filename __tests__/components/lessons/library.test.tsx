import { fireEvent, screen } from '@testing-library/react-native';
import { renderHome, tapControl } from '../../support/renderApp';

beforeEach(async () => {
  await renderHome('kangaroo-1', {
    lessonCompletions: [
      { conceptId: 'unit-fractions', completedAt: '2027-01-08T12:00:00.000Z' },
    ],
  });
  await tapControl(/^Lessons, /);
});

test('a skill counts only the lessons for the active track', () => {
  expect(screen.getByLabelText('Fractions, 1 of 1 finished')).toBeOnTheScreen();
});

test('"All lessons" counts every lesson of a skill', async () => {
  await tapControl('All lessons', 'tab');

  expect(
    screen.getByLabelText('Fractions, 1 of 12 finished'),
  ).toBeOnTheScreen();
});

test('a finished lesson is marked in its list', async () => {
  await tapControl(/^Fractions, /);

  expect(screen.getByLabelText(/Fair Shares, .*, Finished$/)).toBeOnTheScreen();
});

test('a skill with no lesson for the track lists those for later grades', async () => {
  await tapControl('Probability, For later grades');

  expect(screen.getByText('Certain, Likely, Impossible')).toBeOnTheScreen();
});

test.each(['calculus', '$t(appName) {{query}} <b>'])(
  'a search without results repeats "%s" as typed',
  async query => {
    await tapControl('Search lessons');

    fireEvent.changeText(screen.getByPlaceholderText('Search lessons'), query);

    expect(
      screen.getByText(`Nothing was found for “${query}”`, { exact: false }),
    ).toBeOnTheScreen();
  },
);
