import { MemoryStorage } from '../../dev/MemoryStorage';
import { RECORD_TYPES } from '../../src/storage/collections';
import { readRecords } from '../../src/storage/readRecords';
import { serializeRecords } from '../../src/storage/userRecords';
import { buildAttempts, buildHistory } from '../support/records';

const history = buildHistory();
const entries = serializeRecords(history);

describe.each(RECORD_TYPES)('the %s key', recordType => {
  test('reads back what was serialized', async () => {
    const { records } = await readRecords(new MemoryStorage(entries));
    expect(records[recordType].flat()).toEqual([history[recordType]].flat());
  });

  test.each([
    ['truncated JSON', 'invalid', value => value.slice(0, -5)],
    ['an empty string', 'invalid', () => ''],
    ['null', 'invalid', () => 'null'],
    ['a missing record list', 'invalid', () => '{"version":1}'],
    ['a mistyped field', 'invalid', value => value.replace(/:"[^"]*"/, ':7')],
    ['a later format', 'newerVersion', () => '{"version":2,"rows":{}}'],
  ])('reports %s as %s', async (_name, status, corruptValue) => {
    const storage = new MemoryStorage({
      ...entries,
      [recordType]: corruptValue(entries[recordType]),
    });
    const { faults } = await readRecords(storage);
    expect(faults).toMatchObject([{ recordType, status }]);
  });
});

test('segments load in numeric order, whatever the order of the keys', async () => {
  const longHistory = buildHistory({ attemptCount: 1200 });
  const sortedEntries = Object.entries(serializeRecords(longHistory)).sort();
  const { records } = await readRecords(
    new MemoryStorage(Object.fromEntries(sortedEntries)),
  );
  expect(records.attempts.flat()).toEqual(longHistory.attempts);
});

test('a value over 2 MB is reported as unreadable', async () => {
  const attempts = JSON.stringify({
    version: 1,
    records: buildAttempts(12000),
  });
  const { faults } = await readRecords(new MemoryStorage({ attempts }));
  expect(faults).toMatchObject([
    { recordType: 'attempts', status: 'unreadable' },
  ]);
});

describe('ten years of history', () => {
  const largeEntries = serializeRecords(
    buildHistory({ attemptCount: 50000, dayCount: 3650, mockTestCount: 500 }),
  );

  test('has no value over 100 kB', () => {
    const byteCounts = Object.values(largeEntries).map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(100_000);
  });

  test('loads completely under the 2 MB read limit', async () => {
    const { records, faults } = await readRecords(
      new MemoryStorage(largeEntries),
    );
    expect(faults).toEqual([]);
    expect(records.attempts.flat()).toHaveLength(50000);
  });
});
