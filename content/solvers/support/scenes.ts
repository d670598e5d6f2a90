import { getOnlyElement } from './collections';
import { findChoiceLetter, requireFigure } from './figures';

export function getTokenName(token) {
  return token.object ?? token.shape;
}

export function getSceneRows(figure) {
  return requireFigure(figure, 'scene').rows;
}

/** Returns the tokens of the scene `items`, with groups and counts expanded. */
export function expandItems(items) {
  return items.flatMap(expandSceneItem);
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

/** Returns the tokens of a scene `figure` in reading order, with groups and counts expanded. */
export function listSceneTokens(figure) {
  return expandItems(getSceneRows(figure).flat());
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
