import { colors, fonts } from '../config/theme';

/** A figure as the content build stores it: without the root element and the shared definitions. */
export interface RenderedFigure {
  markup: string;
  width: number;
  height: number;
  objectNames: readonly string[];
}

/** Values that every element inherits, so that stored markup can omit them. */
export const FIGURE_DEFAULTS = { strokeWidth: 2, fontSize: 15 } as const;

const PATTERN_TILES = {
  hatch: `<path d="M0 0h8v8H0z" fill="${colors.primaryTint}"/><path d="M-2 2l4-4M0 8l8-8M6 10l4-4" stroke="${colors.primary}" stroke-width="1.3"/>`,
  dots: `<path d="M0 0h8v8H0z" fill="${colors.accentTint}"/><circle cx="4" cy="4" r="1.4" fill="${colors.incorrectText}"/>`,
  crosshatch: `<path d="M0 0h8v8H0z" fill="${colors.correctTint}"/><path d="M0 0l8 8M0 8l8-8" stroke="${colors.correctText}" stroke-width="0.9"/>`,
};

/** Returns the complete `<svg>` of `figure`, defining only the patterns and objects that it uses. */
export function composeFigureSvg(
  figure: RenderedFigure,
  getObjectMarkup: (name: string) => string,
): string {
  const { markup, width, height, objectNames } = figure;
  const patterns = Object.entries(PATTERN_TILES)
    .filter(([name]) => markup.includes(`url(#${name})`))
    .map(
      ([name, tile]) =>
        `<pattern id="${name}" width="8" height="8" patternUnits="userSpaceOnUse">${tile}</pattern>`,
    );
  const objects = objectNames.map(
    name => `<g id="o-${name}">${getObjectMarkup(name)}</g>`,
  );
  const definitions = [...patterns, ...objects].join('');

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    definitions && `<defs>${definitions}</defs>`,
    `<g fill="${colors.text}" stroke-width="${FIGURE_DEFAULTS.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`,
    ` font-family="${fonts.bold}" font-size="${FIGURE_DEFAULTS.fontSize}" text-anchor="middle">`,
    markup,
    '</g></svg>',
  ].join('');
}
