import { z } from 'zod';
import { combineDrawings, type Drawing, type RenderContext } from '../drawing';
import { createKeySchema } from '../fieldSchemas';
import { drawCircle, drawLine, drawPolylines } from '../shapes';
import { COLORS, FILLS, FONT_SIZES, STROKE_WIDTHS } from '../style';
import { buildElement, formatNumber } from '../svg';
import { drawText } from '../text';
import { getPolarPoint, ORIGIN, type Point } from '../vectors';
import { drawDigitalDisplay } from './parts/digitalDisplay';
import { assertLegible, fitDrawing } from './parts/layout';
import { listIndexes, listTicks } from './parts/numbers';

const MIN_RADIUS = 36;
const MIN_NUMBERED_RADIUS = 50;
const MAX_RADIUS = 92;

/** A smaller dial omits the minute ticks and, by default, eight of the numerals. */
const MIN_DETAILED_RADIUS = 60;
const MIN_DIGIT_WIDTH = 8;
const MAX_DIGIT_WIDTH = 20;
const NUMERALS = {
  all: listTicks(1, 12, 1),
  quarters: [3, 6, 9, 12],
  none: [],
};

export const clockSchema = z.strictObject({
  type: z.literal('clock'),
  time: z
    .string()
    .regex(
      /^([01]?\d|2[0-3]):[0-5]\d$/,
      'time must be H:MM, from 0:00 to 23:59',
    ),
  numerals: createKeySchema(NUMERALS).optional(),
  hands: z.enum(['both', 'hour', 'minute', 'none']).default('both'),
  mirror: z.boolean().default(false),
  digital: z.boolean().default(false),
});
type ClockSpec = z.infer<typeof clockSchema>;

/** `turns` runs clockwise from 12 o'clock; 1 is a full turn. */
function getDialPoint(distance: number, turns: number): Point {
  return getPolarPoint(ORIGIN, distance, 360 * turns - 90);
}

function drawAnalogClock(spec: ClockSpec, outerRadius: number): Drawing {
  assertLegible(
    'clock radius',
    outerRadius,
    spec.numerals === 'all' ? MIN_NUMBERED_RADIUS : MIN_RADIUS,
  );
  const isDetailed = outerRadius >= MIN_DETAILED_RADIUS;
  const radius = 0.91 * outerRadius;
  const fontSize = Math.max(FONT_SIZES.small, Math.round(0.2 * radius));
  const listTickSegments = (count: number, innerRatio: number) =>
    listIndexes(count).map(index =>
      [innerRatio, 1].map(ratio => getDialPoint(ratio * radius, index / count)),
    );
  const numeralDistance = 0.89 * radius - 0.68 * fontSize;
  const numerals = NUMERALS[
    spec.numerals ?? (isDetailed ? 'all' : 'quarters')
  ].map(hour =>
    drawText(String(hour), getDialPoint(numeralDistance, hour / 12), {
      fontSize,
    }),
  );

  const [hours, minutes] = spec.time.split(':').map(Number);
  const minuteLength =
    numerals.length > 0 ? numeralDistance - 0.55 * fontSize : 0.78 * radius;
  const hourHand = drawLine(
    ORIGIN,
    getDialPoint(0.62 * minuteLength, (hours + minutes / 60) / 12),
    { strokeWidth: 2 + 0.05 * radius },
  );
  const minuteHand = drawLine(
    ORIGIN,
    getDialPoint(minuteLength, minutes / 60),
    { stroke: COLORS.purple, strokeWidth: 1.2 + 0.03 * radius },
  );
  const hands = {
    both: [hourHand, minuteHand],
    hour: [hourHand],
    minute: [minuteHand],
    none: [],
  }[spec.hands];

  const dial = combineDrawings([
    drawCircle(ORIGIN, outerRadius, { fill: FILLS.purple }),
    drawCircle(ORIGIN, radius, {
      fill: FILLS.white,
      strokeWidth: STROKE_WIDTHS.thin,
    }),
    drawPolylines(isDetailed ? listTickSegments(60, 0.95) : [], {
      stroke: COLORS.gray,
      strokeWidth: 1,
    }),
    drawPolylines(listTickSegments(12, 0.91)),
    ...hands,
    ...numerals,
    drawCircle(ORIGIN, 1.5 + 0.04 * radius, {
      fill: FILLS.yellow,
      strokeWidth: STROKE_WIDTHS.thin,
    }),
  ]);
  // The boxes of 10 and 11 overlap on a small dial although their glyphs do not.
  return { ...dial, labels: [] };
}

export function renderClock(spec: ClockSpec, context: RenderContext): Drawing {
  const clock = spec.digital
    ? fitDrawing(
        unit => drawDigitalDisplay(spec.time, unit),
        MIN_DIGIT_WIDTH,
        MAX_DIGIT_WIDTH,
        context,
      )
    : drawAnalogClock(
        spec,
        Math.min(MAX_RADIUS, context.maxWidth / 2, context.maxHeight / 2),
      );
  if (!spec.mirror) {
    return clock;
  }
  const transform = `matrix(-1 0 0 1 ${formatNumber(clock.bounds.left + clock.bounds.right)} 0)`;
  return { ...clock, markup: buildElement('g', { transform }, clock.markup) };
}
