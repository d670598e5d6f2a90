import { combineDrawings, type Drawing } from '../../drawing';
import { drawPolygon, drawPolylines } from '../../shapes';
import { COLORS, STROKE_WIDTHS, type FillName } from '../../style';
import { drawTextBeside } from '../../text';
import type { Point } from '../../vectors';
import { getLitFill, type CubeSide, type Vertex } from './projection';
import { drawAltitude, drawEdgeLabel, type SolidLabels } from './solidLabels';

/** An oblique projection keeps the front face at its true shape. */
const DEPTH_AXIS = { x: 0.44, y: -0.33 };
const VERTEX_LABEL_DEGREES = [135, 60, 0, 205, 180, 40, 315, 240];

/** Lengths are in points. */
interface PolyhedronOptions {
  size: readonly number[];
  fill: FillName;
  labels: SolidLabels;
  water?: number;
  vertices?: readonly string[];
  apex?: number;
}

/** `corners` run counterclockwise as seen from outside; `side` selects the lighting. */
interface Face {
  corners: readonly Point[];
  side: CubeSide;
}

function projectOblique([x, y, z]: Vertex): Point {
  return { x: x + y * DEPTH_AXIS.x, y: y * DEPTH_AXIS.y - z };
}

/** Returns the front left, front right, back right and back left corners at `level`. */
function listCorners(
  [width, depth]: readonly number[],
  level: number,
): Point[] {
  return [
    projectOblique([0, 0, level]),
    projectOblique([width, 0, level]),
    projectOblique([width, depth, level]),
    projectOblique([0, depth, level]),
  ];
}

/** Joins two rectangles. Repeated `top` corners give the faces of a prism or a pyramid. */
function listFaces(bottom: readonly Point[], top: readonly Point[]): Face[] {
  const wallSides: CubeSide[] = ['front', 'right', 'top', 'top'];
  const walls = wallSides.map((side, index) => {
    const nextIndex = (index + 1) % 4;
    return {
      side,
      corners: [bottom[index], bottom[nextIndex], top[nextIndex], top[index]],
    };
  });
  const faces: Face[] = [...walls, { side: 'top', corners: top }];
  return faces
    .map(face => ({ ...face, corners: [...new Set(face.corners)] }))
    .filter(face => face.corners.length >= 3);
}

function isFaceVisible({ corners: [first, second, third] }: Face): boolean {
  return (
    (second.x - first.x) * (third.y - first.y) <
    (second.y - first.y) * (third.x - first.x)
  );
}

function drawFaces(
  faces: readonly Face[],
  fill: FillName,
  stroke: string,
): Drawing {
  return combineDrawings(
    faces.filter(isFaceVisible).map(({ corners, side }) =>
      drawPolygon(corners, {
        fill: getLitFill(fill, side),
        stroke,
        strokeWidth: STROKE_WIDTHS.thin,
      }),
    ),
  );
}

function drawEdges(faces: readonly Face[]): Drawing {
  const containsEdge = (corners: readonly Point[], edge: readonly Point[]) =>
    edge.every(end => corners.includes(end));
  const edges = faces
    .flatMap(({ corners }) =>
      corners.map((corner, index) => [
        corner,
        corners[(index + 1) % corners.length],
      ]),
    )
    .filter(
      (edge, index, allEdges) =>
        allEdges.findIndex(other => containsEdge(other, edge)) === index,
    );
  const visibleEdges = edges.filter(edge =>
    faces.some(face => isFaceVisible(face) && containsEdge(face.corners, edge)),
  );
  const hiddenEdges = edges.filter(edge => !visibleEdges.includes(edge));
  return combineDrawings([
    drawPolylines(hiddenEdges, {
      stroke: COLORS.gray,
      strokeWidth: STROKE_WIDTHS.thin,
      dashed: true,
    }),
    drawPolylines(visibleEdges),
  ]);
}

function drawPolyhedron(
  bottom: readonly Point[],
  top: readonly Point[],
  options: PolyhedronOptions,
): Drawing {
  const { size, fill, labels, water } = options;
  const faces = listFaces(bottom, top);
  const surface = listCorners(size, water ?? 0);
  return combineDrawings([
    drawFaces(faces, fill, 'none'),
    drawFaces(water ? listFaces(bottom, surface) : [], 'blue', COLORS.blue),
    drawEdges(faces),
    drawEdgeLabel(labels.width, bottom[0], bottom[1]),
    drawEdgeLabel(labels.depth, bottom[1], bottom[2]),
    drawEdgeLabel(labels.water, surface[0], bottom[0]),
  ]);
}

export function drawBox(options: PolyhedronOptions): Drawing {
  const { size, labels, vertices = [] } = options;
  const bottom = listCorners(size, 0);
  const top = listCorners(size, size[2]);
  const corners = [...bottom, ...top];
  return combineDrawings([
    drawPolyhedron(bottom, top, options),
    drawEdgeLabel(labels.height, bottom[2], top[2]),
    ...vertices.map((name, index) =>
      drawTextBeside(name, corners[index], VERTEX_LABEL_DEGREES[index], 4),
    ),
  ]);
}

export function drawPrism(options: PolyhedronOptions): Drawing {
  const { size, labels, apex = 0.5 } = options;
  const [width, depth, height] = size;
  const bottom = listCorners(size, 0);
  const frontApex = projectOblique([apex * width, 0, height]);
  const backApex = projectOblique([apex * width, depth, height]);
  return combineDrawings([
    drawPolyhedron(bottom, [frontApex, frontApex, backApex, backApex], options),
    apex === 0
      ? drawEdgeLabel(labels.height, frontApex, bottom[0])
      : drawAltitude(labels.height, { x: frontApex.x, y: 0 }, frontApex),
    drawEdgeLabel(labels.slant, bottom[2], backApex),
  ]);
}

export function drawPyramid(options: PolyhedronOptions): Drawing {
  const [width, depth, height] = options.size;
  const foot = projectOblique([width / 2, depth / 2, 0]);
  const apex = projectOblique([width / 2, depth / 2, height]);
  return combineDrawings([
    drawPolyhedron(
      listCorners(options.size, 0),
      [apex, apex, apex, apex],
      options,
    ),
    drawAltitude(options.labels.height, foot, apex),
  ]);
}
