import type { MathMlElement } from './mathMl';
import type { MathNode, SymbolNode } from './mathNodes';
import {
  createSpace,
  createSymbol,
  NO_BREAK_SPACE,
  SPACE_WIDTH_EM,
} from './symbols';

const SUPPORTED_VARIANTS = ['normal', 'bold', 'italic', 'bold-italic'];
const FUNCTION_APPLICATION = '\u2061';
/** KaTeX writes a negative space, such as `\!`, as a space and an invisible separator. */
const NEGATIVE_SPACE = /\s\u2063/g;

function getTextContent(element: MathMlElement): string {
  return element.text + element.children.map(getTextContent).join('');
}

function createStyledSymbol(text: string, element: MathMlElement): SymbolNode {
  const isVariable = element.name === 'mi' && /^[a-z]$/i.test(text);
  const variant =
    element.attributes.mathvariant ?? (isVariable ? 'italic' : 'normal');
  if (!SUPPORTED_VARIANTS.includes(variant)) {
    throw new Error(`unsupported mathvariant "${variant}"`);
  }
  const symbol = createSymbol(text);
  symbol.isBold = variant.includes('bold');
  symbol.isItalic = variant.includes('italic');
  return symbol;
}

/** Converts `<mi>` or `<mn>`. */
export function convertOperand(element: MathMlElement): SymbolNode {
  return createStyledSymbol(element.text, element);
}

/** Converts `<mo>`. */
export function convertOperator(element: MathMlElement): SymbolNode {
  if (element.text === FUNCTION_APPLICATION) {
    return { ...createSymbol(''), role: 'function' };
  }
  const symbol = createStyledSymbol(getTextContent(element), element);
  const { separator, lspace, stretchy, fence } = element.attributes;
  if (fence === 'true') {
    throw new Error(`unsupported delimiter "${symbol.text}" inside a group`);
  }
  // Braces, as in `3{:}45`, remove the spacing of an operator; `\mathbin` adds it.
  if (lspace === '0em') {
    const spokenText = symbol.text === ':' ? ':' : symbol.spokenText;
    return { ...symbol, role: 'operand', spokenText };
  }
  if (lspace) {
    return { ...symbol, role: 'binary' };
  }
  if (separator) {
    return { ...symbol, role: 'separator' };
  }
  if (symbol.role === 'verticalBar' && !stretchy) {
    return { ...symbol, role: 'relation' };
  }
  return symbol;
}

/** Converts `<mtext>` to words and spaces. Narrow spaces, such as `\,`, never break. */
export function convertText(element: MathMlElement): MathNode[] {
  const parts = element.text.replace(NEGATIVE_SPACE, '').match(/\s+|\S+/g);
  return (parts ?? []).map(part =>
    part.trim() === ''
      ? createSpace(part.includes(NO_BREAK_SPACE))
      : {
          ...createStyledSymbol(part, element),
          role: 'operand',
          spokenText: part,
        },
  );
}

/** Converts `<mspace>` to the nearest whole number of spaces. */
export function convertSpace(element: MathMlElement): MathNode[] {
  const widthEm = parseFloat(element.attributes.width ?? '0');
  const length = Math.round(widthEm / SPACE_WIDTH_EM);
  return length > 0 ? [createSpace(true, length)] : [];
}
