import fs from 'node:fs';
import path from 'node:path';
import { create } from 'fontkit';
import {
  createRuns,
  isSymbolRun,
} from '../../../src/components/richText/layout/textRuns';
import { fonts } from '../../../src/config/theme';
import { PROJECT_DIRECTORY } from '../load/contentPaths';

function listFontCharacters(fontFamily: string): string[] {
  const fontPath = path.join(
    PROJECT_DIRECTORY,
    'assets/fonts',
    `${fontFamily}.ttf`,
  );
  const font = create(fs.readFileSync(fontPath));
  if ('fonts' in font) {
    throw new TypeError(`${fontPath} is a font collection`);
  }
  return font.characterSet.map(codePoint => String.fromCodePoint(codePoint));
}

const BODY_CHARACTERS = new Set(listFontCharacters(fonts.body));
const SYMBOL_CHARACTERS = new Set(listFontCharacters(fonts.mathSymbols));

/** Returns whether the font that rich text selects for `character` has a glyph for it. */
export function hasBundledGlyph(character: string): boolean {
  const isSymbol = createRuns(character, fonts.body).some(isSymbolRun);
  return (isSymbol ? SYMBOL_CHARACTERS : BODY_CHARACTERS).has(character);
}
