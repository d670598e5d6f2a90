import type { MathMlElement } from './mathMl';
import type { EnclosureNode, MathNode, TableNode } from './mathNodes';
import { addOperatorSpacing } from './operatorSpacing';
import { createSymbol, isFenceCharacter, isFlatNode } from './symbols';
import {
  convertOperand,
  convertOperator,
  convertSpace,
  convertText,
} from './tokenElements';

/** Keyed by element name, then by accent character or `notation` attribute. */
const NOTATIONS: Record<
  string,
  Partial<Record<string, EnclosureNode['notation']>>
> = {
  mover: { '‾': 'overline', ˉ: 'overline' },
  munder: { '‾': 'underline' },
  menclose: { box: 'box', updiagonalstrike: 'cancel' },
};

/** Superscripts for which the font has a character that is already raised. */
const RAISED_CHARACTERS = new Map([
  ['∘', '°'],
  ['′', '′'],
]);

function convertRow(elements: MathMlElement[], isDisplay: boolean): MathNode[] {
  return addOperatorSpacing(
    elements.flatMap(element => convertElement(element, isDisplay)),
  );
}

function getFence(element: MathMlElement): string {
  if (element.attributes.fence !== 'true') {
    return '';
  }
  if (!isFenceCharacter(element.text)) {
    throw new Error(`unsupported delimiter "${element.text}"`);
  }
  return element.text;
}

function convertGroup(
  children: MathMlElement[],
  isDisplay: boolean,
): MathNode[] {
  if (children.length === 0) {
    // As in TeX, an empty group is an operand: the minus of `{} - 3` is binary.
    return [createSymbol('')];
  }
  const opening = getFence(children[0]);
  const closing = getFence(children[children.length - 1]);
  if (!opening && !closing) {
    return children.flatMap(child => convertElement(child, isDisplay));
  }
  const content = convertRow(
    children.slice(opening ? 1 : 0, closing ? -1 : undefined),
    isDisplay,
  );
  return content.every(isFlatNode)
    ? [createSymbol(opening), ...content, createSymbol(closing)]
    : [{ type: 'fenced', opening, closing, content }];
}

function convertScripts(
  element: MathMlElement,
  isDisplay: boolean,
): MathNode[] {
  const { name, children } = element;
  const base = convertRow([children[0]], isDisplay);
  const subscript = name === 'msup' ? [] : convertRow([children[1]], false);
  const superscript =
    name === 'msub' ? [] : convertRow(children.slice(-1), false);
  const [script] = superscript;
  if (name === 'msup' && superscript.length === 1 && script.type === 'symbol') {
    const raisedCharacter = RAISED_CHARACTERS.get(script.text);
    if (raisedCharacter) {
      return [...base, createSymbol(raisedCharacter)];
    }
  }
  return [{ type: 'scripts', base, subscript, superscript }];
}

function convertEnclosure(
  element: MathMlElement,
  isDisplay: boolean,
): EnclosureNode {
  const { name, attributes, children } = element;
  const mark = attributes.notation ?? children[1].text;
  const notation = NOTATIONS[name][mark];
  if (!notation) {
    throw new Error(`unsupported notation "${mark}" of <${name}>`);
  }
  const content = name === 'menclose' ? children : [children[0]];
  return {
    type: 'enclosure',
    notation,
    content: convertRow(content, isDisplay),
  };
}

/** Returns item `index` of a MathML attribute list, whose last item repeats. */
function getListItem(list: string, index: number): string {
  const items = list.split(' ');
  return items[Math.min(index, items.length - 1)];
}

function convertTable({ attributes, children }: MathMlElement): TableNode {
  const {
    columnalign = 'center',
    columnspacing = '1em',
    rowlines = 'none',
  } = attributes;
  const columnCount = Math.max(...children.map(row => row.children.length));
  return {
    type: 'table',
    rows: children.map((row, index) => ({
      cells: row.children.map(cell => convertRow(cell.children, false)),
      hasRuleAbove: index > 0 && getListItem(rowlines, index - 1) !== 'none',
    })),
    columns: Array.from({ length: columnCount }, (_, index) => ({
      alignment: getListItem(columnalign, index),
      leadingGapEm:
        index > 0 ? parseFloat(getListItem(columnspacing, index - 1)) : 0,
    })),
  };
}

function convertElement(
  element: MathMlElement,
  isDisplay: boolean,
): MathNode[] {
  const { name, attributes, children } = element;
  switch (name) {
    case 'mi':
    case 'mn':
      // `\mathord` and `\boldsymbol` wrap a whole group in <mi>.
      return children.length > 0
        ? convertGroup(children, isDisplay)
        : [convertOperand(element)];
    case 'mo':
      return [convertOperator(element)];
    case 'mtext':
      return convertText(element);
    case 'mspace':
      return convertSpace(element);
    case 'mrow':
      return convertGroup(children, isDisplay);
    case 'mstyle':
      return convertGroup(children, attributes.displaystyle === 'true');
    case 'mfrac':
      return [
        {
          type: 'fraction',
          numerator: convertRow([children[0]], false),
          denominator: convertRow([children[1]], false),
          hasBar: attributes.linethickness !== '0px',
          isFullSize: isDisplay,
        },
      ];
    case 'msqrt':
      return [
        { type: 'root', radicand: convertRow(children, isDisplay), index: [] },
      ];
    case 'mroot':
      return [
        {
          type: 'root',
          radicand: convertRow([children[0]], isDisplay),
          index: convertRow([children[1]], false),
        },
      ];
    case 'msub':
    case 'msup':
    case 'msubsup':
      return convertScripts(element, isDisplay);
    case 'mover':
    case 'munder':
    case 'menclose':
      return [convertEnclosure(element, isDisplay)];
    case 'mphantom': {
      const content = convertRow(children, isDisplay);
      return [{ type: 'enclosure', notation: 'phantom', content }];
    }
    case 'mtable':
      return [convertTable(element)];
    default:
      throw new Error(`unsupported MathML element <${name}>`);
  }
}

/** Converts a `<math>` element to the nodes that are drawn and spoken. Throws for unsupported notation. */
export function buildMathTree(math: MathMlElement): MathNode[] {
  return convertRow(math.children, math.attributes.display === 'block');
}
