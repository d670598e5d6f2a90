import {
  calculateBadgeProgress,
  listQualifyingBadges,
} from '../../src/domain/badges';
import { listDates } from '../support/records';

function listBadgeIds(dates, period) {
  return listQualifyingBadges(dates, dates.at(-1), '2027-01-09T12:00:00.000Z')
    .filter(badge => badge.period === period)
    .map(badge => badge.id);
}

test.each([
  ['one day', 'daily', ['2027-01-09'], 'daily:2027-01-09'],
  [
    'five days with a gap',
    'weekly',
    [...listDates('2027-01-04', 4), '2027-01-10'],
    'weekly:2027-W01',
  ],
  [
    'five days across New Year',
    'weekly',
    listDates('2026-12-29', 5),
    'weekly:2026-W53',
  ],
  ['twenty days', 'monthly', listDates('2027-01-01', 20), 'monthly:2027-01'],
])('completing %s earns the %s badge', (_name, period, dates, expectedId) => {
  expect(listBadgeIds(dates, period)).toEqual([expectedId]);
});

test.each([
  ['four days', 'weekly', listDates('2027-01-04', 4)],
  ['five days across two weeks', 'weekly', listDates('2027-01-03', 5)],
  ['nineteen days', 'monthly', listDates('2027-01-01', 19)],
  ['twenty days across two months', 'monthly', listDates('2026-12-31', 20)],
])('completing %s earns no %s badge', (_name, period, dates) => {
  expect(listBadgeIds(dates, period)).toEqual([]);
});

test('progress counts two missions on one date as one day', () => {
  const dates = ['2027-01-04', '2027-01-04', '2027-01-06'];
  expect(calculateBadgeProgress('weekly', dates, '2027-01-09')).toEqual({
    period: 'weekly',
    periodKey: '2027-W01',
    completedDayCount: 2,
    requiredDayCount: 5,
  });
});
