import { hasCell, listAdjacentCells, parseCells } from '../support/cells';
import {
  calculateMean,
  calculateProduct,
  calculateSum,
  getOnlyElement,
  listDistinct,
  listRange,
} from '../support/collections';
import {
  listCartesianProduct,
  listCombinations,
  listPermutations,
  listTuples,
} from '../support/combinatorics';
import { foldCubeNet, OPPOSITE_FACES } from '../support/cubeNets';
import { getPanels, listGridCells, listShapes } from '../support/figureData';
import { requireFigure } from '../support/figures';
import {
  calculateAngle,
  calculateDistance,
  calculatePolygonArea,
  interpolatePoint,
  intersectLines,
  ORIGIN,
  rotatePoint,
} from '../support/geometry';
import { calculateArcLength } from '../support/measurement';
import { calculateModulo, isCloseTo, listDivisors } from '../support/numbers';
import { hasPoint } from '../support/polygons';
import { findRoot, listReachableStates } from '../support/search';
import { areEqual, getCommonValue, listColumns } from '../support/values';
import type { Solvers } from '../support/solver';

/** Returns the point at `distance` from the start, in the direction `degrees` from the x-axis. */
function movePoint([x, y], distance, degrees) {
  const [offsetX, offsetY] = rotatePoint([distance, 0], degrees);
  return [x + offsetX, y + offsetY];
}

/** Returns the cells of each rectangle of `area` cells that fits a square grid of side `gridSize`. */
function listGridRectangles(area, gridSize) {
  return listDivisors(area).flatMap(height => {
    const width = area / height;
    return listCartesianProduct([
      listRange(0, gridSize - height),
      listRange(0, gridSize - width),
    ]).map(([top, left]) =>
      listCartesianProduct([
        listRange(top, top + height - 1),
        listRange(left, left + width - 1),
      ]),
    );
  });
}

function hasHalfTurnSymmetry(points) {
  const center = listColumns(points).map(calculateMean);
  return points
    .map(point => rotatePoint(point, 180, center))
    .every(image => hasPoint(points, image));
}

function listLatinSquares(size) {
  const permutations = listPermutations(listRange(0, size - 1));
  const addRow = rows =>
    permutations
      .filter(candidate =>
        rows.every(row =>
          row.every((value, index) => value !== candidate[index]),
        ),
      )
      .map(candidate => [...rows, candidate]);
  return listRange(1, size).reduce(squares => squares.flatMap(addRow), [[]]);
}

function listAdjacentCubes([x, y, z]) {
  return [-1, 1].flatMap(step => [
    [x + step, y, z],
    [x, y + step, z],
    [x, y, z + step],
  ]);
}

/** Returns the die after one roll in each direction, in the order of `listAdjacentCells`. */
function listRolledDice({ bottom, north, east }) {
  const oppositeSum = 7;
  return [
    { bottom: north, north: oppositeSum - bottom, east },
    { bottom: east, north, east: oppositeSum - bottom },
    { bottom: oppositeSum - north, north: bottom, east },
    { bottom: oppositeSum - east, north, east: bottom },
  ];
}

/** Returns the bottom face on each cell of `path`, starting with `startDie` on its first cell. */
function listPrintedFaces(startDie, path) {
  const dice = [startDie];
  path.slice(1).forEach((cell, index) => {
    const direction = listAdjacentCells(path[index]).findIndex(neighbor =>
      areEqual(neighbor, cell),
    );
    dice.push(listRolledDice(dice[index])[direction]);
  });
  return dice.map(die => die.bottom);
}

export const solvers: Solvers = {
  'kangaroo-7-0061': ({ figure }) => {
    const [, , width, height] = listShapes(figure, 'rect')[0].rect;
    const [tileCorner, nextCorner] = listShapes(figure, 'polygon')[0].polygon;
    return (width * height) / calculateDistance(tileCorner, nextCorner) ** 2;
  },

  'kangaroo-7-0062': ({ figure }) => {
    const { rows, legend } = requireFigure(figure, 'grid');
    const findCell = symbol => getOnlyElement(parseCells(rows, symbol));
    const carrotCell = findCell('k');
    const signSymbols = Object.keys(legend).filter(
      symbol => legend[symbol].text,
    );
    let layouts = [[]];
    for (const symbol of signSymbols) {
      const signCell = findCell(symbol);
      const candidates = listGridRectangles(
        Number(legend[symbol].text),
        rows.length,
      ).filter(plot => hasCell(plot, signCell));
      layouts = layouts.flatMap(plots =>
        candidates
          .filter(plot => !plots.flat().some(cell => hasCell(plot, cell)))
          .map(plot => [...plots, plot]),
      );
    }
    return getCommonValue(
      layouts.map(
        plots => plots.find(plot => hasCell(plot, carrotCell)).length,
      ),
    );
  },

  'kangaroo-7-0063': () => {
    const paneCount = 20;
    const studCount = 31;
    const outerCornerCount = 4;
    // A crossing holds four pane corners, and a T-joint holds two.
    return getOnlyElement(
      listRange(0, studCount).filter(
        crossingCount =>
          outerCornerCount +
            4 * crossingCount +
            2 * (studCount - crossingCount) ===
          4 * paneCount,
      ),
    );
  },

  'kangaroo-7-0064': () => {
    const sideLengths = [4, 2, 2, 3, 4, 2, 2, 3];
    const exteriorAngle = 180 - 135;
    const diamondArea = Math.sin(Math.PI / 4);
    const vertices = [ORIGIN];
    sideLengths.forEach((length, index) => {
      vertices.push(movePoint(vertices[index], length, index * exteriorAngle));
    });
    const trayArea = calculatePolygonArea(vertices);
    return getOnlyElement(
      listRange(0, trayArea).filter(squareCount => {
        const diamondCount = (trayArea - squareCount) / diamondArea;
        return isCloseTo(diamondCount, Math.round(diamondCount));
      }),
    );
  },

  'kangaroo-7-0065': () => {
    const symmetryOrders = [9, 6];
    return listRange(1, 360).find(degrees =>
      symmetryOrders.every(order => degrees % (360 / order) === 0),
    );
  },

  'kangaroo-7-0066': ({ figure, choices }) => {
    const counters = listShapes(figure, 'circle');
    return getOnlyElement(
      choices.filter(label =>
        hasHalfTurnSymmetry(
          counters
            .filter(counter => counter.label !== label)
            .map(counter => counter.circle),
        ),
      ),
    );
  },

  'kangaroo-7-0067': ({ choices }) => {
    const axisAngles = [0, 75];
    const listReflections = degrees =>
      axisAngles.map(axis => calculateModulo(2 * axis - degrees, 360));
    const orbitSizes = listDistinct(
      listRange(0, 180, 0.5).map(
        degrees => listReachableStates(degrees, listReflections).length,
      ),
    );
    // A remainder of 1 is a hole at the center.
    const isPossibleCount = count =>
      count <= 1 ||
      orbitSizes.some(size => size <= count && isPossibleCount(count - size));
    return getOnlyElement(choices.map(Number).filter(isPossibleCount));
  },

  'kangaroo-7-0068': ({ figure }) => {
    const zigzag = listShapes(figure, 'line')[0].line;
    // The right angles of a square's two triangles are at the corners off its diagonal.
    const rightAngleVertices = zigzag
      .slice(1)
      .flatMap(([endX, endY], index) => {
        const [startX, startY] = zigzag[index];
        return [
          [startX, endY],
          [endX, startY],
        ];
      });
    return listDistinct(rightAngleVertices).length;
  },

  'kangaroo-7-0069': () => {
    const squareCount = 20;
    const inkySquare = 8;
    const squareCountsBeforeFolds = [7, 9];
    return listReachableStates(inkySquare, square =>
      squareCountsBeforeFolds
        .map(count => 2 * count + 1 - square)
        .filter(image => image >= 1 && image <= squareCount),
    ).length;
  },

  'kangaroo-7-0070': () => {
    const foldCount = 4;
    const valleyLength = 54;
    const ridgeLength = 42;
    // A fold makes a valley in each face-up layer and a ridge in each face-down layer.
    const foldSheet = ({
      sides,
      faceUpCount,
      faceDownCount,
      valleys,
      ridges,
    }) => ({
      sides: [sides[1] / 2, sides[0]],
      faceUpCount: faceUpCount + faceDownCount,
      faceDownCount: faceUpCount + faceDownCount,
      valleys: valleys + faceUpCount * sides[0],
      ridges: ridges + faceDownCount * sides[0],
    });
    const sheets = listTuples(listRange(1, valleyLength), 2).filter(sides => {
      const flatSheet = {
        sides,
        faceUpCount: 1,
        faceDownCount: 0,
        valleys: 0,
        ridges: 0,
      };
      const { valleys, ridges } = listRange(1, foldCount).reduce(
        foldSheet,
        flatSheet,
      );
      return valleys === valleyLength && ridges === ridgeLength;
    });
    return calculateProduct(getOnlyElement(sheets));
  },

  'kangaroo-7-0071': ({ figure }) => {
    const size = 4;
    const shownCubes = requireFigure(figure, 'cubes').cubes;
    const isHidden = ([x, y, z]) => x < size - 1 && y > 0 && z < size - 1;
    return getCommonValue(
      listLatinSquares(size)
        .filter(levels => shownCubes.every(([x, y, z]) => levels[x][y] === z))
        .map(levels => levels.flatMap((row, x) => row.map((z, y) => [x, y, z])))
        .map(blackCubes => blackCubes.filter(isHidden).length),
    );
  },

  'kangaroo-7-0072': ({ figure }) => {
    const { heights } = getPanels(figure)[0];
    const isInside = ([row, column]) => heights[row]?.[column] !== undefined;
    const holdsWater = (start, level) => {
      const isOpen = ([row, column]) => (heights[row]?.[column] ?? 0) < level;
      return listReachableStates(start, cell =>
        isInside(cell) ? listAdjacentCells(cell).filter(isOpen) : [],
      ).every(({ state }) => isInside(state));
    };
    const maxHeight = Math.max(...heights.flat());
    return heights.flatMap((rowHeights, row) =>
      rowHeights.flatMap((height, column) =>
        listRange(height + 1, maxHeight).filter(level =>
          holdsWater([row, column], level),
        ),
      ),
    ).length;
  },

  'kangaroo-7-0073': ({ figure }) => {
    const nightCount = 3;
    const growCrystal = cubes =>
      listDistinct([...cubes, ...cubes.flatMap(listAdjacentCubes)]);
    const crystal = listRange(1, nightCount).reduce(
      growCrystal,
      getPanels(figure)[0].cubes,
    );
    const occupiedKeys = new Set(crystal.map(String));
    return crystal
      .flatMap(listAdjacentCubes)
      .filter(cube => !occupiedKeys.has(String(cube))).length;
  },

  'kangaroo-7-0074': () => {
    const cornerCount = 8;
    // R marks a rising diagonal, and F marks a falling one.
    const net = ['_F__', 'RFFF', '__F_'];
    const cells = parseCells(net, 'RF');
    const touchedCorners = foldCubeNet(cells).flatMap(
      ({ face, topEdge, rightEdge }, index) => {
        const [row, column] = cells[index];
        const upperEndSide =
          net[row][column] === 'R' ? rightEdge : OPPOSITE_FACES[rightEdge];
        return [
          [face, topEdge, upperEndSide].sort(),
          [face, OPPOSITE_FACES[topEdge], OPPOSITE_FACES[upperEndSide]].sort(),
        ];
      },
    );
    return cornerCount - listDistinct(touchedCorners).length;
  },

  'kangaroo-7-0075': ({ figure }) => {
    const dotTotal = 45;
    const startCell = [2, 0];
    const cells = listGridCells(figure, '.#');
    const path = listReachableStates(startCell, cell =>
      listAdjacentCells(cell).filter(neighbor => hasCell(cells, neighbor)),
    ).map(({ state }) => state);
    const shadedIndex = path.findIndex(cell =>
      hasCell(listGridCells(figure), cell),
    );
    const mirrorImageDice = [
      { bottom: 1, north: 2, east: 3 },
      { bottom: 1, north: 3, east: 2 },
    ];
    return getCommonValue(
      mirrorImageDice
        .flatMap(die => listReachableStates(die, listRolledDice))
        .map(({ state }) => listPrintedFaces(state, path))
        .filter(faces => calculateSum(faces) === dotTotal)
        .map(faces => faces[shadedIndex]),
    );
  },

  'kangaroo-7-0076': () => {
    const largeSide = 12;
    const cuts = [
      { side: 3, outerSideCount: 2 },
      { side: 4, outerSideCount: 1 },
      { side: 2, outerSideCount: 1 },
    ];
    const removedLength = calculateSum(
      cuts.map(cut => cut.side * cut.outerSideCount),
    );
    const addedLength = calculateSum(
      cuts.map(cut => cut.side * (3 - cut.outerSideCount)),
    );
    return 3 * largeSide - removedLength + addedLength;
  },

  'kangaroo-7-0077': () => {
    const walks = [
      { distance: 15, degrees: 0 },
      { distance: 4, degrees: 60 },
      { distance: 11, degrees: 120 },
      { distance: 9, degrees: 240 },
    ];
    const end = walks.reduce(
      (point, { distance, degrees }) => movePoint(point, distance, degrees),
      ORIGIN,
    );
    // The walks at 180 and 300 degrees lead from `end` back to the origin.
    const corner = intersectLines(
      [end, movePoint(end, 1, 180)],
      [ORIGIN, movePoint(ORIGIN, 1, 300)],
    );
    return (
      calculateSum(walks.map(walk => walk.distance)) +
      calculateDistance(end, corner) +
      calculateDistance(corner, ORIGIN)
    );
  },

  'kangaroo-7-0078': () => {
    const [leftArea, centerArea, rightArea] = [30, 50, 15];
    const [topArea, middleArea] = [10, 45];
    // An area-preserving stretch makes the left column 1 wide.
    const leftWidth = 1;
    const leftHeight = leftArea / leftWidth;
    const centerHeight = leftHeight - topArea / leftWidth;
    const centerWidth = centerArea / centerHeight;
    const rightHeight = centerHeight - middleArea / (leftWidth + centerWidth);
    const rightWidth = rightArea / rightHeight;
    return leftHeight * (leftWidth + centerWidth + rightWidth);
  },

  'kangaroo-7-0079': ({ figure, choices }) => {
    const { points } = requireFigure(figure, 'geometry');
    const calculateArea = label =>
      calculatePolygonArea([points.A, points.B, points[label]]);
    return getOnlyElement(
      choices.filter(label => calculateArea(label) === 2 * calculateArea('C')),
    );
  },

  'kangaroo-7-0080': () => {
    const areaAEF = 12;
    const areaCEF = 48;
    // A stretch keeps area ratios, so the rectangle is a unit square.
    const [pointA, pointB, pointC, pointD] = [[0, 1], [1, 1], [1, 0], ORIGIN];
    const calculateShare = (apex, fraction) =>
      calculatePolygonArea([
        apex,
        interpolatePoint(pointA, pointB, fraction),
        interpolatePoint(pointA, pointD, fraction),
      ]);
    const sideFraction = findRoot(
      fraction =>
        calculateShare(pointA, fraction) / calculateShare(pointC, fraction) -
        areaAEF / areaCEF,
      0.01,
      1,
    );
    return areaAEF / calculateShare(pointA, sideFraction);
  },

  'kangaroo-7-0081': () => {
    const side = 6;
    const leftArea = 41;
    const leftPiece = { bumpCount: 3, dentCount: 1 };
    const rightPiece = { bumpCount: 1, dentCount: 3 };
    const calculateArea = ({ bumpCount, dentCount }, radius) =>
      side ** 2 + ((bumpCount - dentCount) * Math.PI * radius ** 2) / 2;
    const bumpRadius = findRoot(
      radius => calculateArea(leftPiece, radius) - leftArea,
      0,
      side / 2,
    );
    return calculateArea(rightPiece, bumpRadius);
  },

  'kangaroo-7-0082': () => {
    const side = 6;
    const outwardArcCount = 5;
    const inwardArcCount = 2;
    const nose = movePoint(movePoint(ORIGIN, side, 150), side, 210);
    const body = [
      ORIGIN,
      movePoint(ORIGIN, side, 150),
      nose,
      movePoint(ORIGIN, side, 210),
    ];
    const tail = [
      ORIGIN,
      movePoint(ORIGIN, side, -30),
      movePoint(ORIGIN, side, 30),
    ];
    const arcRadians = Math.PI / 3;
    const segmentArea = (side ** 2 * (arcRadians - Math.sin(arcRadians))) / 2;
    return (
      calculatePolygonArea(body) +
      calculatePolygonArea(tail) +
      (outwardArcCount - inwardArcCount) * segmentArea
    );
  },

  'kangaroo-7-0083': () => {
    const stringAngle = 17;
    const calculateStringAngle = rampAngle => {
      const topCorner = rotatePoint([1, 1], rampAngle);
      return calculateAngle(ORIGIN, topCorner, movePoint(topCorner, 1, 270));
    };
    // The string is uphill of the diagonal only on a ramp below 45 degrees.
    return findRoot(
      rampAngle => calculateStringAngle(rampAngle) - stringAngle,
      0,
      45,
    );
  },

  'kangaroo-7-0084': () => {
    const knownAngles = [25, 75, 100, 120, 140];
    // The trail at 0 degrees is one whose three angles are all known.
    const directions = knownAngles.flatMap(angle => [angle, 360 - angle]);
    const sixthAngles = listCombinations(directions, 3)
      .map(trails =>
        listCombinations([0, ...trails], 2)
          .map(([first, second]) => Math.abs(first - second))
          .map(difference => Math.min(difference, 360 - difference)),
      )
      .filter(angles => knownAngles.every(angle => angles.includes(angle)))
      .map(angles => calculateSum(angles) - calculateSum(knownAngles));
    return Math.max(...sixthAngles);
  },

  'kangaroo-7-0085': () => {
    const knownAngle = 155;
    const [left, top, right] = [150, 90, 30].map(degrees =>
      movePoint(ORIGIN, 1, degrees),
    );
    const edgeStart = interpolatePoint(left, top, 0.5);
    const edgeEnd = intersectLines(
      [edgeStart, rotatePoint(left, knownAngle, edgeStart)],
      [top, right],
    );
    return calculateAngle(edgeStart, edgeEnd, right);
  },

  'kangaroo-7-0086': () => {
    const angleA = 104;
    const angleB = 76;
    const pointA = ORIGIN;
    const pointB = [1, 0];
    const pointC = rotatePoint(pointA, -angleB, pointB);
    const pointE = rotatePoint(pointB, angleA, pointA);
    const directionED = findRoot(
      degrees => calculateDistance(movePoint(pointE, 1, degrees), pointC) - 1,
      0,
      180,
    );
    return calculateAngle(pointA, movePoint(pointE, 1, directionED), pointC);
  },

  'kangaroo-7-0087': ({ figure }) => {
    const metersPerUnit = 5;
    const [start, ...arcs] = listShapes(figure, 'region')[0].region;
    const arcStarts = [start, ...arcs.map(arc => arc.to)];
    const arcLengths = arcs.map(({ arc: center, to: end }, index) =>
      calculateArcLength(
        calculateDistance(center, end),
        calculateAngle(arcStarts[index], center, end),
      ),
    );
    return metersPerUnit * calculateSum(arcLengths);
  },

  'kangaroo-7-0088': () => {
    const radius = 6;
    const nailDistance = 6;
    const leftNail = [-nailDistance / 2, 0];
    const rightNail = [nailDistance / 2, 0];
    const maxCenterY = findRoot(
      y => calculateDistance([0, y], leftNail) - radius,
      0,
      radius,
    );
    const topCenter = [0, maxCenterY];
    const bottomCenter = [0, -maxCenterY];
    // Pivoting on one nail, the far point of the hoop draws an arc with the diameter as its radius.
    const pivotArcLength = calculateArcLength(
      2 * radius,
      calculateAngle(topCenter, leftNail, bottomCenter),
    );
    // Touching both nails, the hoop itself joins the two pivot arcs.
    const hoopArcLength = calculateArcLength(
      radius,
      calculateAngle(leftNail, topCenter, rightNail),
    );
    return 2 * (pivotArcLength + hoopArcLength);
  },

  'kangaroo-7-0089': ({ figure, choices }) => {
    const { points } = requireFigure(figure, 'geometry');
    const radius = calculateDistance(points.O, points.A);
    return getOnlyElement(
      choices.filter(label =>
        isCloseTo(calculateDistance(points.O, points[label]), radius),
      ),
    );
  },

  'kangaroo-7-0090': () => {
    const joeyPerimeter = 20;
    const motherPerimeter = 60;
    const joeyGrams = 4;
    return joeyGrams * (motherPerimeter / joeyPerimeter) ** 2;
  },

  'kangaroo-7-0091': () => {
    const knownSums = [10, 13, 18];
    const areas = listRange(-50, 50)
      .flatMap(fourthSum => listPermutations([...knownSums, fourthSum]))
      .flatMap(([bottomLeft, bottomRight, topLeft, topRight]) => {
        const width = bottomRight - bottomLeft;
        const height = topLeft - bottomLeft;
        const isRectangle =
          width > 0 && height > 0 && topRight === bottomLeft + width + height;
        return isRectangle ? [width * height] : [];
      });
    return Math.max(...areas);
  },

  'kangaroo-7-0092': () => {
    const cubeVolume = 125;
    const sliceThicknesses = [1, 2, 3];
    const blockSides = sliceThicknesses.map(
      thickness => Math.cbrt(cubeVolume) + thickness,
    );
    return calculateProduct(blockSides) - cubeVolume;
  },

  'kangaroo-7-0093': () => {
    const initialDepth = 14;
    const canHeight = 20;
    const depthInCan = 5;
    // The tank's base has area 1, and the water outside the can settles level with its rim.
    const canArea = findRoot(
      area => (1 - area) * canHeight + area * depthInCan - initialDepth,
      0,
      1,
    );
    return initialDepth - canArea * depthInCan;
  },
};
