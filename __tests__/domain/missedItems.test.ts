import { updateMissedItem } from '../../src/domain/missedItems';
import { buildAttempt } from '../support/records';

const openItem = {
  problemId: 'problem-0',
  lastWrongAt: '2027-01-01T12:00:00.000Z',
  cleared: false,
};
const incorrectAttempt = buildAttempt({ correct: false });

test.each([
  ['creates a new', undefined],
  ['restores a cleared', { ...openItem, cleared: true }],
])('an incorrect answer %s item', (_behavior, missedItem) => {
  expect(updateMissedItem(missedItem, incorrectAttempt, false)).toEqual({
    ...openItem,
    lastWrongAt: incorrectAttempt.createdAt,
  });
});

test.each(['mission', 'practice', 'review', 'mock'])(
  'a correct answer in %s mode clears the item',
  mode => {
    expect(
      updateMissedItem(openItem, buildAttempt({ mode }), false).cleared,
    ).toBe(true);
  },
);

test('a correct immediate retry leaves the item open', () => {
  expect(updateMissedItem(openItem, buildAttempt(), true)).toBe(openItem);
});

test('a correct answer creates no item', () => {
  expect(updateMissedItem(undefined, buildAttempt(), false)).toBeUndefined();
});
