import { memoizeByString } from '../../src/domain/memoize';

test('returns the cached result for a repeated key', () => {
  const wrapKey = memoizeByString(key => ({ key }));
  expect(wrapKey('a')).toBe(wrapKey('a'));
});

test('evicts the oldest entry beyond maxEntryCount', () => {
  const wrapKey = memoizeByString(key => ({ key }), 2);
  const [firstResult] = ['a', 'b', 'c'].map(wrapKey);
  expect(wrapKey('a')).not.toBe(firstResult);
});
