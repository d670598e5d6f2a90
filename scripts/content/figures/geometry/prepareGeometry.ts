import {
  combineDrawings,
  createSpacer,
  EMPTY_DRAWING,
  getBounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { mapWithErrorPath } from '../mapWithErrorPath';
import type { ScalableFigure } from '../scaling';
import type { Point } from '../vectors';
import { assertToScale } from './assertToScale';
import { drawAxes, drawCoordinateGrid, type Frame } from './coordinateGrid';
import { drawAnnotation } from './drawAnnotation';
import { drawOutline, type Outline } from './drawOutline';
import { drawPointLabels } from './drawPointLabels';
import { isMark, type GeometrySpec, type Shape } from './geometrySchema';
import { createObstacles } from './labelPlacement';
import { createPlane, locatePoint, locatePoints, type Plane } from './plane';

const EMPTY_OUTLINE: Outline = { drawing: EMPTY_DRAWING, polylines: [] };

/** A simple figure stays below this height, so that the answer choices remain in view. */
const PREFERRED_HEIGHT = 190;
const SIMPLE_SHAPE_COUNT = 10;

/** Space around the frame of a choice for arrowheads, dots and ropes. */
const CHOICE_PADDING = 5;
const MIN_SCALE_RATIO = 0.4;

function drawOutlines(shapes: readonly Shape[], plane: Plane): Outline[] {
  return mapWithErrorPath('shapes', shapes, shape =>
    isMark(shape) ? EMPTY_OUTLINE : drawOutline(shape, plane),
  );
}

function listMarkPositions(shape: Shape, plane: Plane): Point[] {
  if (shape.kind === 'text' || shape.kind === 'object') {
    return [locatePoint(shape.at, plane)];
  }
  return shape.kind === 'dots' ? locatePoints(shape.dots, plane, 1) : [];
}

/** Returns the extent of the figure, widened to whole units for a grid or axes. */
function calculateFrame(spec: GeometrySpec, unitPlane: Plane): Frame {
  const { left, top, right, bottom } = getBounds([
    ...unitPlane.namedPoints.values(),
    ...drawOutlines(spec.shapes, unitPlane).flatMap(outline =>
      outline.polylines.flat(),
    ),
    ...mapWithErrorPath('shapes', spec.shapes, shape =>
      listMarkPositions(shape, unitPlane),
    ).flat(),
  ]);
  const extent: Frame = [left, -bottom, right, -top];
  if (!spec.grid && !spec.axes) {
    return extent;
  }
  const [minX, minY, maxX, maxY] = extent.map(Math.round);
  if (spec.axes) {
    return [
      minX < 0 ? minX - 1 : 0,
      minY < 0 ? minY - 1 : 0,
      Math.max(maxX, 0) + 1,
      Math.max(maxY, 0) + 1,
    ];
  }
  return [minX - 1, minY - 1, maxX + 1, maxY + 1];
}

function drawGeometry(spec: GeometrySpec, frame: Frame, plane: Plane): Drawing {
  const axes = spec.axes ? drawAxes(frame, plane) : EMPTY_OUTLINE;
  const outlines = drawOutlines(spec.shapes, plane);
  const polylines = outlines.flatMap(outline => outline.polylines);

  const occupiedBounds = axes.drawing.labels.map(label => label.bounds);
  const obstacles = createObstacles(
    [...polylines, ...axes.polylines],
    occupiedBounds,
  );
  const annotations = mapWithErrorPath(
    'shapes',
    spec.shapes,
    (shape, index) => {
      const annotation = drawAnnotation(
        shape,
        outlines[index],
        plane,
        obstacles,
      );
      const solidParts =
        shape.kind === 'object' ? [annotation] : annotation.labels;
      occupiedBounds.push(...solidParts.map(part => part.bounds));
      return annotation;
    },
  );

  const [minX, minY, maxX, maxY] = frame;
  const frameBounds = getBounds([
    locatePoint([minX, minY], plane),
    locatePoint([maxX, maxY], plane),
  ]);
  return combineDrawings([
    spec.frame ? createSpacer(frameBounds) : EMPTY_DRAWING,
    ...outlines.map(outline => outline.drawing),
    spec.grid ? drawCoordinateGrid(spec.grid, frame, plane) : EMPTY_DRAWING,
    axes.drawing,
    ...annotations,
    drawPointLabels(spec, plane, polylines, obstacles),
  ]);
}

/** The scale of the result is the length of one coordinate unit in points. */
export function prepareGeometry(
  spec: GeometrySpec,
  context: RenderContext,
): ScalableFigure {
  const { points = {}, toScale = true } = spec;
  const isChoice = context.usage === 'choice';
  if (isChoice && !spec.frame) {
    throw new Error(
      'a geometry choice needs frame: [minX, minY, maxX, maxY], equal in all five choices so that they share a scale',
    );
  }
  const unitPlane = createPlane(points, 1);
  if (toScale) {
    assertToScale(spec.shapes, unitPlane);
  }

  const frame = spec.frame ?? calculateFrame(spec, unitPlane);
  const [minX, minY, maxX, maxY] = frame;
  if (maxX <= minX && maxY <= minY) {
    throw new Error(
      'a geometry figure needs a frame or at least two distinct points',
    );
  }
  const isSimple =
    !spec.grid && !spec.axes && spec.shapes.length <= SIMPLE_SHAPE_COUNT;
  const height = isSimple
    ? Math.min(context.maxHeight, PREFERRED_HEIGHT)
    : context.maxHeight;
  const padding = isChoice ? 2 * CHOICE_PADDING : 0;
  const maxScale = Math.min(
    (context.maxWidth - padding) / Math.abs(maxX - minX),
    (height - padding) / Math.abs(maxY - minY),
  );
  return {
    minScale: isChoice ? maxScale : MIN_SCALE_RATIO * maxScale,
    maxScale,
    drawAtScale: scale => drawGeometry(spec, frame, createPlane(points, scale)),
  };
}
