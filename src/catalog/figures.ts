import { composeFigureSvg } from '../domain/figureSvg';
import { memoizeByString } from '../domain/memoize';
import type { Figure, FigureId } from '../types/content';
import { decodeFigureSet } from './figureSets';
import { LOADERS as FIGURE_LOADERS } from './generated/modules/figureLoaders';
import { loadData as loadObjects } from './generated/modules/objects';
import { createLookup } from './lookup';

const CACHED_SET_COUNT = 50;

const getObjectMarkup = createLookup('objectName', () =>
  Object.entries(loadObjects()),
);

const getGroupLookup = createLookup('figure group', () =>
  FIGURE_LOADERS.map(([groupName, loadFigures]) => [
    groupName,
    createLookup('figure owner', () => Object.entries(loadFigures())),
  ]),
);

// The figures of one problem are drawn together, so they share one decoding.
const getSetLookup = memoizeByString(
  encodedSet =>
    createLookup('figureId', () => Object.entries(decodeFigureSet(encodedSet))),
  CACHED_SET_COUNT,
);

/** Returns a complete SVG document. */
export function getFigure(figureId: FigureId): Figure {
  const [groupName, ownerId] = figureId.split('/');
  const getEncodedSet = getGroupLookup(groupName);
  const getSetFigure = getSetLookup(getEncodedSet(ownerId));
  const figure = getSetFigure(figureId);
  return {
    svg: composeFigureSvg(figure, getObjectMarkup),
    width: figure.width,
    height: figure.height,
    altText: figure.altText,
  };
}
