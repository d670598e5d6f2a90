import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from '../../../src/platform/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('fivefold');

beforeEach(() => database.clear());

test('setMany writes to the database named fivefold', async () => {
  await storage.setMany({ settings: '{}' });

  expect(await database.getItem('settings')).toBe('{}');
});

test('removeMany deletes only the given keys', async () => {
  await storage.setMany({ settings: '{}', attempts: '[]' });

  await storage.removeMany(['attempts']);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});
