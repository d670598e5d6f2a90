import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';
import { fonts } from '../../../src/config/theme';

const FONT_DIRECTORY = path.join(__dirname, '../../../assets/fonts');
const FONT_FAMILIES = [fonts.bold, fonts.mathSymbols];

/** Consecutive characters that one font draws. */
export interface FontRun {
  text: string;
  fontFamily: string;
}

const fontCache = new Map<string, Font>();
const fontFamilyCache = new Map<string, string | undefined>();
const advanceWidthCache = new Map<string, number>();

export function loadFont(fontFamily: string): Font {
  const font =
    fontCache.get(fontFamily) ??
    create(readFileSync(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`)));
  if ('fonts' in font) {
    throw new TypeError(`${fontFamily}.ttf is a font collection`);
  }
  fontCache.set(fontFamily, font);
  return font;
}

function findFontFamily(character: string): string | undefined {
  const fontFamily =
    fontFamilyCache.get(character) ??
    FONT_FAMILIES.find(family =>
      loadFont(family).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  fontFamilyCache.set(character, fontFamily);
  return fontFamily;
}

/** Splits `text` by font, because phones do not fall back from one bundled font to another. */
export function splitFontRuns(text: string): FontRun[] {
  const runs: FontRun[] = [];
  for (const character of text) {
    const fontFamily = findFontFamily(character);
    if (fontFamily === undefined) {
      throw new Error(
        `no bundled font has a glyph for "${character}" in text "${text}"; use a shape or an object`,
      );
    }
    const lastRun = runs.at(-1);
    if (lastRun?.fontFamily === fontFamily) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, fontFamily });
    }
  }
  return runs;
}

export function measureRunWidth(
  { text, fontFamily }: FontRun,
  fontSize: number,
): number {
  const font = loadFont(fontFamily);
  const cacheKey = `${fontFamily}:${text}`;
  const advanceWidth =
    advanceWidthCache.get(cacheKey) ?? font.layout(text).advanceWidth;
  advanceWidthCache.set(cacheKey, advanceWidth);
  return (advanceWidth / font.unitsPerEm) * fontSize;
}
