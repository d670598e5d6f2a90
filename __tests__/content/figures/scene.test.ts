import { expandShorthand } from '../../../scripts/content/figures/tokens/tokenSchema';
import { renderYaml } from './renderYaml';

test.each([
  ['red-apple', { object: 'red-apple' }],
  ['3 gray coin 10¢', { count: 3, fill: 'gray', shape: 'coin', text: '10¢' }],
  ['house 12', { object: 'house', text: '12' }],
  ['Mia', { text: 'Mia' }],
  ['x', { text: 'x' }],
])('the shorthand "%s" expands to %j', (source, expected) => {
  expect(expandShorthand(source)).toEqual(expected);
});

test('counts multiply through groups', () => {
  const { markup } = renderYaml(
    'type: scene, rows: [[{group: [3 pear], in: bag, count: 2}]]',
  );

  expect(markup.match(/<use /g)).toHaveLength(6);
});

test('a row of twelve items shrinks to fit', () => {
  expect(
    renderYaml('type: scene, rows: [[12 pear]]').width,
  ).toBeLessThanOrEqual(280);
});

test('a row that would be illegible is rejected', () => {
  expect(() => renderYaml('type: scene, rows: [[20 pear]]')).toThrow(
    'show fewer items',
  );
});

test('choices with different counts have equal items', () => {
  const single = renderYaml('type: scene, rows: [[pear]]', 'choice');
  const triple = renderYaml('type: scene, rows: [[3 pear]]', 'choice');

  expect(triple.height).toBe(single.height);
});
