import { z } from 'zod';
import {
  combineDrawings,
  EMPTY_DRAWING,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { textSchema } from '../fieldSchemas';
import { drawObject } from '../objects';
import {
  drawArrow,
  drawArrowhead,
  drawCircle,
  drawLine,
  drawPolylines,
} from '../shapes';
import { COLORS, FILLS, FONT_SIZES, STROKE_WIDTHS } from '../style';
import { drawText, drawTextBeside, measureText } from '../text';
import { drawBrace } from './parts/brace';
import { drawJump } from './parts/jump';
import { assertLegible, fitDrawing } from './parts/layout';
import { assertInRange, listTicks } from './parts/numbers';

const MIN_LENGTH = 50;
const OVERHANG = 18;
const JUMP_Y = -9;
const OBJECT_SIZE = 28;
const LABEL_STRIDES = [1, 2, 5, 10];

/** A number or a fraction such as 2/3. It stays as written, so that it can be its own label. */
const valueSchema = z.union([
  z.number(),
  z.string().regex(/^-?\d+\/[1-9]\d*$/),
]);
type Value = z.infer<typeof valueSchema>;

const markSchema = z.strictObject({
  at: valueSchema,
  text: textSchema.optional(),
});

function expandValue(value: unknown): unknown {
  return typeof value === 'object' ? value : { at: value };
}

export const numberLineSchema = z.strictObject({
  type: z.literal('numberLine'),
  min: z.number(),
  max: z.number(),
  step: valueSchema.default(1),
  subdivisions: z.int().positive().default(1),
  labels: z.array(z.preprocess(expandValue, markSchema)).optional(),
  points: z
    .array(
      z.preprocess(
        expandValue,
        markSchema.extend({
          object: z.string().optional(),
          open: z.boolean().optional(),
        }),
      ),
    )
    .default([]),
  jumps: z
    .array(
      z.strictObject({
        from: valueSchema,
        to: valueSchema,
        text: textSchema.optional(),
      }),
    )
    .default([]),
  ranges: z
    .array(
      z.strictObject({
        from: valueSchema.optional(),
        to: valueSchema.optional(),
        text: textSchema.optional(),
      }),
    )
    .default([]),
});
type NumberLineSpec = z.infer<typeof numberLineSchema>;
type Scale = (value: Value) => number;

function parseValue(value: Value): number {
  const [numerator, denominator = 1] = String(value).split('/').map(Number);
  return numerator / denominator;
}

function drawTicks(spec: NumberLineSpec, getX: Scale): Drawing {
  const step = parseValue(spec.step);
  const listSegments = (interval: number, halfHeight: number) =>
    listTicks(spec.min, spec.max, interval).map(value =>
      [-halfHeight, halfHeight].map(y => ({ x: getX(value), y })),
    );
  return combineDrawings([
    drawPolylines(
      spec.subdivisions > 1 ? listSegments(step / spec.subdivisions, 4) : [],
      { strokeWidth: STROKE_WIDTHS.thin },
    ),
    drawPolylines(listSegments(step, 7)),
  ]);
}

function drawTickLabels(spec: NumberLineSpec, getX: Scale): Drawing {
  const fontSize = FONT_SIZES.small;
  const ticks = listTicks(spec.min, spec.max, parseValue(spec.step));
  const labelWidth = Math.max(
    ...ticks.map(tick => measureText(String(tick), fontSize).width),
  );
  const stride =
    LABEL_STRIDES.find(count => count * getX(ticks[1]) >= labelWidth + 4) ??
    ticks.length - 1;
  const marks: z.infer<typeof markSchema>[] =
    spec.labels ??
    ticks.filter((_, index) => index % stride === 0).map(at => ({ at }));
  const texts = marks.map(({ at, text }) => text ?? String(at));
  const rowHeight = Math.max(
    ...texts.map(text => measureText(text, fontSize).height),
  );
  return combineDrawings(
    marks.map(({ at }, index) =>
      drawText(
        texts[index],
        { x: getX(at), y: 12 + rowHeight / 2 },
        { fontSize },
      ),
    ),
  );
}

/** Draws the point with its object and text stacked away from the line, starting at `labelY`. */
function drawPoint(
  { at, text = '', object, open }: NumberLineSpec['points'][number],
  getX: Scale,
  labelY: number,
): Drawing {
  const x = getX(at);
  const sign = Math.sign(labelY);
  return combineDrawings([
    drawCircle({ x, y: 0 }, 5, {
      fill: open ? FILLS.white : COLORS.purple,
      stroke: COLORS.purple,
    }),
    object
      ? drawObject(
          object,
          { x, y: labelY + (sign * OBJECT_SIZE) / 2 },
          OBJECT_SIZE,
        )
      : EMPTY_DRAWING,
    drawTextBeside(
      text,
      { x, y: labelY },
      sign * 90,
      object ? OBJECT_SIZE + 3 : 1,
      { color: COLORS.purple },
    ),
  ]);
}

/** Raises a leftward jump that overlaps a rightward one, so that a return trip does not cover it. */
function drawJumps(spec: NumberLineSpec, getX: Scale): Drawing[] {
  const jumps = spec.jumps.map(({ from, to, text }) => ({
    start: { x: getX(from), y: JUMP_Y },
    end: { x: getX(to), y: JUMP_Y },
    text,
  }));
  const rightwardJumps = jumps.filter(({ start, end }) => start.x < end.x);
  return jumps.map(({ start, end, text }) => {
    const isRaised =
      end.x < start.x &&
      rightwardJumps.some(
        other => other.start.x < start.x && end.x < other.end.x,
      );
    return drawJump(start, end, text, isRaised);
  });
}

function drawNumberLine(spec: NumberLineSpec, length: number): Drawing {
  const unit = length / (spec.max - spec.min);
  assertLegible(
    'tick spacing',
    (unit * parseValue(spec.step)) / spec.subdivisions,
    4,
  );
  const getX: Scale = value => {
    assertInRange('position', parseValue(value), spec.min, spec.max);
    return (parseValue(value) - spec.min) * unit;
  };
  const start = { x: -OVERHANG, y: 0 };
  const end = { x: length + OVERHANG, y: 0 };
  const axis = combineDrawings([
    drawArrow(start, end),
    drawArrowhead(end, start),
    drawTicks(spec, getX),
    drawTickLabels(spec, getX),
  ]);
  const pointLabelY = spec.jumps.length > 0 ? axis.bounds.bottom + 4 : -11;
  const markedAxis = combineDrawings([
    axis,
    ...spec.points.map(point => drawPoint(point, getX, pointLabelY)),
  ]);
  const braceY = markedAxis.bounds.bottom + 4;
  const ranges = spec.ranges.flatMap(({ from, to, text }) => {
    const left = from === undefined ? start.x + 8 : getX(from);
    const right = to === undefined ? end.x - 8 : getX(to);
    return [
      drawLine(
        { x: left, y: 0 },
        { x: right, y: 0 },
        { stroke: FILLS.purple, strokeWidth: 8 },
      ),
      text
        ? drawBrace({ x: left, y: braceY }, { x: right, y: braceY }, text)
        : EMPTY_DRAWING,
    ];
  });
  return combineDrawings([...ranges, markedAxis, ...drawJumps(spec, getX)]);
}

export function renderNumberLine(
  spec: NumberLineSpec,
  context: RenderContext,
): Drawing {
  const step = parseValue(spec.step);
  if (step <= 0 || listTicks(spec.min, spec.max, step).length < 2) {
    throw new RangeError(
      `step ${spec.step} must be positive and fit between min ${spec.min} and max ${spec.max}`,
    );
  }
  return fitDrawing(
    length => drawNumberLine(spec, length),
    MIN_LENGTH,
    context.maxWidth - 2 * OVERHANG,
    context,
  );
}
