import {
  calculateCellPerimeter,
  hasCell,
  haveSameShape,
  listOrientations,
  listRotations,
  reflectCells,
} from '../support/cells';
import {
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
  sortNumbers,
} from '../support/collections';
import {
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { listCubePositions, listCubes } from '../support/cubes';
import {
  getGridRows,
  getPanels,
  listGridCells,
  listShapes,
} from '../support/figureData';
import { findChoiceLetter, requireFigure } from '../support/figures';
import {
  calculateDistance,
  intersectLines,
  listEdges,
} from '../support/geometry';
import { listDominoTilings, listTranslations } from '../support/grids';
import { isCloseTo } from '../support/numbers';
import { getSideOfLine, isInsidePolygon, isSquare } from '../support/polygons';
import { findObjectLetter } from '../support/scenes';
import { areEqual, countOccurrences, getCommonValue } from '../support/values';
import { declareInspection, type Solvers } from '../support/solver';

/** Returns the part of the convex `polygon` that is left of the directed `line`. */
function clipPolygon(polygon, line) {
  return listEdges(polygon).flatMap(([start, end]) => {
    const vertices = getSideOfLine(line, start) >= 0 ? [start] : [];
    if (getSideOfLine(line, start) * getSideOfLine(line, end) < 0) {
      vertices.push(intersectLines([start, end], line));
    }
    return vertices;
  });
}

/** Returns every rotation and translation of `piece` that lies inside `region`. */
function listPlacements(piece, region) {
  return listRotations(piece).flatMap(cells => listTranslations(cells, region));
}

/** Turns `movingLayers` over onto `fixedLayers`. Layers are listed from the top. */
function foldLayers(movingLayers, fixedLayers) {
  return [...movingLayers].reverse().concat(fixedLayers);
}

export const solvers: Solvers = {
  'kangaroo-2-0061': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const { polygon } = getOnlyElement(listShapes(choice, 'polygon'));
      return polygon.length !== listShapes(choice, 'circle').length;
    }),

  'kangaroo-2-0062': declareInspection(
    'D',
    'A shows four sides and C is curved. The sides of B diverge and those of E are parallel, so each needs a fourth side. Only the sides of D meet inside the envelope.',
  ),

  'kangaroo-2-0063': ({ figure }) => {
    const [left, bottom, width, height] = getOnlyElement(
      listShapes(figure, 'rect'),
    ).rect;
    const square = [
      [left, bottom],
      [left + width, bottom],
      [left + width, bottom + height],
      [left, bottom + height],
    ];
    const triangle = listShapes(figure, 'circle').map(({ circle }) => circle);
    return listEdges(square).reduce(clipPolygon, triangle).length;
  },

  'kangaroo-2-0064': ({ figure }) => {
    const expectedSideCounts = sortNumbers(
      listShapes(figure, 'polygon').map(({ polygon }) => polygon.length),
    );
    // A diagonal divides the sides between two pieces and adds one side to each.
    const listCuts = sideCount =>
      listCompositions(sideCount, 2, 2).map(parts =>
        parts.map(part => part + 1),
      );
    return getOnlyElement(
      listRange(4, 15).filter(sideCount =>
        listCuts(sideCount).some(([keptPiece, recutPiece]) =>
          listCuts(recutPiece).some(pieces =>
            areEqual(sortNumbers([keptPiece, ...pieces]), expectedSideCounts),
          ),
        ),
      ),
    );
  },

  'kangaroo-2-0065': ({ figure }) => {
    const listCenters = fill =>
      listShapes(figure, 'circle')
        .filter(shape => shape.fill === fill)
        .map(({ circle }) => circle);
    const pegTriples = listCombinations(listCenters('black'), 3);
    return listCenters('white').filter(hole =>
      pegTriples.some(pegs => isSquare([...pegs, hole])),
    ).length;
  },

  'kangaroo-2-0066': ({ figure, choiceFigures }) => {
    const rotatedPieces = [...'abcd'].flatMap(symbol =>
      listRotations(listGridCells(figure, symbol)),
    );
    return findChoiceLetter(
      choiceFigures,
      choice =>
        !rotatedPieces.some(piece =>
          haveSameShape(piece, listGridCells(choice)),
        ),
    );
  },

  'kangaroo-2-0067': ({ figure, choiceFigures }) => {
    const quilt = listGridCells(figure, 'yh');
    const holes = listGridCells(figure, 'h');
    return findChoiceLetter(choiceFigures, choice =>
      listPlacements(listGridCells(choice), quilt).some(patch =>
        holes.every(hole => hasCell(patch, hole)),
      ),
    );
  },

  'kangaroo-2-0068': ({ choiceFigures }) =>
    findChoiceLetter(choiceFigures, choice => {
      const sideLength = Math.sqrt(listGridCells(choice, '#.').length);
      const square = listTuples(listRange(0, sideLength - 1), 2);
      const whitePlacements = listPlacements(
        listGridCells(choice, '.'),
        square,
      );
      return listPlacements(listGridCells(choice, '#'), square).some(
        shadedPiece =>
          whitePlacements.some(whitePiece =>
            whitePiece.every(cell => !hasCell(shadedPiece, cell)),
          ),
      );
    }),

  'kangaroo-2-0069': ({ figure }) => {
    const [cardPanel, stickerPanel] = getPanels(figure);
    const card = listGridCells(cardPanel, '.');
    const placements = listPlacements(listGridCells(stickerPanel), card);
    return listRange(1, placements.length).find(stickerCount =>
      listCombinations(placements, stickerCount).some(
        stickers => listDistinct(stickers.flat()).length === card.length,
      ),
    );
  },

  'kangaroo-2-0070': ({ figure }) => {
    const shadedTileCount = 2;
    const [picture] = getPanels(figure);
    const rows = getGridRows(picture);
    const countSolidTiles = (tiling, symbol) =>
      tiling.filter(tile =>
        tile.every(([row, column]) => rows[row][column] === symbol),
      ).length;
    return getCommonValue(
      listDominoTilings(listGridCells(picture, '#.'))
        .filter(tiling => countSolidTiles(tiling, '#') === shadedTileCount)
        .map(tiling => countSolidTiles(tiling, '.')),
    );
  },

  'kangaroo-2-0071': ({ figure, choiceFigures }) => {
    const listFeaturePoints = mitten => [
      ...getOnlyElement(listShapes(mitten, 'curve')).curve,
      getOnlyElement(listShapes(mitten, 'star')).at,
      getOnlyElement(listShapes(mitten, 'circle')).circle,
    ];
    const [left, , width] = listShapes(figure, 'rect')[0].rect;
    const axisX = left + width / 2;
    const mirroredPoints = listFeaturePoints(figure).map(([x, y]) => [
      2 * axisX - x,
      y,
    ]);
    return findChoiceLetter(choiceFigures, choice =>
      listFeaturePoints(choice).every((point, index) =>
        isCloseTo(calculateDistance(point, mirroredPoints[index]), 0),
      ),
    );
  },

  'kangaroo-2-0072': ({ figure }) => {
    const appleCount = 6;
    const pearCount = 4;
    const lineLabel = getOnlyElement(
      listShapes(figure, 'text').filter(({ at: [mirrorX] }) => {
        const leftFruits = listShapes(figure, 'object')
          .filter(({ at: [x] }) => x < mirrorX)
          .map(({ object }) => object);
        const visibleFruits = [...leftFruits, ...leftFruits];
        return (
          countOccurrences(visibleFruits, 'red-apple') === appleCount &&
          countOccurrences(visibleFruits, 'pear') === pearCount
        );
      }),
    );
    return Number(lineLabel.text);
  },

  'kangaroo-2-0073': ({ figure }) => {
    const { legend } = requireFigure(figure, 'grid');
    const removedSymbol = getOnlyElement(
      Object.keys(legend).filter(symbol => {
        const cells = listGridCells(figure, '#abcde'.replace(symbol, ''));
        return listRotations(reflectCells(cells)).some(reflection =>
          haveSameShape(reflection, cells),
        );
      }),
    );
    return Number(legend[removedSymbol].text);
  },

  'kangaroo-2-0074': ({ figure }) => {
    const [before, after] = getPanels(figure);
    const afterRows = getGridRows(after);
    const lastIndex = afterRows.length - 1;
    const reflections = [
      ([row, column]) => [row, lastIndex - column],
      ([row, column]) => [lastIndex - row, column],
      ([row, column]) => [column, row],
      ([row, column]) => [lastIndex - column, lastIndex - row],
    ];
    const reflectCell = getOnlyElement(
      reflections.filter(reflection =>
        [...'os'].every(symbol =>
          areEqual(
            listGridCells(before, symbol).map(reflection),
            listGridCells(after, symbol),
          ),
        ),
      ),
    );
    const [crossRow, crossColumn] = reflectCell(
      getOnlyElement(listGridCells(before, 'x')),
    );
    return Number(afterRows[crossRow][crossColumn]);
  },

  'kangaroo-2-0075': ({ figure }) => {
    const leftFacingCount = 6;
    const mirroredDirections = { left: 'right', right: 'left' };
    const visibleFish = listShapes(figure, 'object').map(({ mirror }) =>
      mirror ? 'right' : 'left',
    );
    return getCommonValue(
      listRange(0, leftFacingCount)
        .flatMap(hiddenCount => listTuples(['left', 'right'], hiddenCount))
        .map(hiddenFish => [...visibleFish, ...hiddenFish])
        .map(leftHalf =>
          leftHalf.flatMap(direction => [
            direction,
            mirroredDirections[direction],
          ]),
        )
        .filter(
          picture => countOccurrences(picture, 'left') === leftFacingCount,
        )
        .map(picture => picture.length - visibleFish.length),
    );
  },

  'kangaroo-2-0076': declareInspection(
    'A',
    'The right half of the mask has one whole eye away from the fold, and half of the nose and half of the mouth on the fold. Only A has exactly these holes.',
  ),

  'kangaroo-2-0077': () => {
    const foldCount = 3;
    let faces = ['front', 'back'];
    for (let fold = 0; fold < foldCount; fold += 1) {
      faces = foldLayers(faces, faces);
    }
    const innerFaces = faces.slice(1, -1);
    return innerFaces.length;
  },

  'kangaroo-2-0078': ({ figure, choiceFigures }) => {
    const pictures = listShapes(figure, 'object').map(({ object }) => object);
    const foldRow = ([left, middle, right]) =>
      foldLayers([right], foldLayers([left], [middle]));
    const topRow = pictures.slice(0, 3);
    const bottomRow = pictures.slice(3);
    const [, , thirdLayer] = foldLayers(foldRow(topRow), foldRow(bottomRow));
    return findObjectLetter(choiceFigures, thirdLayer);
  },

  'kangaroo-2-0079': ({ figure, choiceFigures }) => {
    const [openPanel, foldedPanel] = getPanels(figure);
    const [, , sideLength] = getOnlyElement(listShapes(openPanel, 'rect')).rect;
    const center = sideLength / 2;
    const foldPoint = ([x, y]) => {
      const distanceX = Math.abs(x - center);
      const distanceY = Math.abs(y - center);
      if (distanceX + distanceY <= center) {
        return [x, y];
      }
      return [
        center + Math.sign(x - center) * (center - distanceY),
        center + Math.sign(y - center) * (center - distanceX),
      ];
    };
    const hasFillAt = (panel, fill, point) =>
      listShapes(panel, 'polygon').some(
        shape => shape.fill === fill && isInsidePolygon(shape.polygon, point),
      );
    // A choice is either a whole square with white holes or a yellow outline.
    const isRemoved = (choice, point) =>
      listShapes(choice, 'rect').length > 0
        ? hasFillAt(choice, 'white', point)
        : !hasFillAt(choice, 'yellow', point);
    // The unequal offsets keep every sample off the folds and the cuts.
    const samples = listTuples(listRange(0, sideLength - 0.5, 0.5), 2).map(
      ([x, y]) => [x + 0.13, y + 0.29],
    );
    return findChoiceLetter(choiceFigures, choice =>
      samples.every(
        point =>
          isRemoved(choice, point) ===
          hasFillAt(foldedPanel, 'black', foldPoint(point)),
      ),
    );
  },

  'kangaroo-2-0080': ({ choiceFigures }) => {
    const cubeCount = 6;
    const floorCubeCount = 4;
    return findChoiceLetter(choiceFigures, choice => {
      const levels = listCubePositions(choice).map(([, , level]) => level);
      return (
        levels.length === cubeCount &&
        countOccurrences(levels, 0) === floorCubeCount
      );
    });
  },

  'kangaroo-2-0081': ({ figure }) => {
    const fills = listCubes(figure).map(({ fill }) => fill);
    return countOccurrences(fills, 'white') - countOccurrences(fills, 'black');
  },

  'kangaroo-2-0082': ({ figure, choiceFigures }) => {
    const cubeCount = 18;
    const frontRows = getGridRows(getOnlyElement(getPanels(figure)));
    return findChoiceLetter(
      choiceFigures,
      choice =>
        getGridRows(choice)[0].length === frontRows[0].length &&
        listGridCells(choice).length * frontRows.length === cubeCount,
    );
  },

  'kangaroo-2-0083': ({ figure, choiceFigures }) => {
    const hole = listGridCells(figure, '.');
    const axes = [0, 1, 2];
    return findChoiceLetter(choiceFigures, choice =>
      axes.some(axis => {
        const projection = listDistinct(
          listCubePositions(choice).map(position =>
            position.filter((_, index) => index !== axis),
          ),
        );
        return listOrientations(projection).some(
          cells => listPlacements(cells, hole).length > 0,
        );
      }),
    );
  },

  'kangaroo-2-0084': ({ choiceFigures }) => {
    const facesPerCube = 6;
    const paintedFaceCount = 4;
    const expectedCubeCount = 2;
    return findChoiceLetter(choiceFigures, choice => {
      const cubes = listCubePositions(choice);
      const paintedCounts = cubes.map(cube => {
        const neighbors = cubes.filter(
          other =>
            Math.hypot(...other.map((value, axis) => value - cube[axis])) === 1,
        );
        return facesPerCube - neighbors.length;
      });
      return (
        countOccurrences(paintedCounts, paintedFaceCount) === expectedCubeCount
      );
    });
  },

  'kangaroo-2-0085': ({ choiceFigures }) => {
    const stickCount = 10;
    return findChoiceLetter(
      choiceFigures,
      choice =>
        calculateCellPerimeter(listGridCells(choice, 'g')) === stickCount,
    );
  },

  'kangaroo-2-0086': ({ figure, choiceFigures }) => {
    // The sides and the objects are both listed clockwise from the snail.
    const sideLengths = listShapes(figure, 'length').map(({ label }) =>
      Number(label),
    );
    const destination = getOnlyElement(
      listShapes(figure, 'object').filter(
        (_, index) =>
          calculateSum(sideLengths.slice(0, index)) ===
          calculateSum(sideLengths) / 2,
      ),
    );
    return findObjectLetter(choiceFigures, destination.object);
  },

  'kangaroo-2-0087': () => {
    const ribbonLength = 25;
    const sideCount = 4;
    return getOnlyElement(
      listRange(1, ribbonLength).filter(
        usedLength => ribbonLength - usedLength === usedLength / sideCount,
      ),
    );
  },

  'kangaroo-2-0088': () => {
    const foldedPerimeter = 14;
    const foldLength = 5;
    return getOnlyElement(
      listRange(1, 100).filter(
        perimeter => perimeter / 2 + foldLength === foldedPerimeter,
      ),
    );
  },
};
