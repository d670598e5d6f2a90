import { diagramSchemas } from '../../../../scripts/content/figures/diagrams/diagramSchemas';
import { figureSchema } from '../../../../scripts/content/figures/figureSchema';
import { renderFigure } from '../../../../scripts/content/figures/renderFigure';
import { readYamlExamples } from '../../../support/readYamlExamples';

const examples = readYamlExamples('docs/figure-diagrams.md');

test('every diagram type has a documented example', () => {
  const expectedTypes = diagramSchemas.map(schema => schema.shape.type.value);

  expect(new Set(examples.map(example => example.type))).toEqual(
    new Set(expectedTypes),
  );
});

test.each(examples)('the documented $type example renders', example => {
  expect(() => renderFigure(figureSchema.parse(example), 'full')).not.toThrow();
});
