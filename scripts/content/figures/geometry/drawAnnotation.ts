import { combineDrawings, EMPTY_DRAWING, type Drawing } from '../drawing';
import { drawObject } from '../objects';
import { getCentroid, listSegments } from '../polygons';
import { drawCircle } from '../shapes';
import { COLORS, FILLS, FONT_SIZES, getTextColor } from '../style';
import { drawText, drawTextBeside } from '../text';
import { drawAngleMark, drawRightAngleMark } from './angleMarks';
import type { Outline } from './drawOutline';
import { SIDE_DEGREES, type Shape, type ShapeOfKind } from './geometrySchema';
import type { Obstacles } from './labelPlacement';
import { locatePoint, locatePoints, type Plane } from './plane';
import { drawRaisedPieces } from './ropes';
import {
  drawDimension,
  drawSegmentLabel,
  drawSegmentMarks,
} from './segmentMarks';

const DEFAULT_OBJECT_SIZE = 32;

function drawFreeText(
  { text, at, side, color = 'black', size = 'regular' }: ShapeOfKind<'text'>,
  plane: Plane,
): Drawing {
  const position = locatePoint(at, plane);
  const style = { color: COLORS[color], fontSize: FONT_SIZES[size] };
  return side
    ? drawTextBeside(text, position, SIDE_DEGREES[side], 6, style)
    : drawText(text, position, style);
}

function drawDots(
  { dots, color = 'black', open }: ShapeOfKind<'dots'>,
  plane: Plane,
): Drawing {
  const style = {
    stroke: COLORS[color],
    fill: open ? FILLS.white : COLORS[color],
  };
  return combineDrawings(
    locatePoints(dots, plane, 1).map(point =>
      drawCircle(point, open ? 4 : 3, style),
    ),
  );
}

/** Draws the part of `shape` that lies above all outlines: a mark, a label or the raised pieces of a rope. */
export function drawAnnotation(
  shape: Shape,
  outline: Outline,
  plane: Plane,
  obstacles: Obstacles,
): Drawing {
  switch (shape.kind) {
    case 'angle':
      return drawAngleMark(shape, plane);
    case 'right':
      return drawRightAngleMark(shape, plane);
    case 'ticks':
    case 'parallel':
      return drawSegmentMarks(shape, plane);
    case 'length':
      return drawSegmentLabel(
        locatePoints(shape.length, plane, 2, 2),
        shape,
        obstacles,
      );
    case 'dimension':
      return drawDimension(shape, plane, obstacles);
    case 'text':
      return drawFreeText(shape, plane);
    case 'object':
      return drawObject(
        shape.object,
        locatePoint(shape.at, plane),
        shape.size ? shape.size * plane.scale : DEFAULT_OBJECT_SIZE,
        shape,
      );
    case 'dots':
      return drawDots(shape, plane);
    case 'rope':
      return drawRaisedPieces(shape, plane);
    case 'line': {
      const segments = listSegments(outline.polylines[0]);
      const middleSegment = segments[Math.floor((segments.length - 1) / 2)];
      return drawSegmentLabel(
        middleSegment,
        { label: shape.label, side: shape.side },
        obstacles,
      );
    }
    case 'arc':
    case 'curve':
    case 'matches':
      return EMPTY_DRAWING;
    default:
      return drawText(shape.label ?? '', getCentroid(outline.polylines[0]), {
        color: getTextColor(shape.fill),
      });
  }
}
