import type { MathNode } from '../../../domain/richText/mathNodes';

interface BreakCandidate {
  index: number;
  /** The number of brackets that are open at `index`. */
  depth: number;
}

function getDepthChange(node: MathNode): number {
  if (node.type === 'scripts') {
    return node.base.reduce(
      (total, baseNode) => total + getDepthChange(baseNode),
      0,
    );
  }
  if (node.type !== 'symbol') {
    return 0;
  }
  if (/^[([{]$/.test(node.text)) {
    return 1;
  }
  return /^[)\]}]$/.test(node.text) ? -1 : 0;
}

function listBreakCandidates(nodes: MathNode[]): BreakCandidate[] {
  const candidates: BreakCandidate[] = [];
  let depth = 0;
  nodes.forEach((node, index) => {
    depth += getDepthChange(node);
    if (node.type === 'space' && node.isBreakable) {
      candidates.push({ index, depth });
    }
  });
  return candidates;
}

/**
 * Lists the indexes of the spaces at which a line can break. A space qualifies only if the nodes
 * between the nearest spaces outside its brackets, `start` up to but excluding `end`, are too wide.
 */
export function listBreakIndexes(
  nodes: MathNode[],
  isTooWide: (start: number, end: number) => boolean,
): number[] {
  const candidates = listBreakCandidates(nodes);
  return candidates
    .filter(({ index, depth }) => {
      const outerIndexes = candidates
        .filter(other => other.depth < depth)
        .map(other => other.index);
      const previousIndex = Math.max(
        -1,
        ...outerIndexes.filter(other => other < index),
      );
      const nextIndex =
        outerIndexes.find(other => other > index) ?? nodes.length;
      return isTooWide(previousIndex + 1, nextIndex);
    })
    .map(({ index }) => index);
}
