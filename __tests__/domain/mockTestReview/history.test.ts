import {
  getPageRange,
  groupByMonth,
} from '../../../src/domain/mockTestReview/history';
import { setTimeZone } from '../../support/timeZone';

function groupDates(...dateTimes) {
  const mockAttempts = dateTimes.map((dateTime, id) => ({
    id,
    submittedAt: new Date(dateTime).toISOString(),
  }));
  return groupByMonth(mockAttempts).map(group => [
    group.monthKey,
    group.mockAttempts.map(({ id }) => id),
  ]);
}

test('tests are grouped by local month, newest first', () => {
  setTimeZone('America/Los_Angeles');
  expect(
    groupDates('2026-12-31T23:59', '2027-01-01T00:01', '2027-01-09T12:00'),
  ).toEqual([
    ['2027-01', [2, 1]],
    ['2026-12', [0]],
  ]);
});

test('a month appears once although the clock moved back', () => {
  expect(
    groupDates('2027-01-02T12:00', '2026-12-05T12:00', '2027-01-09T12:00'),
  ).toHaveLength(2);
});

test.each([
  [0, 3, { startIndex: 0, endIndex: 3 }],
  [0, 12, { startIndex: 7, endIndex: 12 }],
  [1, 12, { startIndex: 2, endIndex: 7 }],
  [2, 12, { startIndex: 0, endIndex: 5 }],
])(
  'page %i of %i items, five to a page, is %j',
  (pageIndex, itemCount, expectedRange) => {
    expect(getPageRange(itemCount, 5, pageIndex)).toEqual(expectedRange);
  },
);
