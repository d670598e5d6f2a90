import type { RenderedFigure } from '../../../src/domain/figureSvg';
import {
  centerDrawing,
  getSize,
  hasOverlap,
  padBounds,
  type Label,
  type RenderContext,
  type Size,
} from './drawing';
import type { FigureSpec } from './figureSchema';
import { listObjectNames } from './objects';
import { preparePanels } from './panels/preparePanels';
import { prepareSingleFigure } from './prepareSingleFigure';
import { fitFigure } from './scaling';
import { FONT_SIZES } from './style';

type Usage = RenderContext['usage'];

const MAX_SIZES: Record<Usage, Size> = {
  full: { width: 280, height: 260 },
  choice: { width: 104, height: 104 },
};

/** Screens scroll vertically, so a figure that cannot shrink may exceed the height by this factor. */
const HEIGHT_TOLERANCES: Record<Usage, number> = { full: 1.25, choice: 1 };

/** Holds the outer half of the widest stroke. */
const MARGIN = 2;

/** Label bounds include side bearings, so this much intersection on each side is invisible. */
const LABEL_INSET = 0.75;

function assertLegibleLabels(labels: readonly Label[]): void {
  labels.forEach(({ text, fontSize, bounds }, index) => {
    if (fontSize < FONT_SIZES.small) {
      throw new Error(
        `label "${text}" has font size ${fontSize}; the minimum is ${FONT_SIZES.small}`,
      );
    }
    const overlappingLabel = labels
      .slice(index + 1)
      .find(other =>
        hasOverlap(
          padBounds(bounds, -LABEL_INSET),
          padBounds(other.bounds, -LABEL_INSET),
        ),
      );
    if (overlappingLabel) {
      throw new Error(
        `labels "${text}" and "${overlappingLabel.text}" overlap; move, shorten or remove one`,
      );
    }
  });
}

function assertSize({ width, height }: Size, usage: Usage): void {
  const maxWidth = MAX_SIZES[usage].width;
  const maxHeight = MAX_SIZES[usage].height * HEIGHT_TOLERANCES[usage];
  if (width > maxWidth || height > maxHeight) {
    throw new Error(
      `figure needs ${width} × ${height} points, but a ${usage} figure has at most ${maxWidth} × ${maxHeight}; show fewer items in a row, or adjust cell, size, frame or columns`,
    );
  }
}

/** Lays out `spec` in points. Throws an Error if the figure is invalid or illegible. */
export function renderFigure(spec: FigureSpec, usage: Usage): RenderedFigure {
  const context = {
    usage,
    maxWidth: MAX_SIZES[usage].width - 2 * MARGIN,
    maxHeight: MAX_SIZES[usage].height - 2 * MARGIN,
  };
  const figure =
    spec.type === 'panels'
      ? preparePanels(spec, context)
      : prepareSingleFigure(spec, context);
  const drawing = fitFigure(figure, context);
  if (drawing.markup === '') {
    throw new Error(`${spec.type} figure draws nothing`);
  }

  const size = getSize(padBounds(drawing.bounds, MARGIN));
  const width = Math.round(size.width);
  const height = Math.round(size.height);
  assertSize({ width, height }, usage);
  assertLegibleLabels(drawing.labels);

  const { markup } = centerDrawing(drawing, { x: width / 2, y: height / 2 });
  return { markup, width, height, objectNames: listObjectNames(markup) };
}
