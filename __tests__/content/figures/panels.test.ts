import { renderYaml } from './renderYaml';

const CIRCLES = [1, 2]
  .map(radius => `{type: geometry, shapes: [{circle: [0, 0], r: ${radius}}]}`)
  .join(', ');

function getRadiusRatio(markup: string) {
  const [first, second] = Array.from(markup.matchAll(/ r="([^"]+)"/g), match =>
    Number(match[1]),
  );
  return second / first;
}

test('panels share a scale by default', () => {
  expect(
    getRadiusRatio(renderYaml(`type: panels, panels: [${CIRCLES}]`).markup),
  ).toBeCloseTo(2, 1);
});

test('sameScale: false fits each panel separately', () => {
  expect(
    getRadiusRatio(
      renderYaml(`type: panels, sameScale: false, panels: [${CIRCLES}]`).markup,
    ),
  ).toBeCloseTo(1, 1);
});

test('a list of separators needs one entry for each gap', () => {
  expect(() =>
    renderYaml(`type: panels, between: [+, =], panels: [${CIRCLES}]`),
  ).toThrow('between has 2 entries');
});

test('an error names its panel', () => {
  expect(() =>
    renderYaml(`type: panels, panels: [${CIRCLES}, {type: grid}]`),
  ).toThrow('panels[2]:');
});
