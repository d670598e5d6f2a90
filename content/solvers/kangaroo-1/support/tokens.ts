import { getOnlyElement } from '../../support/collections';
import {
  getGridRows,
  listGridCells,
  listSceneTokens,
} from '../../support/figureData';
import { requireFigure } from '../../support/figures';
import { parseTime } from '../../support/time';

export function getTokenName(token) {
  return token.object ?? token.shape;
}

export function getSceneRows(figure) {
  return requireFigure(figure, 'scene').rows;
}

/** Returns the tokens of the scene `items`, with groups and counts expanded. */
export function expandItems(items) {
  return listSceneTokens({ type: 'scene', rows: [items] });
}

/** Returns the object or shape name of each token of a scene `figure`. */
export function listSceneNames(figure) {
  return listSceneTokens(figure).map(getTokenName);
}

/** Returns the token names in each group (box, plate, bag, string) of a scene `figure`. */
export function listSceneGroups(figure) {
  return getSceneRows(figure)
    .flat()
    .filter(item => item.group)
    .map(item => expandItems(item.group).map(getTokenName));
}

/** Returns the only cell of a grid `figure` that holds `symbol`. */
export function findGridCell(figure, symbol) {
  return getOnlyElement(listGridCells(figure, symbol));
}

/** Returns the symbol at a cell of a grid `figure`, or undefined outside the grid. */
export function getGridSymbol(figure, [row, column]) {
  return getGridRows(figure)[row]?.[column];
}

/** Returns the name of the object at `cell` of a grid `figure`, or undefined when there is none. */
export function getGridObject(figure, cell) {
  return figure.legend[getGridSymbol(figure, cell)]?.object;
}

/** Returns the rows of a table `figure`, each cell as its object name or text. */
export function readTableRows(figure) {
  return requireFigure(figure, 'table').rows.map(row =>
    row.map(cell => cell.object ?? cell.text),
  );
}

/** Returns the time of a clock `figure` in minutes after 0:00. */
export function readClockMinutes(figure) {
  return parseTime(requireFigure(figure, 'clock').time);
}
