import {
  centerDrawing,
  combineDrawings,
  createSpacer,
  getCenteredBounds,
  getSize,
  type Drawing,
} from '../drawing';
import { splitIntoRows, stackRows } from '../layout';
import { drawCircle, drawLine, drawPolylines, drawRectangle } from '../shapes';
import { COLORS, FILLS, FONT_SIZES } from '../style';
import { drawText } from '../text';
import { drawToken } from '../tokens/drawToken';
import { getPolarPoint, ORIGIN } from '../vectors';
import { arrangeCenteredRow, type RowEntry } from './arrangeRow';
import { CONTAINER_RENDERERS } from './containers';
import type { GroupItem, SceneItem } from './sceneSchema';

const MAX_OPERATOR_FONT_SIZE = 26;

function drawBeadString(entries: readonly RowEntry[], size: number): Drawing {
  const beads = arrangeCenteredRow(entries, 0.16 * size);
  const ends = [
    beads.bounds.left - 0.35 * size,
    beads.bounds.right + 0.35 * size,
  ].map(x => ({ x, y: 0 }));
  return combineDrawings([
    drawLine(ends[0], ends[1], { stroke: COLORS.gray }),
    beads,
  ]);
}

/** Arranges `entries` clockwise from the top, on a necklace or around a table. */
function drawCircularGroup(
  item: GroupItem,
  entries: readonly RowEntry[],
  size: number,
): Drawing {
  const members = entries.map(entry => arrangeCenteredRow([entry], 0));
  const extent = Math.max(
    size,
    ...members.flatMap(member => Object.values(getSize(member.bounds))),
  );
  const touchingRadius =
    extent / 2 / Math.sin(Math.PI / Math.max(members.length, 3));
  const radius = Math.max(
    1.2 * touchingRadius,
    (item.in === 'table' ? 1.4 : 1) * extent,
  );
  const background =
    item.in === 'table'
      ? drawCircle(ORIGIN, radius - 0.64 * extent, {
          fill: FILLS[item.fill ?? 'cream'],
        })
      : drawCircle(ORIGIN, radius, { stroke: COLORS.gray });
  return combineDrawings([
    background,
    ...members.map((member, index) =>
      centerDrawing(
        member,
        getPolarPoint(ORIGIN, radius, (360 * index) / members.length - 90),
      ),
    ),
  ]);
}

function drawGroup(item: GroupItem, size: number): Drawing {
  const entries = drawItems(item.group, size);
  if (item.in === 'string') {
    return drawBeadString(entries, size);
  }
  if (item.in === 'necklace' || item.in === 'table') {
    return drawCircularGroup(item, entries, size);
  }

  const gap = Math.max(3, 0.1 * size);
  const columnCount = item.columns ?? Math.ceil(Math.sqrt(entries.length));
  const contents =
    entries.length === 0
      ? createSpacer(getCenteredBounds(ORIGIN, size, size))
      : stackRows(
          splitIntoRows(entries, columnCount).map(row =>
            arrangeCenteredRow(row, gap),
          ),
          gap,
        );
  const layers = item.in
    ? [CONTAINER_RENDERERS[item.in](contents.bounds, size, item.fill), contents]
    : [contents];
  return centerDrawing(combineDrawings(layers), ORIGIN);
}

function drawUnknownBox(size: number, fontSize: number): Drawing {
  const side = Math.max(0.88 * size, fontSize + 2);
  return combineDrawings([
    drawRectangle(
      getCenteredBounds(ORIGIN, side, side),
      { fill: FILLS.light, stroke: COLORS.purple },
      0.22 * side,
    ),
    drawText('?', ORIGIN, { fontSize, color: COLORS.purple }),
  ]);
}

function drawItem(item: SceneItem, baseSize: number): Drawing {
  const { scale = 1 } = item;
  const size = baseSize * scale;
  if ('group' in item) {
    return drawGroup(item, size);
  }

  const hasWords = /[a-z]{2}/.test(item.text ?? '');
  const baseFontSize = Math.min(
    0.62 * baseSize,
    hasWords ? FONT_SIZES.regular : MAX_OPERATOR_FONT_SIZE,
  );
  const fontSize = Math.max(FONT_SIZES.small, Math.round(baseFontSize * scale));
  const isTextOnly = item.object === undefined && item.shape === undefined;
  if (isTextOnly && item.text === '_') {
    return createSpacer(getCenteredBounds(ORIGIN, size, size));
  }
  if (isTextOnly && item.text === '?') {
    return drawUnknownBox(size, fontSize);
  }
  return drawToken(item, size, fontSize);
}

function addCross(drawing: Drawing): Drawing {
  const { left, top, right, bottom } = drawing.bounds;
  const diagonals = [
    [
      { x: left, y: top },
      { x: right, y: bottom },
    ],
    [
      { x: left, y: bottom },
      { x: right, y: top },
    ],
  ];
  return combineDrawings([drawing, drawPolylines(diagonals)]);
}

/** Draws each of `items` around the origin, repeated `count` times. */
export function drawItems(
  items: readonly SceneItem[],
  size: number,
): RowEntry[] {
  return items.flatMap(item => {
    const drawing = drawItem(item, size);
    const entry = {
      drawing: item.crossed ? addCross(drawing) : drawing,
      caption: item.caption ?? '',
      isBottomAligned: 'group' in item,
    };
    return Array.from({ length: item.count ?? 1 }, () => entry);
  });
}
