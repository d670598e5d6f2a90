import { findFalseRelations } from '../../../scripts/content/math/relations';

test.each([
  ['2 + 2 = 5.', '2 + 2 = 5'],
  ['x = 3 + 4 = 8', '3 + 4 = 8'],
  ['3 + 4 = 7 + 2 = 9', '3 + 4 = 7 + 2'],
  ['1 < 3 < 2', '3 < 2'],
  ['3 \\le 2', '3 ≤ 2'],
  ['2 \\geq 3', '2 ≥ 3'],
  ['2 \\ne 1 + 1', '2 ≠ 1 + 1'],
  ['2:3 = 4:7', '2:3 = 4:7'],
  ['1 + 1 = 2,\\ 2 + 2 = 5', '2 + 2 = 5'],
  ['2^{40} = 1099511627777', '2^{40} = 1099511627777'],
  ['\\begin{aligned} x &= 3 + 4 \\\\ &= 8 \\end{aligned}', '3 + 4 = 8'],
  ['1\\text{ cm} = 2\\text{ cm}', '1\\text{ cm} = 2\\text{ cm}'],
])('finds the false relation in %s', (latex, expected) => {
  expect(findFalseRelations(latex)).toEqual([expected]);
});

test.each([
  '0.1 + 0.2 = 0.3',
  '0.1 + 0.2 - 0.3 = 0',
  '10^{-11} < 10^{-10}',
  '\\frac{1}{4} = 25\\%',
  '999 + 1 = 1,000 = 1{,}000',
  '2:3:4 = 4:6:8',
  '14:30 = 2:30',
  '3:15 + 0:45 = 4:00',
  '1 + 2 + \\dots + 10 = 55',
  '2x + 1 = 7',
  '1\\text{ m} = 100\\text{ cm}',
  '3\\text{ parts} = 24',
  '17 \\div 5 = 3 \\text{ R } 2',
  '\\gcd(12, 18) = 6',
  '3 \\times 4 = 12 \\equiv 2 \\pmod{5}',
  '\\frac{1}{3} \\approx 0.33',
  '1 + 1 = 2 \\quad 2 + 2 = 4',
  '2 \\times 3 = 6 \\Rightarrow 6 + 1 = 7',
  '\\begin{aligned} 1 + 1 &= 2 \\\\ 2 + 2 &= 4 \\end{aligned}',
  '\\begin{aligned} 6 &= 1 + 2 \\\\ &\\quad + 3 \\end{aligned}',
])('accepts %s', latex => {
  expect(findFalseRelations(latex)).toEqual([]);
});
