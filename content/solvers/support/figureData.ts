import { parseCells } from './cells';
import { getOnlyElement } from './collections';
import { findChoiceLetter, requireFigure } from './figures';

export function getPanels(figure) {
  return requireFigure(figure, 'panels').panels;
}

export function getGridRows(figure) {
  return requireFigure(figure, 'grid').rows;
}

/** Returns the cells of a grid `figure` that hold one of `symbols`: `#` is shaded and `.` is white. */
export function listGridCells(figure, symbols = '#') {
  return parseCells(getGridRows(figure), symbols);
}

/** Returns the `cells` of a grid `figure` as rows of numbers. */
export function readGridNumbers(figure) {
  return requireFigure(figure, 'grid').cells.map(row =>
    row.map(cell => Number(cell.text ?? cell)),
  );
}

export function listShapes(figure, kind) {
  return requireFigure(figure, 'geometry').shapes.filter(
    shape => shape.kind === kind,
  );
}

/** Returns the tokens of a scene `figure` in reading order, with groups and counts expanded. */
export function listSceneTokens(figure) {
  return requireFigure(figure, 'scene').rows.flat().flatMap(expandSceneItem);
}

export function listSceneObjects(figure) {
  return listSceneTokens(figure).map(token => token.object);
}

export function listSceneFills(figure) {
  return listSceneTokens(figure).map(token => token.fill);
}

export function listSceneNumbers(figure) {
  return listSceneTokens(figure).map(token => parseInt(token.text, 10));
}

/** Returns the letter of the picture choice that shows only `objectName`. */
export function findObjectLetter(choiceFigures, objectName) {
  return findChoiceLetter(
    choiceFigures,
    choice => getOnlyElement(listSceneObjects(choice)) === objectName,
  );
}

function expandSceneItem(item) {
  const tokens = item.group ? item.group.flatMap(expandSceneItem) : [item];
  return Array.from({ length: item.count ?? 1 }, () => tokens).flat();
}
