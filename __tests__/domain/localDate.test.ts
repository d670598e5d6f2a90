import {
  addDays,
  formatLocalDate,
  getIsoWeekKey,
  parseLocalDate,
} from '../../src/domain/localDate';
import { setTimeZone } from '../support/timeZone';

test.each([
  ['Pacific/Pago_Pago', '2027-01-08'],
  ['Europe/London', '2027-01-09'],
  ['Pacific/Kiritimati', '2027-01-10'],
])('the same instant in %s falls on %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(formatLocalDate(new Date('2027-01-09T10:30:00Z'))).toBe(expectedDate);
});

describe.each([
  ['America/New_York', '2027-03-14', '2027-03-15'],
  ['America/New_York', '2027-11-07', '2027-11-08'],
  ['America/Santiago', '2027-09-05', '2027-09-06'],
  ['Australia/Lord_Howe', '2027-04-04', '2027-04-05'],
])('at the daylight-saving change in %s on %s', (timeZone, date, nextDate) => {
  beforeEach(() => setTimeZone(timeZone));

  test('adding a day gives the next date', () => {
    expect(addDays(date, 1)).toBe(nextDate);
  });

  test('subtracting a day gives the previous date', () => {
    expect(addDays(nextDate, -1)).toBe(date);
  });

  test('parsing and formatting keep the date', () => {
    expect(formatLocalDate(parseLocalDate(date))).toBe(date);
  });
});

test('adding days includes a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2026-12-28', '2026-W53'],
  ['2027-01-01', '2026-W53'],
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
  ['2024-12-30', '2025-W01'],
])('%s is in ISO week %s', (date, expectedKey) => {
  expect(getIsoWeekKey(date)).toBe(expectedKey);
});
