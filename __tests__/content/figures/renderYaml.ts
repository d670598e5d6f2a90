import { parse } from 'yaml';
import { choiceFigureSchema } from '../../../scripts/content/figures/figureSchema';
import { renderFigure } from '../../../scripts/content/figures/renderFigure';

/** Renders the figure whose fields are the YAML flow mapping entries `source`. */
export function renderYaml(source: string, usage: 'full' | 'choice' = 'full') {
  return renderFigure(choiceFigureSchema.parse(parse(`{${source}}`)), usage);
}

/** Returns the x and y attributes of the element that shows `text`. */
export function getTextPosition(markup: string, text: string) {
  const match = new RegExp(`<text x="([^"]+)" y="([^"]+)"[^>]*>${text}<`).exec(
    markup,
  );
  return { x: Number(match?.[1]), y: Number(match?.[2]) };
}
