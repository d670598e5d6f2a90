import { renderDiagram } from './diagrams/renderDiagram';
import type { RenderContext } from './drawing';
import { prepareGeometry } from './geometry/prepareGeometry';
import { prepareGrid } from './grid/prepareGrid';
import type { SingleFigureSpec } from './panels/panelsSchema';
import type { ScalableFigure } from './scaling';
import { prepareScene } from './scene/prepareScene';

/** Prepares a figure of any type except `panels`. */
export function prepareSingleFigure(
  spec: SingleFigureSpec,
  context: RenderContext,
): ScalableFigure {
  switch (spec.type) {
    case 'geometry':
      return prepareGeometry(spec, context);
    case 'grid':
      return prepareGrid(spec, context);
    case 'scene':
      return prepareScene(spec, context);
    default: {
      // A diagram fits itself to `context`.
      const drawing = renderDiagram(spec, context);
      return { minScale: 1, maxScale: 1, drawAtScale: () => drawing };
    }
  }
}
