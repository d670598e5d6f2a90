import { combineDrawings, EMPTY_DRAWING, type Drawing } from '../drawing';
import { drawCircle } from '../shapes';
import { COLORS } from '../style';
import { drawTextBeside } from '../text';
import {
  arePointsEqual,
  getDirection,
  getDistance,
  type Point,
} from '../vectors';
import { normalizeSweep } from './contours';
import { SIDE_DEGREES, type GeometrySpec } from './geometrySchema';
import { selectClearestCandidate, type Obstacles } from './labelPlacement';
import { locatePoint, type Plane } from './plane';

const LABEL_GAP = 5;
const COMPASS_DEGREES = Object.values(SIDE_DEGREES);
const INTERMEDIATE_DEGREES = COMPASS_DEGREES.map(degrees => degrees + 22.5);

/** Sampled curves turn by less than this at each sample. */
const MIN_CORNER_DEGREES = 15;

/** Returns the points at which a polyline visibly turns or ends. */
function listCorners(points: readonly Point[]): Point[] {
  const isClosed = arePointsEqual(points[0], points[points.length - 1]);
  const vertices = points.filter(
    (point, index) => index === 0 || !arePointsEqual(point, points[index - 1]),
  );
  const lastIndex = vertices.length - 1;
  return vertices.filter((vertex, index) => {
    if (!isClosed && (index === 0 || index === lastIndex)) {
      return true;
    }
    const previous =
      vertices[index === 0 ? lastIndex - 1 : index - 1] ?? vertex;
    const next = vertices[index === lastIndex ? 1 : index + 1] ?? vertex;
    const interiorAngle = normalizeSweep(
      getDirection(vertex, next) - getDirection(vertex, previous),
    );
    return Math.abs(interiorAngle - 180) > MIN_CORNER_DEGREES;
  });
}

/** Labels each point whose name begins with a capital, adding a dot where no corner shows its position. */
export function drawPointLabels(
  { labels = {} }: GeometrySpec,
  plane: Plane,
  polylines: readonly Point[][],
  obstacles: Obstacles,
): Drawing {
  if (labels === false) {
    return EMPTY_DRAWING;
  }
  // Rejects an override for an unknown point.
  Object.keys(labels).forEach(name => locatePoint(name, plane));

  const corners = polylines.flatMap(listCorners);
  const drawings: Drawing[] = [];
  for (const [name, point] of plane.namedPoints) {
    const override = labels[name] ?? (/^[A-Z]/.test(name) ? {} : false);
    if (override === false) {
      continue;
    }
    const { text = name.replaceAll("'", '′'), side } =
      typeof override === 'string' ? { side: override } : override;
    if (!corners.some(corner => getDistance(corner, point) < 1)) {
      drawings.push(
        drawCircle(point, 3.2, { fill: COLORS.black, stroke: 'none' }),
      );
    }
    const drawLabel = (degrees: number) =>
      drawTextBeside(text, point, degrees, LABEL_GAP);
    const occupiedBounds = [
      ...obstacles.occupiedBounds,
      ...drawings.map(drawing => drawing.bounds),
    ];
    drawings.push(
      side
        ? drawLabel(SIDE_DEGREES[side])
        : selectClearestCandidate(
            COMPASS_DEGREES.map(drawLabel),
            { ...obstacles, occupiedBounds },
            INTERMEDIATE_DEGREES.map(drawLabel),
          ),
    );
  }
  return combineDrawings(drawings);
}
