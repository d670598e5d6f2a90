import { z } from 'zod';
import {
  combineDrawings,
  EMPTY_DRAWING,
  getCenteredBounds,
  type Drawing,
  type RenderContext,
  type Size,
} from '../drawing';
import { textSchema } from '../fieldSchemas';
import { drawCircle, drawRectangle } from '../shapes';
import { COLORS, FILLS, FONT_SIZES } from '../style';
import { drawText } from '../text';
import type { Point } from '../vectors';
import { drawItem, itemSchema, type Item } from './parts/items';
import { assertLegible, drawWithTitle } from './parts/layout';
import { assertInRange, listTicks } from './parts/numbers';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
const HEADER_HEIGHT = 26;
const MAX_ROW_HEIGHT = 34;
const CELL_GAP = 3;

const datesSchema = z.array(z.int());

export const calendarSchema = z.strictObject({
  type: z.literal('calendar'),
  title: textSchema.optional(),
  firstDay: z.enum(WEEKDAYS),
  days: z.int().min(1).max(31),
  show: datesSchema.optional(),
  circled: datesSchema.default([]),
  shaded: datesSchema.default([]),
  marks: z.record(z.string().regex(/^\d+$/), itemSchema).default({}),
});
type CalendarSpec = z.infer<typeof calendarSchema>;

function drawDate(
  spec: CalendarSpec,
  date: number,
  center: Point,
  { width, height }: Size,
): Drawing {
  const isNumbered = spec.show?.includes(date) ?? true;
  const item: Item = spec.marks[date] ?? {
    text: isNumbered ? String(date) : '',
  };
  const isShaded = spec.shaded.includes(date);
  const style = {
    fill: FILLS[item.fill ?? (isShaded ? 'purple' : 'light')],
    stroke: 'none',
  };
  return combineDrawings([
    drawRectangle(getCenteredBounds(center, width, height), style, 7),
    spec.circled.includes(date)
      ? drawCircle(center, height / 2 - 1, { fill: FILLS.yellow })
      : EMPTY_DRAWING,
    drawItem(item, center, height - 6),
  ]);
}

function drawMonth(spec: CalendarSpec, context: RenderContext): Drawing {
  const firstCellIndex = WEEKDAYS.indexOf(spec.firstDay);
  const rowCount = Math.ceil((firstCellIndex + spec.days) / WEEKDAYS.length);
  const columnWidth = Math.floor(context.maxWidth / WEEKDAYS.length);
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    Math.floor((context.maxHeight - HEADER_HEIGHT) / rowCount),
  );
  assertLegible('calendar column width', columnWidth, 32);
  assertLegible('calendar row height', rowHeight, 24);
  const cellSize = {
    width: columnWidth - CELL_GAP,
    height: rowHeight - CELL_GAP,
  };
  const headerY = -(cellSize.height + HEADER_HEIGHT) / 2 - CELL_GAP;
  const header = getCenteredBounds(
    { x: 3 * columnWidth, y: headerY },
    WEEKDAYS.length * columnWidth - CELL_GAP,
    HEADER_HEIGHT,
  );

  return combineDrawings([
    drawRectangle(header, { fill: COLORS.purple, stroke: 'none' }, 9),
    ...WEEKDAYS.map((weekday, index) =>
      drawText(
        weekday,
        { x: index * columnWidth, y: headerY },
        { fontSize: FONT_SIZES.small, color: COLORS.white },
      ),
    ),
    ...listTicks(1, spec.days, 1).map(date => {
      const cellIndex = firstCellIndex + date - 1;
      const center = {
        x: (cellIndex % WEEKDAYS.length) * columnWidth,
        y: Math.floor(cellIndex / WEEKDAYS.length) * rowHeight,
      };
      return drawDate(spec, date, center, cellSize);
    }),
  ]);
}

export function renderCalendar(
  spec: CalendarSpec,
  context: RenderContext,
): Drawing {
  const dates = [
    ...(spec.show ?? []),
    ...spec.circled,
    ...spec.shaded,
    ...Object.keys(spec.marks).map(Number),
  ];
  dates.forEach(date => assertInRange('date', date, 1, spec.days));
  return drawWithTitle(spec.title, context, bodyContext =>
    drawMonth(spec, bodyContext),
  );
}
