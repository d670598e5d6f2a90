import { screen } from '@testing-library/react-native';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { RECORD_TYPES } from '../../src/storage/collections';
import { readStoredRecords, renderApp } from '../support/renderApp';
// These are values as a device holds them. Never edit or regenerate this fixture.
import entries from '../fixtures/storageFormat1.json';

test.each(RECORD_TYPES)(
  'every %s record of format 1 opens unchanged',
  async recordType => {
    const expectedRecords = JSON.parse(entries[recordType]).records;

    expect(
      await readStoredRecords(new MemoryStorage(entries), recordType),
    ).toEqual(expectedRecords);
  },
);

test('Home shows the progress that format 1 holds', async () => {
  await renderApp({ storage: new MemoryStorage(entries) });

  expect(screen.getByLabelText('5-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 of 5 answered today')).toBeOnTheScreen();
  expect(screen.getByText('Question 2 of 24 · 74:00 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mock test, Best 3/5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lessons, 1 finished')).toBeOnTheScreen();
});
