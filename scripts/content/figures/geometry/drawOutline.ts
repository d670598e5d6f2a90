import { combineDrawings, getBounds, type Drawing } from '../drawing';
import {
  listRegularVertices,
  listSegments,
  listStarVertices,
} from '../polygons';
import {
  drawArrowhead,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRectangle,
  type ShapeStyle,
} from '../shapes';
import { COLORS, FILLS, STROKE_WIDTHS } from '../style';
import { ORIGIN, type Point } from '../vectors';
import {
  closeContour,
  joinContours,
  normalizeSweep,
  traceArc,
  traceBoundary,
  tracePolyline,
  traceSplinePieces,
  type Contour,
} from './contours';
import { drawMatchstick } from './drawMatchstick';
import type { OutlineShape, ShapeOfKind } from './geometrySchema';
import { locatePoint, locatePoints, type Plane } from './plane';
import { drawRope, traceRopePieces } from './ropes';

/** A drawn shape and the polylines that labels must avoid. A closed polyline ends with its first point. */
export interface Outline {
  drawing: Drawing;
  polylines: Point[][];
}

type StyledShape = Exclude<OutlineShape, ShapeOfKind<'rope' | 'matches'>>;

const STAR_INNER_RATIO = 0.382;

function getShapeStyle(shape: StyledShape): ShapeStyle {
  const { color = 'black', width = 'regular', dashed } = shape;
  return {
    fill: 'fill' in shape && shape.fill ? FILLS[shape.fill] : undefined,
    stroke: color === 'none' ? color : COLORS[color],
    strokeWidth: STROKE_WIDTHS[width],
    dashed,
  };
}

function traceShape(
  shape: Exclude<StyledShape, ShapeOfKind<'ellipse'>>,
  plane: Plane,
): Contour {
  const { scale } = plane;
  const tracePolygon = (vertices: Point[]) =>
    closeContour(tracePolyline(vertices));
  switch (shape.kind) {
    case 'polygon':
      return tracePolygon(locatePoints(shape.polygon, plane, 3));
    case 'rect': {
      const [x, y, width, height] = shape.rect;
      return traceBoundary(
        [
          [x, y],
          [x + width, y],
          [x + width, y + height],
          [x, y + height],
        ],
        plane,
      );
    }
    case 'regular':
      return tracePolygon(
        listRegularVertices(
          locatePoint(shape.at ?? [0, 0], plane),
          shape.r * scale,
          shape.regular,
          shape.rotate,
        ),
      );
    case 'star': {
      const { at = [0, 0], r, inner = STAR_INNER_RATIO * r } = shape;
      return tracePolygon(
        listStarVertices(
          locatePoint(at, plane),
          r * scale,
          inner * scale,
          shape.star,
          shape.rotate,
        ),
      );
    }
    case 'circle':
      return traceBoundary(shape, plane);
    case 'arc':
      return traceArc(
        locatePoint(shape.arc, plane),
        shape.r * scale,
        -shape.from,
        -normalizeSweep(shape.to - shape.from),
      );
    case 'sector': {
      const center = locatePoint(shape.sector, plane);
      const arc = traceArc(
        center,
        shape.r * scale,
        -shape.from,
        -normalizeSweep(shape.to - shape.from),
      );
      return closeContour(joinContours([tracePolyline([center]), arc]));
    }
    case 'region':
      return traceBoundary(shape.region, plane);
    case 'line':
      return tracePolyline(locatePoints(shape.line, plane, 2));
    case 'curve': {
      const curve = joinContours(
        traceSplinePieces(locatePoints(shape.curve, plane, 3), shape.closed),
      );
      return shape.closed ? closeContour(curve) : curve;
    }
  }
}

function drawArrowheads(
  shape: StyledShape,
  points: readonly Point[],
): Drawing[] {
  const arrow = 'arrow' in shape && shape.arrow;
  const style = getShapeStyle(shape);
  const [beforeLast, last] = points.slice(-2);
  return [
    ...(arrow === 'start' || arrow === 'both'
      ? [drawArrowhead(points[1], points[0], style)]
      : []),
    ...(arrow && arrow !== 'start'
      ? [drawArrowhead(beforeLast, last, style)]
      : []),
  ];
}

function drawStyledShape(shape: StyledShape, plane: Plane): Outline {
  const style = getShapeStyle(shape);
  if (shape.kind === 'ellipse') {
    const center = locatePoint(shape.ellipse, plane);
    const [radiusX, radiusY] = [shape.rx * plane.scale, shape.ry * plane.scale];
    const points = traceArc(ORIGIN, 1, 0, 360).points.map(({ x, y }) => ({
      x: center.x + x * radiusX,
      y: center.y + y * radiusY,
    }));
    return {
      drawing: drawEllipse(center, radiusX, radiusY, style),
      polylines: [points],
    };
  }

  const { pathData, points } = traceShape(shape, plane);
  if (shape.kind === 'circle') {
    return {
      drawing: drawCircle(
        locatePoint(shape.circle, plane),
        shape.r * plane.scale,
        style,
      ),
      polylines: [points],
    };
  }
  if (shape.kind === 'rect' && shape.round) {
    return {
      drawing: drawRectangle(
        getBounds(points),
        style,
        shape.round * plane.scale,
      ),
      polylines: [points],
    };
  }
  if (shape.kind === 'region' && shape.holes) {
    const holes = shape.holes.map(hole => traceBoundary(hole, plane));
    const compoundPath = pathData + holes.map(hole => hole.pathData).join('');
    const polylines = [points, ...holes.map(hole => hole.points)];
    return {
      drawing: drawPath(compoundPath, getBounds(polylines.flat()), {
        ...style,
        fillRule: 'evenodd',
      }),
      polylines,
    };
  }
  return {
    drawing: combineDrawings([
      drawPath(pathData, getBounds(points), style),
      ...drawArrowheads(shape, points),
    ]),
    polylines: [points],
  };
}

export function drawOutline(shape: OutlineShape, plane: Plane): Outline {
  if (shape.kind === 'rope') {
    return {
      drawing: drawRope(shape, plane),
      polylines: traceRopePieces(shape, plane).map(piece => piece.points),
    };
  }
  if (shape.kind === 'matches') {
    const vertices = locatePoints(shape.matches, plane, 2);
    const points = shape.closed ? [...vertices, vertices[0]] : vertices;
    return {
      drawing: combineDrawings(listSegments(points).map(drawMatchstick)),
      polylines: [points],
    };
  }
  return drawStyledShape(shape, plane);
}
