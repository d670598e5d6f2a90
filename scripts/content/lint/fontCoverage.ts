import fs from 'node:fs';
import path from 'node:path';
import { create } from 'fontkit';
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

const BUNDLED_CHARACTERS = new Set(
  [fonts.body, fonts.mathSymbols].flatMap(listFontCharacters),
);

/** Returns whether the body font or its math fallback has a glyph for `character`. */
export function hasBundledGlyph(character: string): boolean {
  return BUNDLED_CHARACTERS.has(character);
}
