import {
  combineDrawings,
  getCenter,
  getSize,
  padBounds,
  type Bounds,
  type Drawing,
} from '../drawing';
import { drawEllipse, drawPath, drawRectangle } from '../shapes';
import { COLORS, FILLS, STROKE_WIDTHS, type FillName } from '../style';
import { formatPoint } from '../svg';

/** Draws a container behind items that are `size` points wide and occupy `contents`. */
type ContainerRenderer = (
  contents: Bounds,
  size: number,
  fillName?: FillName,
) => Drawing;

const drawBox: ContainerRenderer = (contents, size, fillName = 'cream') => {
  const body = padBounds(contents, 0.2 * size);
  const lid = {
    left: body.left - 0.08 * size,
    right: body.right + 0.08 * size,
    top: body.top - 0.2 * size,
    bottom: body.top + 0.06 * size,
  };
  return combineDrawings([
    drawRectangle(body, { fill: FILLS[fillName] }, 0.12 * size),
    drawRectangle(
      lid,
      { fill: FILLS[fillName === 'cream' ? 'yellow' : fillName] },
      0.08 * size,
    ),
  ]);
};

const drawJar: ContainerRenderer = (contents, size, fillName = 'light') => {
  const body = {
    ...padBounds(contents, 0.22 * size),
    top: contents.top - 0.4 * size,
  };
  const lid = {
    left: body.left + 0.25 * size,
    right: body.right - 0.25 * size,
    top: body.top - 0.28 * size,
    bottom: body.top + 1,
  };
  return combineDrawings([
    drawRectangle(body, { fill: FILLS[fillName] }, 0.42 * size),
    drawRectangle(lid, { fill: FILLS.purple }, 0.09 * size),
  ]);
};

const drawPlate: ContainerRenderer = (contents, size, fillName = 'light') => {
  const { width, height } = getSize(contents);
  const center = getCenter(contents);
  const rimWidth = 0.17 * size;
  // The ellipse passes around the corner items, which are roughly round.
  const getRadius = (extent: number) =>
    (Math.SQRT2 * Math.max(0, extent - size)) / 2 + 0.58 * size;
  const [radiusX, radiusY] = [width, height].map(getRadius);
  return combineDrawings([
    drawEllipse(center, radiusX + rimWidth, radiusY + rimWidth, {
      fill: FILLS[fillName],
    }),
    drawEllipse(center, radiusX, radiusY, {
      fill: FILLS.white,
      stroke: FILLS.shade,
      strokeWidth: STROKE_WIDTHS.thin,
    }),
  ]);
};

const drawBag: ContainerRenderer = (contents, size, fillName = 'cream') => {
  const body = padBounds(contents, 0.26 * size);
  const centerX = getCenter(body).x;
  const halfWidth = getSize(body).width / 2;
  const neckY = body.top - 0.34 * size;
  const top = neckY - 0.38 * size;
  const cornerRadius = 0.55 * size;
  const formatOffset = (offsetX: number, y: number) =>
    formatPoint({ x: centerX + offsetX, y });
  const listSidePoints = (sign: number) => [
    formatOffset(sign * 0.42 * size, top),
    formatOffset(sign * 0.22 * size, neckY),
    formatOffset(sign * halfWidth, neckY + 0.2 * size),
    formatOffset(sign * halfWidth, contents.top + 0.5 * size),
    formatOffset(sign * halfWidth, body.bottom - cornerRadius),
    formatOffset(sign * halfWidth, body.bottom),
    formatOffset(sign * (halfWidth - cornerRadius), body.bottom),
  ];
  const [left, right] = [-1, 1].map(listSidePoints);
  const outline = [
    `M${left[0]}L${left[1]}Q${left[2]} ${left[3]}L${left[4]}Q${left[5]} ${left[6]}`,
    `L${right[6]}Q${right[5]} ${right[4]}L${right[3]}Q${right[2]} ${right[1]}L${right[0]}`,
    `Q${formatOffset(0, top + 0.14 * size)} ${left[0]}Z`,
  ].join('');
  const ribbon = {
    left: centerX - 0.32 * size,
    right: centerX + 0.32 * size,
    top: neckY - 0.09 * size,
    bottom: neckY + 0.09 * size,
  };
  return combineDrawings([
    drawPath(outline, { ...body, top }, { fill: FILLS[fillName] }),
    drawRectangle(ribbon, { fill: FILLS.red }, 0.09 * size),
  ]);
};

const drawLoop: ContainerRenderer = (contents, size, fillName = 'none') =>
  drawRectangle(
    padBounds(contents, 0.2 * size),
    { fill: FILLS[fillName], stroke: COLORS.purple, dashed: true },
    0.45 * size,
  );

export const CONTAINER_RENDERERS = {
  box: drawBox,
  jar: drawJar,
  plate: drawPlate,
  bag: drawBag,
  loop: drawLoop,
};
