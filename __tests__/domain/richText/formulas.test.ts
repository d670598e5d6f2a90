import { listFormulas } from '../../../src/domain/richText/formulas';

test('lists inline and display formulas in reading order', () => {
  expect(listFormulas('Add $1 + 2$: $$x = 3$$')).toEqual([
    { latex: '1 + 2', display: false },
    { latex: 'x = 3', display: true },
  ]);
});

test.each(['25\\% + 3', 'a_1 * b_2 * c', '\\$5', '\\{1\\}'])(
  'keeps Markdown rules out of %s',
  latex => {
    expect(listFormulas(`$${latex}$`)).toEqual([{ latex, display: false }]);
  },
);

test.each(['\\$5 and \\$6', '$5 and $6', '$5-$6'])(
  'finds no formula in the prices %s',
  source => {
    expect(listFormulas(source)).toEqual([]);
  },
);

test('keeps a line that starts with a minus inside its display formula', () => {
  expect(listFormulas('Subtract:\n$$\n5\n- 3\n$$')).toEqual([
    { latex: '5\n- 3', display: true },
  ]);
});
