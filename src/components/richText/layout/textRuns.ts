import { fonts } from '../../../config/theme';

export interface TextRun {
  type: 'run';
  text: string;
  fontFamily: string;
}

/** Arrows, operators and shapes, except the few that Nunito has. */
const SYMBOL_FONT_CHARACTER = /((?![−∙√∞≈≠≤≥◊])[\u2190-\u27ff])/;

export function getFontFamily(isBold: boolean, isItalic: boolean): string {
  if (isBold) {
    return isItalic ? fonts.boldItalic : fonts.bold;
  }
  return isItalic ? fonts.bodyItalic : fonts.body;
}

export function isSymbolRun(run: TextRun): boolean {
  return run.fontFamily === fonts.mathSymbols;
}

/** Splits `text` so that the characters that `fontFamily` lacks use the bundled symbol font. */
export function createRuns(text: string, fontFamily: string): TextRun[] {
  if (!SYMBOL_FONT_CHARACTER.test(text)) {
    return [{ type: 'run', text, fontFamily }];
  }
  return text.split(SYMBOL_FONT_CHARACTER).map((part, index) => ({
    type: 'run',
    text: part,
    // `split` puts the captured separators at the odd indexes.
    fontFamily: index % 2 === 1 ? fonts.mathSymbols : fontFamily,
  }));
}

/** Joins adjacent runs of the same font, since each run costs a `Text`. */
export function mergeRuns(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  let lastRun: TextRun | undefined;
  for (const run of runs) {
    if (lastRun?.fontFamily === run.fontFamily) {
      lastRun.text += run.text;
    } else if (run.text !== '') {
      lastRun = { ...run };
      mergedRuns.push(lastRun);
    }
  }
  return mergedRuns;
}
