import { addMonths, listRuns, listWeekStarts } from '../../src/domain/calendar';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-03', -25, '2025-02'],
])('addMonths(%s, %i) is %s', (monthKey, monthCount, expectedKey) => {
  expect(addMonths(monthKey, monthCount)).toBe(expectedKey);
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2026-11', 6],
])('%s overlaps %i weeks', (monthKey, expectedCount) => {
  expect(listWeekStarts(monthKey)).toHaveLength(expectedCount);
});

test('the first week of January can start in December', () => {
  expect(listWeekStarts('2027-01')[0]).toBe('2026-12-28');
});

test('listRuns joins consecutive true values', () => {
  expect(listRuns([true, false, true, true, true, false, true])).toEqual([
    { startIndex: 0, length: 1 },
    { startIndex: 2, length: 3 },
    { startIndex: 6, length: 1 },
  ]);
});
