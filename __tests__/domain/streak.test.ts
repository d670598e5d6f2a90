import {
  calculateLongestStreak,
  calculateStreak,
} from '../../src/domain/streak';
import { listDates } from '../support/records';
import { setTimeZone } from '../support/timeZone';

test.each([
  ['is 0 without a completed date', [], 0],
  ['counts back from today', ['2027-01-08', '2027-01-09'], 2],
  [
    'counts back from yesterday while today is open',
    ['2027-01-07', '2027-01-08'],
    2,
  ],
  ['is 0 after a missed day', ['2027-01-06', '2027-01-07'], 0],
  ['stops at a gap', ['2027-01-06', '2027-01-08', '2027-01-09'], 2],
  [
    'ignores order and duplicates',
    ['2027-01-09', '2027-01-08', '2027-01-09'],
    2,
  ],
  [
    'keeps a later date after a westward time-zone change',
    listDates('2027-01-08', 3),
    3,
  ],
  ['keeps a first day that is now tomorrow', ['2027-01-10'], 1],
  ['is kept if the date moves back by two days', listDates('2027-01-08', 4), 4],
  [
    'ignores a date far in the future',
    ['2027-01-08', '2027-01-09', '2030-05-05'],
    2,
  ],
])('the streak %s', (_behavior, completedDates, expectedStreak) => {
  expect(calculateStreak(completedDates, '2027-01-09')).toBe(expectedStreak);
});

test.each([
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
  ['Europe/Berlin', '2027-03-26'],
  ['America/Santiago', '2027-09-03'],
])(
  'a streak in %s from %s crosses the daylight-saving change',
  (timeZone, firstDate) => {
    setTimeZone(timeZone);
    const dates = listDates(firstDate, 5);
    expect(calculateStreak(dates, dates[4])).toBe(5);
  },
);

test('the longest streak can be in the past', () => {
  expect(
    calculateLongestStreak([
      ...listDates('2026-12-30', 4),
      ...listDates('2027-01-08', 2),
    ]),
  ).toBe(4);
});

test('the longest streak is 0 without a completed date', () => {
  expect(calculateLongestStreak([])).toBe(0);
});
