import { deflateRawSync } from 'node:zlib';
import type {
  FigureGroup,
  FigureSet,
  StoredFigure,
} from '../../../src/catalog/catalogData';
import type { FigureId } from '../../../src/types/content';
import type { FigureSpec } from '../figures/figureSchema';
import { renderFigure } from '../figures/renderFigure';

/** Renders figures and collects them in groups. The first segment of a figure id names its group. */
export class FigureCollector {
  private readonly figureSets = new Map<string, FigureSet>();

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
    const objectNames = [...this.figureSets.values()]
      .flatMap(figureSet => Object.values(figureSet))
      .flatMap(figure => figure.objectNames);
    return [...new Set(objectNames)].sort();
  }

  /** Returns a group for each of `groupNames`, even an empty one, so that the set of generated files is constant. */
  encodeGroups(groupNames: readonly string[]): Record<string, FigureGroup> {
    const groups: Record<string, FigureGroup> = Object.fromEntries(
      groupNames.map(name => [name, {}]),
    );
    for (const [setPath, figureSet] of this.figureSets) {
      const [groupName, ownerId] = setPath.split('/');
      groups[groupName][ownerId] = deflateRawSync(
        JSON.stringify(figureSet),
      ).toString('base64');
    }
    return groups;
  }

  private storeFigure(figureId: FigureId, figure: StoredFigure): FigureId {
    const setPath = figureId.split('/', 2).join('/');
    this.figureSets.set(setPath, {
      ...this.figureSets.get(setPath),
      [figureId]: figure,
    });
    return figureId;
  }
}
