import MarkdownIt from 'markdown-it';
import type Token from 'markdown-it/lib/token';
import { addMathRules } from './mathPlugin';
import { memoizeByString } from '../memoize';

const LIST_MARKER = /\d+[.)]|[-+*]/;

/** Unsupported syntax stays enabled, so that validation can name it. */
function createParser(): MarkdownIt {
  // The typographer curls quotes. Its `replacements` rule would turn "(c)" into "©".
  return new MarkdownIt({ html: true, typographer: true })
    .use(addMathRules)
    .disable(['reference', 'replacements']);
}

const inlineParser = createParser();
const blockParser = createParser().disable('inline');
// A single line such as "5." or "- 3" is an answer, not a list.
const singleLineParser = createParser().disable(['inline', 'list']);

/** Returns the block tokens of `source`. A list item has its source marker as the `marker` attribute. */
export const tokenizeBlocks = memoizeByString((source): Token[] => {
  if (!source.trim().includes('\n')) {
    return singleLineParser.parse(source, {});
  }
  const lines = source.split('\n');
  const tokens = blockParser.parse(source, {});
  for (const token of tokens) {
    if (token.type === 'list_item_open' && token.map) {
      const marker = LIST_MARKER.exec(lines[token.map[0]])?.[0];
      token.attrSet('marker', marker ?? token.markup);
    }
  }
  return tokens;
});

/** Returns the inline tokens of the text of one paragraph, heading or list item. */
export const tokenizeInline = memoizeByString(
  (inlineSource): Token[] =>
    inlineParser.parseInline(inlineSource, {})[0].children ?? [],
);

/** Returns the text of each paragraph, heading and list item of `source`. */
export function listInlineSources(source: string): string[] {
  return tokenizeBlocks(source)
    .filter(token => token.type === 'inline')
    .map(token => token.content);
}
