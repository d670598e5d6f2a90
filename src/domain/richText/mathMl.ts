export interface MathMlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: MathMlElement[];
  /** The element's own text, without that of its children. */
  text: string;
}

const SUPPORTED_ATTRIBUTES: Partial<Record<string, string[]>> = {
  math: ['xmlns', 'display'],
  mrow: [],
  mi: ['mathvariant'],
  mn: ['mathvariant'],
  mtext: ['mathvariant'],
  mo: ['mathvariant', 'fence', 'separator', 'stretchy', 'lspace', 'rspace'],
  mspace: ['width'],
  mstyle: ['scriptlevel', 'displaystyle'],
  mfrac: ['linethickness'],
  msqrt: [],
  mroot: [],
  msub: [],
  msup: [],
  msubsup: [],
  mover: ['accent'],
  munder: ['accentunder'],
  menclose: ['notation'],
  mphantom: [],
  mtable: ['rowspacing', 'rowlines', 'columnalign', 'columnspacing'],
  mtr: [],
  mtd: [],
};

const TAG_OR_TEXT = /<(\/?)(\w+)([^>]*?)(\/?)>|([^<]+)/g;
const ATTRIBUTE = /([\w-]+)="([^"]*)"/g;
const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
};

function createElement(name: string, attributeText: string): MathMlElement {
  const attributes: MathMlElement['attributes'] = {};
  if (attributeText !== '') {
    for (const [, attributeName, value] of attributeText.matchAll(ATTRIBUTE)) {
      attributes[attributeName] = value;
    }
  }
  return { name, attributes, children: [], text: '' };
}

/** Parses KaTeX's output, which has only elements, quoted attributes, text and five entities. */
export function parseMathMl(markup: string): MathMlElement {
  const rootElement = createElement('root', '');
  const openElements = [rootElement];
  for (const match of markup.matchAll(TAG_OR_TEXT)) {
    const [, closingSlash, name, attributeText, selfClosingSlash, text] = match;
    const parent = openElements[openElements.length - 1];
    if (text) {
      parent.text += text.replace(/&[^;]+;/g, entity => ENTITIES[entity]);
    } else if (closingSlash) {
      openElements.pop();
    } else {
      const element = createElement(name, attributeText);
      parent.children.push(element);
      if (!selfClosingSlash) {
        openElements.push(element);
      }
    }
  }
  return rootElement.children[0];
}

/** Throws if `element` contains an element or attribute that the renderer lacks. */
export function assertSupportedMathMl(element: MathMlElement): void {
  const supportedAttributes = SUPPORTED_ATTRIBUTES[element.name];
  if (!supportedAttributes) {
    throw new Error(`unsupported MathML element <${element.name}>`);
  }
  for (const name of Object.keys(element.attributes)) {
    if (!supportedAttributes.includes(name)) {
      throw new Error(`unsupported attribute ${name} of <${element.name}>`);
    }
  }
  element.children.forEach(assertSupportedMathMl);
}
