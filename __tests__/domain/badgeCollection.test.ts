import {
  buildBadgeCollection,
  getBadgeStatus,
} from '../../src/domain/badgeCollection';

test('lists the current month and the months with a mission, latest first', () => {
  const { monthKeys } = buildBadgeCollection(
    [],
    ['2026-09-03', '2026-09-04', '2026-11-30'],
    '2027-01-09',
  );
  expect(monthKeys).toEqual(['2027-01', '2026-11', '2026-09']);
});

test.each([
  ['2026-12-27', 'past'],
  ['2026-12-28', 'current'],
  ['2027-01-03', 'current'],
  ['2027-01-04', 'future'],
])('on 2027-01-01, the week of %s is %s', (date, expectedTiming) => {
  const collection = buildBadgeCollection([], [], '2027-01-01');
  expect(getBadgeStatus(collection, 'weekly', date).timing).toBe(
    expectedTiming,
  );
});
