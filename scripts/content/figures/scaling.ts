import { getSize, type Drawing, type RenderContext } from './drawing';

/** A figure that can be drawn at a range of scales, while its text and strokes keep their size. */
export interface ScalableFigure {
  minScale: number;
  maxScale: number;
  drawAtScale: (scale: number) => Drawing;
}

const MAX_STEP_RATIO = 0.98;
const ROUNDING_TOLERANCE = 1e-6;

/** Draws `figure` at the largest scale that fits `context`, or at `minScale` if none does. */
export function fitFigure(
  figure: ScalableFigure,
  context: RenderContext,
): Drawing {
  let scale = figure.maxScale;
  while (scale > figure.minScale) {
    const drawing = figure.drawAtScale(scale);
    const { width, height } = getSize(drawing.bounds);
    const fitRatio = Math.min(
      context.maxWidth / width,
      context.maxHeight / height,
    );
    if (fitRatio >= 1 - ROUNDING_TOLERANCE) {
      return drawing;
    }
    // Text does not shrink with the scale, so one step is not always enough.
    scale *= Math.min(fitRatio, MAX_STEP_RATIO);
  }
  return figure.drawAtScale(figure.minScale);
}
