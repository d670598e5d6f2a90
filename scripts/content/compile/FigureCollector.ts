import type {
  FigureGroup,
  StoredFigure,
} from '../../../src/catalog/catalogData';
import type { FigureId } from '../../../src/types/content';
import type { FigureSpec } from '../figures/figureSchema';
import { renderFigure } from '../figures/renderFigure';

/** Renders figures and collects them in groups. The first segment of a figure id names its group. */
export class FigureCollector {
  readonly groups: Record<string, FigureGroup>;

  /** Every group exists even when empty, so that the set of generated files is constant. */
  constructor(groupNames: readonly string[]) {
    this.groups = Object.fromEntries(groupNames.map(name => [name, {}]));
  }

  /** Returns `figureId`, or undefined when there is no `spec`. */
  addFigure(
    figureId: FigureId,
    spec?: FigureSpec & { altText: string },
  ): FigureId | undefined {
    return (
      spec &&
      this.storeFigure(figureId, {
        ...renderFigure(spec, 'full'),
        altText: spec.altText,
      })
    );
  }

  addChoiceFigure(
    figureId: FigureId,
    spec: FigureSpec,
    altText: string,
  ): FigureId {
    return this.storeFigure(figureId, {
      ...renderFigure(spec, 'choice'),
      altText,
    });
  }

  listObjectNames(): string[] {
    const objectNames = Object.values(this.groups)
      .flatMap(group => Object.values(group))
      .flatMap(figure => figure.objectNames);
    return [...new Set(objectNames)].sort();
  }

  private storeFigure(figureId: FigureId, figure: StoredFigure): FigureId {
    const [groupName] = figureId.split('/');
    this.groups[groupName][figureId] = figure;
    return figureId;
  }
}
