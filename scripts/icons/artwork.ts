import { readFileSync } from 'node:fs';
import { colors, competitionGradients } from '../../src/config/theme';

/** Every length in this file is a percentage of the image's edge. */
const CANVAS_SIZE = 100;

const MASCOT_SVG = readFileSync('assets/art/mascot-greeting.svg', 'utf8');
const SILHOUETTE_SVG = readFileSync(
  'scripts/icons/mascot-silhouette.svg',
  'utf8',
);

/** Centers the square document `svg` on the canvas with an edge of `size`. */
function embedSvg(svg: string, size: number): string {
  const offset = (CANVAS_SIZE - size) / 2;
  return svg.replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" `,
  );
}

function drawMascot(size: number): string {
  // The drawing is below and to the right of the center of its own viewBox.
  const centeredSvg = MASCOT_SVG.replace(
    /viewBox="[^"]*"/,
    'viewBox="4 12 240 240"',
  );
  return embedSvg(centeredSvg, size);
}

function drawBackground({ margin = 0, cornerRadius = 0 } = {}): string {
  const size = CANVAS_SIZE - 2 * margin;
  const [edgeColor] = competitionGradients.amc8;
  return `
    <radialGradient id="background" cx="0.5" cy="0.35" r="0.9">
      <stop offset="0.3" stop-color="${colors.primary}"/>
      <stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <rect x="${margin}" y="${margin}" width="${size}" height="${size}"
      rx="${cornerRadius}" fill="url(#background)"/>`;
}

export const artwork = {
  storeIcon: drawBackground() + drawMascot(96),
  legacyIcon: drawBackground({ margin: 4, cornerRadius: 18 }) + drawMascot(86),
  legacyRoundIcon:
    drawBackground({ margin: 4, cornerRadius: 46 }) + drawMascot(84),
  adaptiveBackground: drawBackground(),
  // A launcher mask always preserves the central circle of 66 dp out of 108 dp.
  adaptiveForeground: drawMascot(60),
  adaptiveMonochrome: embedSvg(SILHOUETTE_SVG, 50),
  notificationIcon: embedSvg(SILHOUETTE_SVG, 100),
  // Android 12 clips the splash icon to the central circle of 192 dp out of 288 dp.
  launchMascot: drawMascot(64),
};

/** Wraps a value of `artwork` in an SVG document with an edge of `sizePx`. */
export function buildSvgDocument(markup: string, sizePx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${markup}</svg>`;
}
