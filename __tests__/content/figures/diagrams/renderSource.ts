import { parse } from 'yaml';
import { z } from 'zod';
import { diagramSchemas } from '../../../../scripts/content/figures/diagrams/diagramSchemas';
import { renderDiagram } from '../../../../scripts/content/figures/diagrams/renderDiagram';

const CONTEXTS = {
  full: { usage: 'full', maxWidth: 276, maxHeight: 256 },
  choice: { usage: 'choice', maxWidth: 100, maxHeight: 100 },
};

/** Renders the diagram whose fields `source` lists in YAML flow style. */
export function renderSource(source, usage = 'full') {
  const spec = z
    .discriminatedUnion('type', diagramSchemas)
    .parse(parse(`{${source}}`));
  return renderDiagram(spec, CONTEXTS[usage]);
}
