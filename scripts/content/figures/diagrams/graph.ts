import { z } from 'zod';
import {
  combineDrawings,
  EMPTY_DRAWING,
  getBounds,
  getCenter,
  type Bounds,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { createSelectedSchema, pairSchema, textSchema } from '../fieldSchemas';
import { drawArrowhead, drawPath } from '../shapes';
import { COLORS, STROKE_WIDTHS } from '../style';
import { formatPoint } from '../svg';
import { drawTextBeside } from '../text';
import {
  getDirection,
  getDistance,
  getPolarPoint,
  interpolatePoints,
  type Point,
} from '../vectors';
import { createItemSchema, hasPicture } from './parts/items';
import { fitDrawing } from './parts/layout';
import { drawDot, drawEdgeText, drawNode, isOutsideNode } from './parts/nodes';
import { listTicks } from './parts/numbers';

/** Limits, in points, of the distance between the two closest nodes. */
const MIN_SPACING = 28;
const MAX_SPACING = 100;
const MIN_DIAMETER = 24;
const MAX_DIAMETER = 40;
const CURVE_RATIOS = listTicks(0, 1, 0.01);

const outlineSchema = z.enum(['circle', 'square', 'dot']);
const nodeSchema = createItemSchema({
  at: pairSchema,
  label: textSchema.optional(),
  outline: outlineSchema.optional(),
});

const edgeSchema = z.preprocess(
  value =>
    Array.isArray(value) && value.length <= 3
      ? { from: value[0], to: value[1], text: value[2] }
      : value,
  z.strictObject({
    from: textSchema,
    to: textSchema,
    text: textSchema.optional(),
    textAt: z.number().min(0).max(1).default(0.5),
    arrow: z.boolean().optional(),
    bend: z.number().min(-1).max(1).default(0),
    dashed: z.boolean().optional(),
    highlight: z.boolean().optional(),
  }),
);

export const graphSchema = z.strictObject({
  type: z.literal('graph'),
  nodes: z.record(
    z.string(),
    createSelectedSchema<z.infer<typeof pairSchema | typeof nodeSchema>>(
      value => (Array.isArray(value) ? pairSchema : nodeSchema),
    ),
  ),
  edges: z.array(edgeSchema).default([]),
  outline: outlineSchema.default('circle'),
  directed: z.boolean().default(false),
});
type GraphSpec = z.infer<typeof graphSchema>;
type Edge = z.infer<typeof edgeSchema>;
type GraphNode = z.infer<typeof nodeSchema> & { name: string };

interface PlacedNode extends GraphNode {
  center: Point;
  drawing: Drawing;
}

function getNodeCenter({ at: [x, y] }: GraphNode, unit: number): Point {
  return { x: x * unit, y: -y * unit };
}

function findNode(nodes: readonly PlacedNode[], name: string): PlacedNode {
  const node = nodes.find(candidate => candidate.name === name);
  if (node === undefined) {
    throw new Error(`an edge refers to the unknown node "${name}"`);
  }
  return node;
}

function drawEdge(
  edge: Edge,
  nodes: readonly PlacedNode[],
): { line: Drawing; label: Drawing } {
  const start = findNode(nodes, edge.from).center;
  const target = findNode(nodes, edge.to);
  const end = target.center;
  const control = getPolarPoint(
    interpolatePoints(start, end, 0.5),
    2 * edge.bend * getDistance(start, end),
    getDirection(start, end) - 90,
  );
  const getCurvePoint = (ratio: number) =>
    interpolatePoints(
      interpolatePoints(start, control, ratio),
      interpolatePoints(control, end, ratio),
      ratio,
    );
  const tipRatio = CURVE_RATIOS.findLast(ratio =>
    isOutsideNode(getCurvePoint(ratio), target),
  );
  if (tipRatio === undefined) {
    throw new Error(
      `the edge from "${edge.from}" to "${edge.to}" must join two separate nodes`,
    );
  }
  const stroke = edge.highlight ? COLORS.purple : COLORS.black;
  const command = edge.bend === 0 ? 'L' : `Q${formatPoint(control)} `;
  const line = combineDrawings([
    drawPath(
      `M${formatPoint(start)}${command}${formatPoint(end)}`,
      getBounds(CURVE_RATIOS.map(getCurvePoint)),
      {
        stroke,
        strokeWidth: edge.highlight ? STROKE_WIDTHS.thick + 1 : undefined,
        dashed: edge.dashed,
      },
    ),
    edge.arrow
      ? drawArrowhead(getCurvePoint(tipRatio - 0.08), getCurvePoint(tipRatio), {
          stroke,
        })
      : EMPTY_DRAWING,
  ]);
  return { line, label: drawEdgeText(edge.text, getCurvePoint(edge.textAt)) };
}

/** Returns the direction farthest from the edges of `node`, preferring one that points out of `bounds`. */
function chooseLabelDirection(
  node: PlacedNode,
  neighbors: readonly PlacedNode[],
  bounds: Bounds,
): number {
  const getAngle = (first: number, second: number) =>
    Math.abs(((first - second + 540) % 360) - 180);
  const outward = getDirection(getCenter(bounds), node.center);
  const getScore = (degrees: number) =>
    Math.min(
      90,
      ...neighbors.map(({ center }) =>
        getAngle(degrees, getDirection(node.center, center)),
      ),
    ) -
    getAngle(degrees, outward) / 100;
  return [-90, 90, 0, 180, -45, 45, -135, 135].reduce((best, degrees) =>
    getScore(degrees) > getScore(best) ? degrees : best,
  );
}

function drawNodeLabel(
  node: PlacedNode,
  nodes: readonly PlacedNode[],
  edges: readonly Edge[],
): Drawing {
  const text = node.label ?? (node.outline === 'dot' ? node.text : undefined);
  if (text === undefined) {
    return EMPTY_DRAWING;
  }
  const neighbors = edges
    .filter(({ from, to }) => from === node.name || to === node.name)
    .map(({ from, to }) => findNode(nodes, from === node.name ? to : from));
  const degrees = chooseLabelDirection(
    node,
    neighbors,
    getBounds(nodes.map(({ center }) => center)),
  );
  let gap = 0;
  while (!isOutsideNode(getPolarPoint(node.center, gap, degrees), node)) {
    gap += 1;
  }
  return drawTextBeside(text, node.center, degrees, gap + 1);
}

function drawGraph(
  spec: GraphSpec,
  nodes: readonly GraphNode[],
  unit: number,
  diameter: number,
): Drawing {
  const placedNodes = nodes.map(node => {
    const center = getNodeCenter(node, unit);
    const outline =
      node.outline ??
      (hasPicture(node) && spec.outline === 'dot' ? 'circle' : spec.outline);
    const drawing =
      outline === 'dot'
        ? drawDot(node, center)
        : drawNode(node, center, diameter, outline);
    return { ...node, center, outline, drawing };
  });
  const edges = spec.edges.map(edge =>
    drawEdge({ ...edge, arrow: edge.arrow ?? spec.directed }, placedNodes),
  );
  return combineDrawings([
    ...edges.map(edge => edge.line),
    ...edges.map(edge => edge.label),
    ...placedNodes.map(node => node.drawing),
    ...placedNodes.map(node => drawNodeLabel(node, placedNodes, spec.edges)),
  ]);
}

export function renderGraph(spec: GraphSpec, context: RenderContext): Drawing {
  const nodes: GraphNode[] = Object.entries(spec.nodes).map(([name, node]) =>
    Array.isArray(node) ? { name, at: node, text: name } : { name, ...node },
  );
  const centers = nodes.map(node => getNodeCenter(node, 1));
  const minDistance = Math.min(
    ...centers.flatMap((center, index) =>
      centers.slice(0, index).map(other => getDistance(center, other)),
    ),
  );
  if (nodes.length < 2 || minDistance === 0) {
    throw new Error(
      'nodes needs at least two entries, each at its own position',
    );
  }
  const drawAtSpacing = (spacing: number) => {
    const diameter = Math.round(
      Math.min(MAX_DIAMETER, Math.max(MIN_DIAMETER, 0.6 * spacing)),
    );
    return drawGraph(spec, nodes, spacing / minDistance, diameter);
  };
  return fitDrawing(drawAtSpacing, MIN_SPACING, MAX_SPACING, context);
}
