import {
  createRuns,
  isSymbolRun,
} from '../../../src/components/richText/layout/textRuns';
import { fonts } from '../../../src/config/theme';
import { loadFont } from '../figures/fontMetrics';

function listFontCharacters(fontFamily: string): string[] {
  return loadFont(fontFamily).characterSet.map(codePoint =>
    String.fromCodePoint(codePoint),
  );
}

const BODY_CHARACTERS = new Set(listFontCharacters(fonts.body));
const SYMBOL_CHARACTERS = new Set(listFontCharacters(fonts.mathSymbols));

/** Returns whether the font that rich text selects for `character` has a glyph for it. */
export function hasBundledGlyph(character: string): boolean {
  const isSymbol = createRuns(character, fonts.body).some(isSymbolRun);
  return (isSymbol ? SYMBOL_CHARACTERS : BODY_CHARACTERS).has(character);
}
