import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { colors, fonts } from '../../../src/config/theme';
import { PROJECT_DIRECTORY } from '../load/contentPaths';
import type { Card } from './cards';

const COLUMN_COUNT = 4;
const CONTENT_WIDTH = 320;
const CARD_PADDING = 14;
const CARD_GAP = 12;

export const SHEET_SIZE = {
  width: COLUMN_COUNT * (CONTENT_WIDTH + 2 * CARD_PADDING + CARD_GAP),
  height: 1100,
};

const STYLES = `
  body { margin: 0; overflow: hidden; background: ${colors.border}; color: ${colors.text}; font: 14px/1.3 ${fonts.body}, ${fonts.mathSymbols}; font-synthesis: none; }
  main { box-sizing: border-box; height: 100vh; padding: ${CARD_GAP / 2}px; columns: ${COLUMN_COUNT}; column-gap: ${CARD_GAP}px; column-fill: auto; }
  article { break-inside: avoid; margin-bottom: 6px; padding: 6px ${CARD_PADDING}px; border-radius: 8px; background: ${colors.surface}; }
  h2, b { margin: 0; color: ${colors.primary}; font: 12px/1.5 ${fonts.bold}; }
  strong, .katex .mathbf { font-family: ${fonts.bold}; }
  em, .katex .mathnormal { font-family: ${fonts.bodyItalic}, KaTeX_Math; }
  p, ul, ol, figure, .katex-display { margin: 4px 0; }
  figure > svg { display: block; max-width: 100%; height: auto; margin: auto; }
  .katex { font: 1em ${fonts.body}, KaTeX_Main; }
  .choices { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2px 6px; margin-top: 4px; }
  .choice { display: flex; align-items: baseline; gap: 4px; }
  .choice:has(figure) { display: block; padding: 0 1px; outline: 1px solid ${colors.borderStrong}; text-align: center; }
  .choices:has(figure) { justify-content: center; gap: 6px; margin-inline: -6px; }
  .error { color: ${colors.destructive}; }
`;

/** Returns an HTML page whose columns overflow to the right, one `SHEET_SIZE.width` for each sheet. */
export function buildSheetDocument(cards: readonly Card[]): string {
  const katexStylesUrl = pathToFileURL(
    require.resolve('katex/dist/katex.min.css'),
  );
  return [
    '<!doctype html><meta charset="utf-8">',
    `<link rel="stylesheet" href="${katexStylesUrl}">`,
    `<style>${Object.values(fonts).map(buildFontFace).join('')}${STYLES}</style>`,
    `<main>${cards.map(card => `<article>${card.html}</article>`).join('')}</main>`,
  ].join('\n');
}

function buildFontFace(fontFamily: string): string {
  const fontUrl = pathToFileURL(
    path.join(PROJECT_DIRECTORY, 'assets/fonts', `${fontFamily}.ttf`),
  );
  return `@font-face { font-family: ${fontFamily}; src: url("${fontUrl}"); }`;
}
