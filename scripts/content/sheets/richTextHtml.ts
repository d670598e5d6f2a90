import katex from 'katex';
import MarkdownIt from 'markdown-it';
import { addMathRules } from '../../../src/domain/richText/mathPlugin';

const parser = new MarkdownIt().use(addMathRules);

parser.renderer.rules.math_inline = (tokens, index) =>
  renderFormula(tokens[index].content, false);
parser.renderer.rules.math_display = (tokens, index) =>
  renderFormula(tokens[index].content, true);
parser.renderer.rules.unpaired_dollar = () => '$';

/** As in the app, a single line such as `- 3` is text, not a list. */
export function renderRichText(source: string): string {
  const html = source.includes('\n')
    ? parser.render(source)
    : parser.renderInline(source);
  return `<div>${html}</div>`;
}

function renderFormula(latex: string, displayMode: boolean): string {
  return katex.renderToString(latex, {
    displayMode,
    output: 'html',
    strict: false,
    throwOnError: false,
  });
}
