import type Token from 'markdown-it/lib/token';
import { parseFormula } from './formulas';
import { listInlineSources, tokenizeBlocks, tokenizeInline } from './markdown';
import { formatSpan } from './plainText';
import { isFormulaSpan, listSpans, type Span } from './spans';
import { isShapeCharacter } from './symbols';

const SUPPORTED_SYNTAX = new Set([
  'paragraph',
  'heading',
  'bullet_list',
  'ordered_list',
  'list_item',
  'inline',
  'text',
  'strong',
  'em',
  'softbreak',
  'hardbreak',
  'math_inline',
  'math_display',
]);

function findSyntaxError(token: Token): string | undefined {
  if (token.type === 'unpaired_dollar') {
    return 'unpaired $: write money as \\$, and put no space just inside $…$';
  }
  if (token.type === 'heading_open' && token.markup !== '###') {
    return `unsupported heading level ${token.tag}: use ###`;
  }
  const syntax = token.type.replace(/_open$/, '');
  if (token.nesting >= 0 && !SUPPORTED_SYNTAX.has(syntax)) {
    return `unsupported Markdown: ${syntax}`;
  }
  return undefined;
}

function findListError(
  token: Token,
  index: number,
  tokens: Token[],
): string | undefined {
  if (token.type === 'list_item_open' && tokens[index + 1].nesting < 0) {
    return `list item "${token.attrGet('marker')}" is empty`;
  }
  if (
    token.type === 'list_item_open' &&
    tokens
      .slice(index, index + 3)
      .some(({ content }) => content.startsWith('$$'))
  ) {
    return 'a list item starts with $$…$$: use $…$';
  }
  if (token.type.endsWith('_list_open') && token.level > 0) {
    return 'unsupported Markdown: nested list';
  }
  if (token.type !== 'bullet_list_open') {
    return undefined;
  }
  const types = tokens.slice(index).map(({ type }) => type);
  const hasOneItem =
    types[types.indexOf('list_item_close') + 1] === 'bullet_list_close';
  return hasOneItem || token.markup === '+'
    ? `a leading "${token.markup}" becomes a bullet: write a sign inside $…$, and a list as two or more "-" items`
    : undefined;
}

function findTextError(
  token: Token,
  index: number,
  tokens: Token[],
): string | undefined {
  if (token.type !== 'text') {
    return undefined;
  }
  const latex = /\\[a-z]+|\{,\}/i.exec(token.content);
  if (latex) {
    return `LaTeX ${latex[0]} is outside $…$`;
  }
  if (token.content.includes('**')) {
    return 'unpaired **: put spaces and punctuation outside the bold text';
  }
  if (/\w$/.test(token.content) && tokens[index + 1]?.type === 'em_open') {
    return `the * after "${token.content}" starts italics: write a product with \\times`;
  }
  if (
    /^[.,;:?!]/.test(token.content) &&
    tokens[index - 1]?.type === 'math_display'
  ) {
    return 'punctuation after $$…$$ starts a new line: move it inside the formula';
  }
  return undefined;
}

function findFormulaError(span: Span): string | undefined {
  const location = `in $${span.content}$`;
  if (span.content.replace(/\\[^]/g, '').includes('%')) {
    return `unescaped % ${location}: write \\%`;
  }
  if (/\d,\d{3}(?!\d)/.test(span.content)) {
    return `ambiguous comma ${location}: write 1{,}000 for a number, or add a space after a list comma`;
  }
  const formula = parseFormula(span);
  return formula.isValid ? undefined : `${formula.errorMessage} ${location}`;
}

/** Returns one message for each distinct reason that `source` would not render as written. */
export function findRichTextErrors(source: string): string[] {
  const blockTokens = tokenizeBlocks(source);
  const inlineTokenLists = listInlineSources(source).map(tokenizeInline);
  const errors = [
    ...blockTokens.map(findSyntaxError),
    ...blockTokens.map(findListError),
    ...inlineTokenLists.flatMap(tokens => tokens.map(findSyntaxError)),
    ...inlineTokenLists.flatMap(tokens => tokens.map(findTextError)),
    ...listSpans(source).filter(isFormulaSpan).map(findFormulaError),
  ];
  return [...new Set(errors)].filter(error => error !== undefined);
}

/** Returns the distinct characters of `source` that need a glyph in a bundled font. */
export function listRenderedCharacters(source: string): string[] {
  const characters = listSpans(source)
    .filter(span => span.type !== 'lineBreak')
    .flatMap(span =>
      [...formatSpan(span)].filter(
        character => !(isFormulaSpan(span) && isShapeCharacter(character)),
      ),
    );
  return [...new Set(characters)];
}
