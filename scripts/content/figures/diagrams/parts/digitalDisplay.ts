import { combineDrawings, padBounds, type Drawing } from '../../drawing';
import { drawCircle, drawPolylines, drawRectangle } from '../../shapes';
import { COLORS, FILLS } from '../../style';
import { interpolatePoints } from '../../vectors';

/** The ends of the seven segments, as x1, y1, x2, y2 in a digit of 1 × 2 units. */
const SEGMENTS: Record<string, number[]> = {
  a: [0, 0, 1, 0],
  b: [1, 0, 1, 1],
  c: [1, 1, 1, 2],
  d: [0, 2, 1, 2],
  e: [0, 1, 0, 2],
  f: [0, 0, 0, 1],
  g: [0, 1, 1, 1],
};
const DIGIT_SEGMENTS = [
  'abcdef',
  'bc',
  'abdeg',
  'abcdg',
  'bcfg',
  'acdfg',
  'acdefg',
  'abc',
  'abcdefg',
  'abcdfg',
];
const DIGIT_OFFSETS = [0, 1.6, 3.8, 5.4];
const DISPLAY_WIDTH = 6.4;

/** The fraction of a segment that is left out at each end. */
const SEGMENT_GAP = 0.19;

/** Draws `time` (H:MM or HH:MM) in seven-segment digits that are `unit` points wide. */
export function drawDigitalDisplay(time: string, unit: number): Drawing {
  const digits = [...time.replace(':', '')].map(Number);
  const offsets = DIGIT_OFFSETS.slice(-digits.length);
  const segments = digits.flatMap((digit, index) =>
    [...DIGIT_SEGMENTS[digit]].map(name => {
      const [x1, y1, x2, y2] = SEGMENTS[name];
      const start = { x: (offsets[index] + x1) * unit, y: y1 * unit };
      const end = { x: (offsets[index] + x2) * unit, y: y2 * unit };
      return [SEGMENT_GAP, 1 - SEGMENT_GAP].map(ratio =>
        interpolatePoints(start, end, ratio),
      );
    }),
  );
  const bounds = {
    left: 0,
    top: 0,
    right: DISPLAY_WIDTH * unit,
    bottom: 2 * unit,
  };
  return combineDrawings([
    drawRectangle(padBounds(bounds, unit), { fill: FILLS.purple }, 0.8 * unit),
    drawRectangle(
      padBounds(bounds, 0.6 * unit),
      { fill: FILLS.white },
      0.45 * unit,
    ),
    drawPolylines(segments, { strokeWidth: 0.24 * unit }),
    ...[0.6, 1.4].map(y =>
      drawCircle({ x: bounds.right / 2, y: y * unit }, 0.15 * unit, {
        fill: COLORS.black,
        stroke: 'none',
      }),
    ),
  ]);
}
