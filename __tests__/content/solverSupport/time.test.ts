import {
  formatTime,
  parseTime,
  shiftWeekday,
} from '../../../content/solvers/support/time';

test('shifts a weekday backward', () => {
  expect(shiftWeekday('Monday', -9)).toBe('Saturday');
});

test('parses a 24-hour time', () => {
  expect(parseTime('14:05')).toBe(845);
});

test('formats a 12-hour time by default', () => {
  expect(formatTime(845)).toBe('2:05');
});

test('formats noon as PM', () => {
  expect(formatTime(720, 'am-pm')).toBe('12:00 PM');
});

test('wraps around midnight', () => {
  expect(formatTime(-10, '24-hour')).toBe('23:50');
});
