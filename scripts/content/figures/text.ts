import { fonts } from '../../../src/config/theme';
import {
  combineDrawings,
  createSpacer,
  EMPTY_DRAWING,
  getSize,
  type Drawing,
  type Size,
} from './drawing';
import { measureRunWidth, splitFontRuns, type FontRun } from './fontMetrics';
import { drawLine, drawPolylines } from './shapes';
import { COLORS, FONT_SIZES } from './style';
import { buildElement, escapeText } from './svg';
import { getPolarPoint, ORIGIN, type Point } from './vectors';

export interface TextStyle {
  fontSize?: number;
  color?: string;
  /** The part of the text that lies at the x of its position. The default is 'middle'. */
  anchor?: 'start' | 'middle' | 'end';
}

type SpanStyle = Required<Omit<TextStyle, 'anchor'>>;

const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

/** Metrics in em. The baseline offset centers digits and capitals vertically. */
const BASELINE_OFFSET = 0.353;
const HALF_HEIGHT = 0.5;
const LINE_GAP = 0.2;
const FRACTION_OFFSET = 0.58;
const RULE_WIDTH = 0.1;

/** Captures a numeric fraction (3/4), a braced fraction ({x/2}) or a radical (√2, √x). */
const MATH_SPAN =
  /((?<![\d./])\d+\/\d+(?![\d/]|\.\d)|\{[^{}/]+\/[^{}/]+\}|√(?:\d+(?:\.\d+)?|[a-zA-Z]))/;

/** Draws `parts` from left to right; each begins where the previous one ends. */
function drawSequence<Part>(
  parts: readonly Part[],
  start: Point,
  drawPart: (part: Part, partStart: Point, index: number) => Drawing,
): Drawing {
  let x = start.x;
  return combineDrawings(
    parts.map((part, index) => {
      const drawing = drawPart(part, { x, y: start.y }, index);
      x += getSize(drawing.bounds).width;
      return drawing;
    }),
  );
}

function drawRun(
  run: FontRun,
  start: Point,
  { fontSize, color }: SpanStyle,
): Drawing {
  const measureWidth = (text: string) =>
    measureRunWidth({ ...run, text }, fontSize);
  const bounds = {
    left: start.x,
    top: start.y - HALF_HEIGHT * fontSize,
    right: start.x + measureWidth(run.text),
    bottom: start.y + HALF_HEIGHT * fontSize,
  };
  // Browsers collapse outer spaces and phones keep them, so they are not emitted.
  const visibleText = run.text.trim();
  if (visibleText === '') {
    return createSpacer(bounds);
  }
  const attributes = {
    x:
      start.x +
      measureWidth(run.text.trimEnd()) -
      measureWidth(visibleText) / 2,
    y: start.y + BASELINE_OFFSET * fontSize,
    fill: color === COLORS.black ? undefined : color,
    'font-size': fontSize === FONT_SIZES.regular ? undefined : fontSize,
    'font-family': run.fontFamily === fonts.bold ? undefined : run.fontFamily,
  };
  return {
    markup: buildElement('text', attributes, escapeText(visibleText)),
    bounds,
    labels: [],
  };
}

function drawFraction(source: string, start: Point, style: SpanStyle): Drawing {
  const { fontSize, color } = style;
  const terms = source.replace(/[{}]/g, '').split('/');
  const termWidths = terms.map(term => measureText(term, fontSize).width);
  const width = Math.max(...termWidths) + 0.2 * fontSize;
  const termDrawings = [-FRACTION_OFFSET, FRACTION_OFFSET].map(
    (offset, index) =>
      drawTextLine(
        terms[index],
        {
          x: start.x + (width - termWidths[index]) / 2,
          y: start.y + offset * fontSize,
        },
        style,
      ),
  );
  const bar = drawLine(
    start,
    { x: start.x + width, y: start.y },
    { stroke: color, strokeWidth: RULE_WIDTH * fontSize },
  );
  return combineDrawings([...termDrawings, bar]);
}

function drawRadical(source: string, start: Point, style: SpanStyle): Drawing {
  const { fontSize, color } = style;
  const getPoint = (emX: number, emY: number) => ({
    x: start.x + emX * fontSize,
    y: start.y + emY * fontSize,
  });
  const radicand = drawTextLine(source.slice(1), getPoint(0.66, 0), style);
  const apex = getPoint(0.6, -0.56);
  const sign = [
    getPoint(0.08, 0.06),
    getPoint(0.19, 0),
    getPoint(0.35, 0.36),
    apex,
    { x: radicand.bounds.right, y: apex.y },
  ];
  return combineDrawings([
    createSpacer({ ...radicand.bounds, left: start.x }),
    drawPolylines([sign], {
      stroke: color,
      strokeWidth: RULE_WIDTH * fontSize,
    }),
    radicand,
  ]);
}

function drawTextLine(line: string, start: Point, style: SpanStyle): Drawing {
  return drawSequence(
    line.split(MATH_SPAN),
    start,
    (span, spanStart, index) => {
      const isMathSpan = index % 2 === 1;
      if (!isMathSpan) {
        return drawSequence(splitFontRuns(span), spanStart, (run, runStart) =>
          drawRun(run, runStart, style),
        );
      }
      return span.startsWith('√')
        ? drawRadical(span, spanStart, style)
        : drawFraction(span, spanStart, style);
    },
  );
}

/**
 * Draws `text` centered vertically on `position`. It stacks fractions, draws radicals,
 * breaks lines at "\n" and turns the hyphen of a negative number into a minus sign.
 */
export function drawText(
  text: string,
  position: Point,
  style: TextStyle = {},
): Drawing {
  if (text.trim() === '') {
    return EMPTY_DRAWING;
  }
  if (/\\[a-z]/.test(text)) {
    throw new Error(
      `text "${text}" contains a backslash command; figures use plain text such as 3/4, √2, x² and 40°`,
    );
  }
  const {
    fontSize = FONT_SIZES.regular,
    color = COLORS.black,
    anchor = 'middle',
  } = style;
  const lines = text
    .replace(/ +/g, ' ')
    .replace(/(?<=^|[\s(])-/g, '−')
    .split('\n');
  const sizes = lines.map(line =>
    getSize(drawTextLine(line, ORIGIN, { fontSize, color }).bounds),
  );
  const gap = LINE_GAP * fontSize;
  const totalHeight = sizes.reduce(
    (sum, size) => sum + size.height + gap,
    -gap,
  );

  let top = position.y - totalHeight / 2;
  const { markup, bounds } = combineDrawings(
    lines.map((line, index) => {
      const { width, height } = sizes[index];
      const start = {
        x: position.x - ANCHOR_RATIOS[anchor] * width,
        y: top + height / 2,
      };
      top += height + gap;
      return drawTextLine(line, start, { fontSize, color });
    }),
  );
  return { markup, bounds, labels: [{ text, fontSize, bounds }] };
}

export function measureText(
  text: string,
  fontSize: number = FONT_SIZES.regular,
): Size {
  return getSize(drawText(text, ORIGIN, { fontSize }).bounds);
}

/** Draws `text` in the direction `degrees` from `origin`, with `gap` points between the two. */
export function drawTextBeside(
  text: string,
  origin: Point,
  degrees: number,
  gap: number,
  style: TextStyle = {},
): Drawing {
  const { width, height } = measureText(text, style.fontSize);
  const direction = getPolarPoint(ORIGIN, 1, degrees);
  const halfExtent =
    (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;
  return drawText(
    text,
    getPolarPoint(origin, gap + halfExtent, degrees),
    style,
  );
}

/** Returns the largest legible font size up to `maxFontSize` at which `text` fits in `space`. */
export function fitFontSize(
  text: string,
  space: Size,
  maxFontSize: number,
): number {
  const { width, height } = measureText(text, 1);
  const fittingSize = Math.min(space.width / width, space.height / height);
  if (fittingSize < FONT_SIZES.small) {
    throw new Error(
      `text "${text}" does not fit in ${Math.floor(space.width)} × ${Math.floor(space.height)} points at the minimum font size ${FONT_SIZES.small}; shorten it or show fewer items`,
    );
  }
  return Math.floor(
    Math.min(fittingSize, Math.max(maxFontSize, FONT_SIZES.small)),
  );
}
