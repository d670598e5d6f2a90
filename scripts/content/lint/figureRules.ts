import { renderFigure } from '../figures/renderFigure';
import type { FieldError } from '../load/contentErrors';
import type { FigureField } from './fields';

export function checkFigure({ field, spec, usage }: FigureField): FieldError[] {
  try {
    renderFigure(spec, usage);
    return [];
  } catch (error) {
    return [
      {
        field,
        message: error instanceof Error ? error.message : String(error),
      },
    ];
  }
}
