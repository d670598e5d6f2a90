import { z } from 'zod';
import {
  centerDrawing,
  combineDrawings,
  createSpacer,
  getCenteredBounds,
  getSize,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { createSelectedSchema, textSchema } from '../fieldSchemas';
import { drawCaption, splitIntoRows } from '../layout';
import { drawLine, drawPolygon, drawRectangle } from '../shapes';
import { FILLS } from '../style';
import { buildElement, formatNumber } from '../svg';
import { ORIGIN } from '../vectors';
import { drawFaceItem, itemSchema, type Item } from './parts/items';
import { arrangeColumn, arrangeRow, fitDrawing } from './parts/layout';
import {
  CUBE_FACES,
  CUBE_SIDES,
  getLitFill,
  projectVertex,
  type Camera,
  type CubeSide,
} from './parts/projection';

const CAMERA: Camera = { azimuth: 38, elevation: 32 };
const MIN_SIDE = 24;
const MAX_SIDES = { full: 54, choice: 46 };

/** Rows hold as many dice as fit at this fraction of the largest side. */
const WRAP_RATIO = 0.75;

/** Enlarges a 3D die, whose faces are foreshortened. */
const CUBE_RATIO = 1.3;
const GAP_RATIO = 0.25;

const faceSchema = z.preprocess(
  value => (typeof value === 'number' ? { pips: value } : value),
  itemSchema,
);

const dominoSchema = z.strictObject({
  domino: z.tuple([faceSchema, faceSchema]),
  vertical: z.boolean().default(false),
});
const cubeSchema = z.strictObject({
  top: faceSchema,
  front: faceSchema,
  right: faceSchema,
});
type Die = Item | z.infer<typeof dominoSchema> | z.infer<typeof cubeSchema>;

const dieSchema = createSelectedSchema<Die>(value => {
  const keys = Object.keys(value ?? {});
  if (keys.includes('domino')) {
    return dominoSchema;
  }
  return CUBE_SIDES.some(side => keys.includes(side)) ? cubeSchema : faceSchema;
});

export const diceSchema = z.strictObject({
  type: z.literal('dice'),
  dice: z.array(dieSchema).min(1),
  captions: z.array(textSchema).default([]),
  columns: z.int().positive().optional(),
});

function drawFlatFace(face: Item, side: number): Drawing {
  return combineDrawings([
    drawRectangle(
      getCenteredBounds(ORIGIN, side, side),
      { fill: FILLS[face.fill ?? 'white'] },
      side / 5,
    ),
    drawFaceItem(face, ORIGIN, side),
  ]);
}

function drawDomino(
  faces: readonly Item[],
  isVertical: boolean,
  side: number,
): Drawing {
  const getPoint = (along: number, across: number) =>
    isVertical
      ? { x: across * side, y: along * side }
      : { x: along * side, y: across * side };
  const size = getPoint(2, 1);
  const halves = faces.flatMap((face, index) => {
    const center = getPoint(index - 0.5, 0);
    const content = drawFaceItem(face, center, side);
    if (face.fill === undefined) {
      return [content];
    }
    const bounds = getCenteredBounds(center, side - 6, side - 6);
    return [
      drawRectangle(
        bounds,
        { fill: FILLS[face.fill], stroke: 'none' },
        side / 8,
      ),
      content,
    ];
  });
  return combineDrawings([
    drawRectangle(
      getCenteredBounds(ORIGIN, size.x, size.y),
      { fill: FILLS.cream },
      side / 6,
    ),
    drawLine(getPoint(0, -0.38), getPoint(0, 0.38)),
    ...halves,
  ]);
}

function drawCubeFace(face: Item, cubeSide: CubeSide, side: number): Drawing {
  const corners = CUBE_FACES[cubeSide].map(corner =>
    projectVertex(corner, CAMERA, side),
  );
  const [topLeft, topRight, , bottomLeft] = corners;
  const matrix = [
    ...[topRight, bottomLeft].flatMap(({ x, y }) => [
      (x - topLeft.x) / side,
      (y - topLeft.y) / side,
    ]),
    topLeft.x,
    topLeft.y,
  ].map(value => formatNumber(value, 2));
  const polygon = drawPolygon(corners, {
    fill: getLitFill(face.fill ?? 'white', cubeSide),
  });
  const content = drawFaceItem(face, { x: side / 2, y: side / 2 }, side);
  const contentMarkup = buildElement(
    'g',
    { transform: `matrix(${matrix.join(' ')})` },
    content.markup,
  );
  return { ...polygon, markup: polygon.markup + contentMarkup };
}

function drawDie(die: Die, side: number): Drawing {
  if ('domino' in die) {
    return drawDomino(die.domino, die.vertical, side);
  }
  if ('top' in die) {
    return combineDrawings(
      CUBE_SIDES.map(cubeSide =>
        drawCubeFace(die[cubeSide], cubeSide, side * CUBE_RATIO),
      ),
    );
  }
  return drawFlatFace(die, side);
}

export function renderDice(
  spec: z.infer<typeof diceSchema>,
  context: RenderContext,
): Drawing {
  const maxSide = MAX_SIDES[context.usage];
  const wrapSide = maxSide * WRAP_RATIO;
  const dieWidth = Math.max(
    ...spec.dice.map(die => getSize(drawDie(die, wrapSide).bounds).width),
  );
  const maxColumnCount = Math.max(
    1,
    Math.floor(context.maxWidth / (dieWidth + wrapSide * GAP_RATIO)),
  );
  const rowCount = Math.ceil(spec.dice.length / maxColumnCount);
  const columnCount = spec.columns ?? Math.ceil(spec.dice.length / rowCount);

  const drawAtSide = (side: number) => {
    const dice = spec.dice.map(die => drawDie(die, side));
    const height = Math.max(...dice.map(die => getSize(die.bounds).height));
    const captionedDice = dice.map((die, index) =>
      spec.captions.length === 0
        ? die
        : combineDrawings([
            centerDrawing(die, ORIGIN),
            createSpacer(getCenteredBounds(ORIGIN, 0, height)),
            drawCaption(spec.captions[index] ?? '', { x: 0, y: height / 2 }),
          ]),
    );
    const rows = splitIntoRows(captionedDice, columnCount).map(row =>
      arrangeRow(row, side * GAP_RATIO),
    );
    return arrangeColumn(rows, side * GAP_RATIO);
  };
  return fitDrawing(drawAtSide, MIN_SIDE, maxSide, context);
}
