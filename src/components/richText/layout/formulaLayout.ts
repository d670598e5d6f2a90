import type {
  FencedNode,
  FractionNode,
  MathNode,
  ScriptsNode,
} from '../../../domain/richText/mathNodes';
import {
  isFenceCharacter,
  isShapeCharacter,
} from '../../../domain/richText/symbols';
import {
  createRow,
  scaleFont,
  type Fragment,
  type MathBox,
  type MathFont,
} from './boxes';
import {
  createEnclosure,
  createFraction,
  createRoot,
  createScripts,
} from './notations';
import { createFence, createShape } from './paths';
import { createTable } from './table';
import { createRuns, getFontFamily } from './textRuns';

const INLINE_FRACTION_SCALE = 0.84;
const SCRIPT_SCALE = 0.72;
const ROOT_INDEX_SCALE = 0.6;

function isBinaryOperator(node: MathNode | undefined): boolean {
  return node?.type === 'symbol' && node.role === 'binary';
}

function removeOperatorSpaces(nodes: MathNode[]): MathNode[] {
  return nodes.filter(
    (node, index) =>
      node.type !== 'space' ||
      ![nodes[index - 1], nodes[index + 1]].some(isBinaryOperator),
  );
}

function layOutScript(
  nodes: MathNode[],
  font: MathFont,
  scale: number,
): MathBox | undefined {
  return nodes.length > 0
    ? layOutFormula(removeOperatorSpaces(nodes), scaleFont(font, scale))
    : undefined;
}

function layOutFraction(node: FractionNode, font: MathFont): MathBox {
  const termFont = scaleFont(font, node.isFullSize ? 1 : INLINE_FRACTION_SCALE);
  const numerator = layOutFormula(node.numerator, termFont);
  const denominator = layOutFormula(node.denominator, termFont);
  return createFraction(numerator, denominator, node.hasBar, font);
}

function layOutScripts(node: ScriptsNode, font: MathFont): Fragment[] {
  const base = node.base.flatMap(baseNode => layOutNode(baseNode, font));
  const subscript = layOutScript(node.subscript, font, SCRIPT_SCALE);
  const superscript = layOutScript(node.superscript, font, SCRIPT_SCALE);
  return [
    ...base,
    ...createScripts(createRow(base, font), subscript, superscript, font),
  ];
}

function layOutFenced(node: FencedNode, font: MathFont): Fragment[] {
  const content = layOutFormula(node.content, font);
  const layOutFence = (character: string): MathBox[] =>
    isFenceCharacter(character) ? [createFence(character, content, font)] : [];
  return [...layOutFence(node.opening), content, ...layOutFence(node.closing)];
}

/** Returns text runs for whatever lies on the baseline, and boxes for the rest. */
export function layOutNode(node: MathNode, font: MathFont): Fragment[] {
  switch (node.type) {
    case 'symbol':
      return isShapeCharacter(node.text)
        ? [createShape(node.text, font)]
        : createRuns(
            node.text,
            getFontFamily(font.isBold || node.isBold, node.isItalic),
          );
    case 'space':
      return createRuns(node.text, getFontFamily(font.isBold, false));
    case 'fraction':
      return [layOutFraction(node, font)];
    case 'root': {
      const index = layOutScript(node.index, font, ROOT_INDEX_SCALE);
      return [createRoot(layOutFormula(node.radicand, font), index, font)];
    }
    case 'scripts':
      return layOutScripts(node, font);
    case 'fenced':
      return layOutFenced(node, font);
    case 'enclosure':
      return [
        createEnclosure(node.notation, layOutFormula(node.content, font), font),
      ];
    case 'table': {
      const cellsByRow = node.rows.map(({ cells }) =>
        node.columns.map((_, index) => layOutFormula(cells[index] ?? [], font)),
      );
      return [createTable(node, cellsByRow, font)];
    }
  }
}

/** Returns `nodes` as one box that does not wrap. */
export function layOutFormula(nodes: MathNode[], font: MathFont): MathBox {
  return createRow(
    nodes.flatMap(node => layOutNode(node, font)),
    font,
  );
}
