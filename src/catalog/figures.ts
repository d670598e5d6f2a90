import { composeFigureSvg } from '../domain/figureSvg';
import type { Figure, FigureId } from '../types/content';
import { LOADERS as FIGURE_LOADERS } from './generated/modules/figureLoaders';
import { loadData as loadObjects } from './generated/modules/objects';
import { createLookup } from './lookup';

const getObjectMarkup = createLookup('objectName', () =>
  Object.entries(loadObjects()),
);

const getGroupLookup = createLookup('figure group', () =>
  FIGURE_LOADERS.map(([groupName, loadFigures]) => [
    groupName,
    createLookup('figureId', () => Object.entries(loadFigures())),
  ]),
);

/** Returns a complete SVG document. The first call for a group parses that group's markup. */
export function getFigure(figureId: FigureId): Figure {
  const [groupName] = figureId.split('/');
  const getGroupFigure = getGroupLookup(groupName);
  const figure = getGroupFigure(figureId);
  return {
    svg: composeFigureSvg(figure, getObjectMarkup),
    width: figure.width,
    height: figure.height,
    altText: figure.altText,
  };
}
