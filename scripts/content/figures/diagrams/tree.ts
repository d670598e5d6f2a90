import { z } from 'zod';
import {
  combineDrawings,
  getSize,
  type Drawing,
  type RenderContext,
} from '../drawing';
import { createSelectedSchema, textSchema } from '../fieldSchemas';
import { drawPolylines } from '../shapes';
import { COLORS, FONT_SIZES } from '../style';
import { drawTextBeside } from '../text';
import { interpolatePoints, ORIGIN, type Point } from '../vectors';
import { createItemSchema } from './parts/items';
import { fitDrawing } from './parts/layout';
import { drawDot, drawEdgeText, drawNode } from './parts/nodes';
import { listOffsets } from './parts/numbers';

const MIN_DIAMETER = 18;
const MAX_DIAMETER = 36;
const DOT_TEXT = '.';

/** The share of the available space that the levels span, so that a wide tree does not flatten. */
const MIN_DEPTH_RATIO = 0.66;

const nodeSchema = createItemSchema({
  edge: textSchema.optional(),
  note: textSchema.optional(),
});
type TreeNode = z.infer<typeof nodeSchema>;

/** A leaf, or a node followed by its subtrees. */
type Tree = TreeNode | [TreeNode, ...Tree[]];

const subtreeSchema: z.ZodType<Tree> = createSelectedSchema<Tree>(value =>
  Array.isArray(value) ? z.tuple([nodeSchema], subtreeSchema) : nodeSchema,
);

export const treeSchema = z.strictObject({
  type: z.literal('tree'),
  root: subtreeSchema,
  direction: z.enum(['down', 'right']).default('down'),
});
type TreeSpec = z.infer<typeof treeSchema>;

function splitTree(tree: Tree): [TreeNode, ...Tree[]] {
  return Array.isArray(tree) ? tree : [tree];
}

function listLevels(trees: readonly Tree[]): TreeNode[][] {
  if (trees.length === 0) {
    return [];
  }
  const entries = trees.map(splitTree);
  return [
    entries.map(([node]) => node),
    ...listLevels(entries.flatMap(([, ...subtrees]) => subtrees)),
  ];
}

/** Packs the leaves side by side and centers each parent on its children. */
function drawTree(
  { root, direction }: TreeSpec,
  diameter: number,
  minDepth: number,
): Drawing {
  const isDown = direction === 'down';
  const depthDimension = isDown ? 'height' : 'width';
  const breadthDimension = isDown ? 'width' : 'height';
  const drawBody = (node: TreeNode, center: Point) =>
    node.text === DOT_TEXT
      ? drawDot(node, center)
      : drawNode(node, center, diameter, 'circle');
  const measureBody = (node: TreeNode) =>
    getSize(drawBody(node, ORIGIN).bounds);
  const measureEdgeText = (node: TreeNode) =>
    getSize(drawEdgeText(node.edge, ORIGIN).bounds);
  const drawNote = (node: TreeNode, center: Point) =>
    drawTextBeside(
      node.note ?? '',
      center,
      isDown ? 90 : 0,
      measureBody(node)[depthDimension] / 2 + 6,
      { fontSize: FONT_SIZES.small, color: COLORS.gray },
    );

  const nodesByLevel = listLevels([root]);
  const levelGap = Math.max(
    (isDown ? 0.6 : 1.2) * diameter,
    minDepth / nodesByLevel.length - diameter,
  );
  const levels = nodesByLevel.map(nodes => ({
    thickness: Math.max(
      ...nodes.map(node => measureBody(node)[depthDimension]),
    ),
    gap:
      levelGap +
      Math.max(...nodes.map(node => measureEdgeText(node)[depthDimension])),
  }));
  const levelEnds = listOffsets(
    levels.map(({ thickness, gap }) => gap + thickness),
  ).slice(1);
  const leafGap = 3 + 0.8 * (diameter - MIN_DIAMETER);

  /** Draws `tree` with its first leaf at the breadth offset `start`. */
  const drawSubtree = (
    tree: Tree,
    levelIndex: number,
    start: number,
  ): { drawing: Drawing; center: Point; end: number } => {
    const [node, ...subtrees] = splitTree(tree);
    let end = start;
    const children = subtrees.map(subtree => {
      const child = drawSubtree(subtree, levelIndex + 1, end);
      end = child.end;
      return { ...child, edge: splitTree(subtree)[0].edge };
    });
    const ownBreadth =
      leafGap +
      Math.max(
        measureBody(node)[breadthDimension],
        getSize(drawNote(node, ORIGIN).bounds)[breadthDimension],
        1.5 * measureEdgeText(node)[breadthDimension],
      );
    const childOffsets = children.map(({ center }) =>
      isDown ? center.x : center.y,
    );
    const childrenMiddle =
      children.length > 0
        ? (Math.min(...childOffsets) + Math.max(...childOffsets)) / 2
        : start;
    const offset = Math.max(childrenMiddle, start + ownBreadth / 2);
    const depth = levelEnds[levelIndex] - levels[levelIndex].thickness / 2;
    const center = isDown ? { x: offset, y: depth } : { x: depth, y: offset };
    const drawing = combineDrawings([
      drawPolylines(children.map(child => [center, child.center])),
      ...children.map(child =>
        drawEdgeText(child.edge, interpolatePoints(center, child.center, 0.52)),
      ),
      ...children.map(child => child.drawing),
      drawBody(node, center),
      drawNote(node, center),
    ]);
    return { drawing, center, end: Math.max(end, offset + ownBreadth / 2) };
  };
  return drawSubtree(root, 0, 0).drawing;
}

export function renderTree(spec: TreeSpec, context: RenderContext): Drawing {
  return fitDrawing(
    diameter =>
      drawTree(
        spec,
        diameter,
        MIN_DEPTH_RATIO * Math.min(context.maxWidth, context.maxHeight),
      ),
    MIN_DIAMETER,
    MAX_DIAMETER,
    context,
  );
}
