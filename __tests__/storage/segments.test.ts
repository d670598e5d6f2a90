import { createSegmentAdapter } from '../../src/storage/segments';

// The first character of each item is its id.
const adapter = createSegmentAdapter(item => item[0], 2);
const segments = [['a1', 'b1'], ['c1']];

test('append starts a new segment at the capacity', () => {
  expect(adapter.append(segments, ['d1', 'e1'])).toEqual([
    ['a1', 'b1'],
    ['c1', 'd1'],
    ['e1'],
  ]);
});

test.each([
  ['first', 'a', 'a1'],
  ['last', 'c', 'c1'],
])(
  'find returns a record of the %s segment',
  (_position, id, expectedRecord) => {
    expect(adapter.find(segments, id)).toBe(expectedRecord);
  },
);

test('upsert replaces a record in its own segment', () => {
  expect(adapter.upsert(segments, 'a2')).toEqual([['a2', 'b1'], ['c1']]);
});

test('upsert keeps the identity of other segments', () => {
  expect(adapter.upsert(segments, 'c2')[0]).toBe(segments[0]);
});

test('upsert of an identical record changes nothing', () => {
  expect(adapter.upsert(segments, 'b1')).toBe(segments);
});

test('remove keeps an emptied segment, so that its key is rewritten', () => {
  expect(adapter.remove(segments, 'c')).toEqual([['a1', 'b1'], []]);
});

test('deduplicate keeps the last record with each id', () => {
  expect(adapter.deduplicate([['a1', 'b1'], ['a2']])).toEqual([['b1'], ['a2']]);
});
