import { parseCells } from './cells';
import { getOnlyElement } from './collections';
import { requireFigure } from './figures';
import { parseTime } from './time';
import { countOccurrences, listColumns } from './values';

export function getPanels(figure) {
  return requireFigure(figure, 'panels').panels;
}

export function getGridRows(figure) {
  return requireFigure(figure, 'grid').rows;
}

/** Returns the rows of a grid `figure`, each as an array of symbols. */
export function readGridSymbols(figure) {
  return getGridRows(figure).map(row => [...row]);
}

export function countShadedCellsByColumn(figure) {
  return listColumns(readGridSymbols(figure)).map(column =>
    countOccurrences(column, '#'),
  );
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

export function listShapes(figure, kind) {
  return requireFigure(figure, 'geometry').shapes.filter(
    shape => shape.kind === kind,
  );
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
