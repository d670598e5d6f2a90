import type { ConceptSummary } from '../types/content';
import { memoizeByString } from './memoize';

/** Splits `text` into lowercase words, without accents, punctuation or a plural "s". */
const listSearchTerms = memoizeByString((text): string[] => {
  const words =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  return words.map(word => word.replace(/(...)s$/, '$1'));
});

function matchesAllTerms(text: string, queryTerms: readonly string[]): boolean {
  const textTerms = listSearchTerms(text);
  return queryTerms.every(queryTerm =>
    textTerms.some(textTerm => textTerm.startsWith(queryTerm)),
  );
}

/**
 * Returns the concepts in which every word of `query` starts a word, with matches
 * on the title or id first. The id carries the technical name, such as `pythagorean-theorem`.
 */
export function searchLessons(
  concepts: readonly ConceptSummary[],
  query: string,
): readonly ConceptSummary[] {
  const queryTerms = listSearchTerms(query);
  if (queryTerms.length === 0) {
    return query.trim() === '' ? concepts : [];
  }
  const nameMatches = concepts.filter(({ id, title }) =>
    matchesAllTerms(`${title} ${id}`, queryTerms),
  );
  const allMatches = concepts.filter(({ id, title, summary, skill }) =>
    matchesAllTerms(`${title} ${id} ${summary} ${skill}`, queryTerms),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}
