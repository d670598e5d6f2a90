import {
  centerDrawing,
  combineDrawings,
  getSize,
  type Drawing,
  type RenderContext,
} from '../drawing';
import {
  CAPTION_GAP,
  drawCaption,
  measureCaption,
  splitIntoRows,
  stackRows,
} from '../layout';
import { mapWithErrorPath } from '../mapWithErrorPath';
import { prepareSingleFigure } from '../prepareSingleFigure';
import type { ScalableFigure } from '../scaling';
import { drawArrow } from '../shapes';
import { COLORS, FONT_SIZES } from '../style';
import { drawText } from '../text';
import { ORIGIN } from '../vectors';
import type { PanelsSpec } from './panelsSchema';

interface Panel {
  drawing: Drawing;
  caption: string;
  /** The arrow or operator to the left of the panel. */
  separator: Drawing;
}

const COLUMN_GAP = 14;
const ROW_GAP = 14;
const ARROW_LENGTH = 17;
const MIN_ZOOM = 0.1;

/** Returns the separator that precedes each panel; that of the first is empty. */
function drawSeparators({ panels, between = '' }: PanelsSpec): Drawing[] {
  const gapCount = panels.length - 1;
  const texts = Array.isArray(between)
    ? between
    : Array.from({ length: gapCount }, () => between);
  if (texts.length !== gapCount) {
    throw new Error(
      `between has ${texts.length} entries, but ${panels.length} panels have ${gapCount} gaps`,
    );
  }
  return ['', ...texts].map(text =>
    text === 'arrow'
      ? drawArrow(ORIGIN, { x: ARROW_LENGTH, y: 0 }, { stroke: COLORS.purple })
      : drawText(text, ORIGIN, {
          fontSize: FONT_SIZES.large,
          color: COLORS.purple,
        }),
  );
}

function measureGap(separator: Drawing): number {
  return COLUMN_GAP + getSize(separator.bounds).width;
}

function arrangePanels(panels: readonly Panel[], columnCount: number): Drawing {
  const columns = Array.from({ length: columnCount }, (_, columnIndex) => {
    const members = panels.filter(
      (_panel, index) => index % columnCount === columnIndex,
    );
    const widths = members.flatMap(panel => [
      getSize(panel.drawing.bounds).width,
      measureCaption(panel.caption).width,
    ]);
    return {
      width: Math.max(...widths),
      gap: Math.max(...members.map(panel => measureGap(panel.separator))),
    };
  });

  const rows = splitIntoRows(panels, columnCount).map(row => {
    const height = Math.max(
      ...row.map(panel => getSize(panel.drawing.bounds).height),
    );
    let left = 0;
    return combineDrawings(
      row.flatMap((panel, columnIndex) => {
        const { width, gap } = columns[columnIndex];
        const separatorX = left + gap / 2;
        const x = left + gap + width / 2;
        left += gap + width;
        return [
          centerDrawing(panel.separator, { x: separatorX, y: 0 }),
          centerDrawing(panel.drawing, { x, y: 0 }),
          drawCaption(panel.caption, { x, y: height / 2 }),
        ];
      }),
    );
  });
  return stackRows(rows, ROW_GAP);
}

/** Returns an equal share of `context` for each panel. */
function divideContext(
  spec: PanelsSpec,
  columnCount: number,
  context: RenderContext,
): RenderContext {
  const rowCount = Math.ceil(spec.panels.length / columnCount);
  const gap = Math.max(...drawSeparators(spec).map(measureGap));
  const leadingSeparatorWidth = rowCount > 1 && gap > COLUMN_GAP ? gap : 0;
  const captionHeight = Math.max(
    ...spec.panels.map(({ caption }) =>
      caption ? measureCaption(caption).height + CAPTION_GAP : 0,
    ),
  );
  return {
    usage: context.usage,
    maxWidth:
      (context.maxWidth - leadingSeparatorWidth - gap * (columnCount - 1)) /
      columnCount,
    maxHeight:
      (context.maxHeight - ROW_GAP * (rowCount - 1)) / rowCount - captionHeight,
  };
}

/** The scale of the result is a zoom factor that applies to all panels. */
export function preparePanels(
  spec: PanelsSpec,
  context: RenderContext,
): ScalableFigure {
  const {
    panels,
    sameScale = true,
    columns = panels.length === 4 ? 2 : 3,
  } = spec;
  const columnCount = Math.min(columns, panels.length);
  const separators = drawSeparators(spec);
  const equalShare = divideContext(spec, columnCount, context);
  // The steps of a growing pattern have unequal widths, so only the zoom limits them.
  const hasFlexibleWidths =
    sameScale &&
    context.usage === 'full' &&
    panels.every(panel => panel.type === 'geometry');
  const panelContext = hasFlexibleWidths
    ? { ...equalShare, maxWidth: 2 * equalShare.maxWidth }
    : equalShare;
  const figures = mapWithErrorPath('panels', panels, panel =>
    prepareSingleFigure(panel, panelContext),
  );

  function getPanelScale(index: number, zoom: number): number {
    const { minScale, maxScale } = figures[index];
    if (!sameScale || minScale === maxScale) {
      return Math.max(minScale, maxScale * zoom);
    }
    const peers = figures.filter(
      (_, peerIndex) => panels[peerIndex].type === panels[index].type,
    );
    const commonScale = Math.min(...peers.map(peer => peer.maxScale)) * zoom;
    return Math.max(Math.min(...peers.map(peer => peer.minScale)), commonScale);
  }

  return {
    minScale: MIN_ZOOM,
    maxScale: 1,
    drawAtScale: zoom =>
      arrangePanels(
        mapWithErrorPath('panels', figures, (figure, index) => ({
          drawing: figure.drawAtScale(getPanelScale(index, zoom)),
          caption: panels[index].caption ?? '',
          separator: separators[index],
        })),
        columnCount,
      ),
  };
}
