import { useMemo, useState } from 'react';
import { getProblemSummary } from '../catalog/problems';
import { selectOpenMissedItems } from '../store/attemptSelectors';
import type { MissedItem } from '../types/records';
import { useFocusedSelector } from './useStore';

export interface MissedProblems {
  /** The items that pass the filter, newest first. */
  items: readonly MissedItem[];
  totalCount: number;
  /** The concepts that have missed problems, most missed first. */
  conceptCounts: { conceptId: string; count: number }[];
  conceptFilter: string | null;
  setConceptFilter(conceptId: string | null): void;
}

function groupByConcept(
  items: readonly MissedItem[],
): Map<string, MissedItem[]> {
  const itemsByConcept = new Map<string, MissedItem[]>();
  for (const item of items) {
    const { concept } = getProblemSummary(item.problemId);
    const conceptItems = itemsByConcept.get(concept) ?? [];
    conceptItems.push(item);
    itemsByConcept.set(concept, conceptItems);
  }
  return itemsByConcept;
}

/** The Review list. The filter lapses when its concept has no missed problem left. */
export function useMissedProblems(): MissedProblems {
  const allItems = useFocusedSelector(selectOpenMissedItems);
  const [requestedConceptId, setConceptFilter] = useState<string | null>(null);
  const itemsByConcept = useMemo(() => groupByConcept(allItems), [allItems]);
  const filteredItems =
    requestedConceptId === null
      ? undefined
      : itemsByConcept.get(requestedConceptId);

  return {
    items: filteredItems ?? allItems,
    totalCount: allItems.length,
    conceptCounts: [...itemsByConcept]
      .map(([conceptId, items]) => ({ conceptId, count: items.length }))
      .sort((left, right) => right.count - left.count),
    conceptFilter: filteredItems ? requestedConceptId : null,
    setConceptFilter,
  };
}
