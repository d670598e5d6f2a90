import { useContext, type ReactElement } from 'react';
import {
  isDomElement,
  isDomText,
  type Element,
  type TBlock,
} from 'react-native-render-html';
import type { MathMlElement } from '../../domain/richText/mathMl';
import { buildMathTree } from '../../domain/richText/mathTree';
import { padBox } from './layout/boxes';
import { layOutFormula } from './layout/formulaLayout';
import { renderBox } from './renderBox';
import { getMathFont, RichTextStyleContext } from './richTextStyle';

const VERTICAL_MARGIN_EM = 0.3;

interface MathElementProps {
  tnode: TBlock;
}

function convertDomElement({
  name,
  attribs,
  children,
}: Element): MathMlElement {
  return {
    name,
    attributes: attribs,
    children: children.filter(isDomElement).map(convertDomElement),
    text: children
      .filter(isDomText)
      .map(child => child.data)
      .join(''),
  };
}

/** The react-native-render-html renderer of the opaque `<math>` element. */
export function MathElement({ tnode }: MathElementProps): ReactElement {
  const style = useContext(RichTextStyleContext);
  const nodes = buildMathTree(convertDomElement(tnode.domNode));
  const box = layOutFormula(nodes, getMathFont(style, false));
  const margin = Math.round(VERTICAL_MARGIN_EM * style.fontSize);
  return renderBox(
    padBox(box, box.ascent + margin, box.descent + margin),
    style.color,
  );
}
