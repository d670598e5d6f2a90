import { createNumberGridLayout } from '../../../../../src/components/lessons/widgets/numbers/NumberGrid';

const OPTIONS = { top: 0, fixedHeight: 240 };

test('shrinks many rows to fit fixedHeight', () => {
  const layout = createNumberGridLayout(40, 4, OPTIONS);

  expect(layout.getCellOrigin(40).y + layout.cellSize).toBe(240);
});

test('finds the value at a point of rows that are centered in fixedHeight', () => {
  const layout = createNumberGridLayout(30, 10, OPTIONS);

  expect(layout.findValue({ x: 10, y: 120 })).toBe(11);
});
