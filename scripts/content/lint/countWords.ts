const FORMULA = /(?<!\\)(\$\$?)(?:\\[\s\S]|[^\\$])+\1/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the number of words in rich text. A formula is one word, and Markdown markers are none. */
export function countWords(source: string): number {
  return source
    .replace(FORMULA, 'formula')
    .split(/\s+/)
    .filter(token => LETTER_OR_DIGIT.test(token)).length;
}
