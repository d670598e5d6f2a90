import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { diagramSchemas } from '../../../../scripts/content/figures/diagrams/diagramSchemas';
import { figureSchema } from '../../../../scripts/content/figures/figureSchema';
import { renderFigure } from '../../../../scripts/content/figures/renderFigure';

const examples = Array.from(
  readFileSync('docs/figure-diagrams.md', 'utf8').matchAll(
    /```yaml\n([^`]*)```/g,
  ),
  match => parse(match[1]),
);

test('every diagram type has a documented example', () => {
  const expectedTypes = diagramSchemas.map(schema => schema.shape.type.value);

  expect(new Set(examples.map(example => example.type))).toEqual(
    new Set(expectedTypes),
  );
});

test.each(examples)('the documented $type example renders', example => {
  expect(() => renderFigure(figureSchema.parse(example), 'full')).not.toThrow();
});
