import { screen } from '@testing-library/react-native';
import { switchTrack } from '../../support/practiceActions';
import {
  renderApp,
  renderHome,
  restartApp,
  tapControl,
} from '../../support/renderApp';

test('onboarding shows the non-affiliation note', async () => {
  await renderApp();

  expect(
    screen.getByText(/not affiliated with or endorsed by/),
  ).toBeOnTheScreen();
});

test.each([
  ['Grade 2', 'Math Kangaroo, Try Level 2'],
  ['Grade 2', 'MOEMS, Starts in grade 4'],
  ['Grade 7', 'MOEMS, Try Division M'],
])('the filter %s shows "%s"', async (gradeLabel, expectedLabel) => {
  await renderApp();
  await tapControl('Choose my contest');

  await tapControl(gradeLabel, 'radio');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the grade filter lists a competition for that grade first', async () => {
  await renderApp();
  await tapControl('Choose my contest');

  await tapControl('Grade 1', 'radio');

  expect(
    screen.getAllByRole('button', { expanded: false })[0],
  ).toHaveAccessibleName('Math Kangaroo, Try Level 1');
});

test('the chosen track is active after a restart', async () => {
  const adapters = await renderHome('amc8-1-5');
  await switchTrack('MOEMS', 'Division M');

  await restartApp(adapters);

  expect(screen.getByLabelText('Division M, change track')).toBeOnTheScreen();
});

test('a failed save keeps the picker open with the error', async () => {
  const { storage } = await renderHome('amc8-1-5');
  storage.failWrites = true;

  await switchTrack('MOEMS', 'Division M');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});
