import { Text } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { createOnboardedRecords } from '../../../dev/sampleData/practiceHistory';
import { AppProviders } from '../../../src/components/startup/AppProviders';
import { buildDoneMission } from '../../support/records';
import {
  advanceTime,
  createTestAdapters,
  renderApp,
  tapControl,
} from '../../support/renderApp';
import { createStorage } from '../../support/testStore';

function createStorageWithStreak() {
  return createStorage({
    ...createOnboardedRecords('moems-e'),
    missions: [buildDoneMission('2027-01-08')],
  });
}

test('a failed read at launch overwrites nothing', async () => {
  const storage = createStorageWithStreak();
  const expectedEntries = storage.getEntries();
  storage.failReads = true;

  await renderApp({ storage });
  await advanceTime(60000);

  expect(screen.getByText('We couldn’t open your progress')).toBeOnTheScreen();
  expect(storage.getEntries()).toEqual(expectedEntries);
});

test('Retry opens the saved progress once reads work', async () => {
  const storage = createStorageWithStreak();
  storage.failReads = true;
  await renderApp({ storage });
  storage.failReads = false;

  await tapControl('Retry');

  expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
});

describe('a truncated value', () => {
  beforeEach(async () => {
    const storage = createStorageWithStreak();
    await storage.setMany({ badges: '{"version":1,"rec' });
    await renderApp({ storage });
  });

  test('is reported by what it holds', () => {
    expect(screen.getByText(/part of your badges\./)).toBeOnTheScreen();
  });

  test('can be left behind, keeping everything readable', async () => {
    await tapControl('Continue without it');
    await tapControl('Continue');

    expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  });
});

test('data of a newer format version offers no way to continue', async () => {
  const storage = createStorageWithStreak();
  await storage.setMany({ badges: '{"version":2,"records":[]}' });

  await renderApp({ storage });

  expect(screen.getByText('Time for an update')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Continue without it')).toBeNull();
});

test('the crash screen restarts the app after a rendering error', async () => {
  const consoleErrorSpy = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw new Error('shouldThrow is true');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <AppProviders adapters={createTestAdapters()}>
      <FailingScreen />
    </AppProviders>,
  );
  await advanceTime(0);
  shouldThrow = false;

  await tapControl('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleErrorSpy.mockRestore();
});
