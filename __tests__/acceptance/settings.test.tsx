import { fireEvent, screen } from '@testing-library/react-native';
import { scenarios } from '../../dev/scenarios/progress';
import { renderHome, tapControl } from '../support/renderApp';

test('acceptance check 10: a denied permission returns the toggle to off, with the note', async () => {
  const { notifier } = await renderHome('amc8-1-5');
  notifier.permission = 'denied';
  await tapControl('Settings');
  await tapControl('Daily reminder', 'switch');
  expect(
    screen.getByRole('switch', { name: 'Daily reminder' }),
  ).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Allow them in system settings/,
  );
});

describe('reset', () => {
  async function resetHistory() {
    const records = scenarios['two-months'].buildRecords(
      new Date('2027-01-09T16:00'),
    );
    const adapters = await renderHome('amc8-1-5', records);
    await tapControl('Settings');
    await tapControl('Daily reminder', 'switch');
    expect(adapters.notifier.scheduledNotifications).toHaveLength(1);
    await tapControl(/^Reset progress/);
    fireEvent.changeText(
      screen.getByLabelText('Type RESET to confirm'),
      ' reset ',
    );
    await tapControl('Erase');
    return adapters;
  }

  async function completeOnboarding() {
    await tapControl('Choose my contest');
    await tapControl(/^MOEMS/);
    await tapControl(/^Division E/, 'radio');
    await tapControl('Practice Division E');
  }

  test('acceptance check 11: reset leaves no stored key and no reminder', async () => {
    const { storage, notifier } = await resetHistory();
    expect(storage.getEntries()).toEqual({});
    expect(notifier.scheduledNotifications).toEqual([]);
  });

  test('acceptance check 11: after reset and onboarding, the lists are empty and the streak is 0', async () => {
    await resetHistory();
    await completeOnboarding();
    expect(
      screen.getByRole('button', { name: /^Review.*All clear/ }),
    ).toBeOnTheScreen();
    await tapControl('0-day streak');
    expect(
      screen.getByRole('button', { name: 'Badges, 0 earned' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Take a mock test to start your graph'),
    ).toBeOnTheScreen();
  });
});
