import { CONCEPT_SUMMARIES } from '../catalog/concepts';
import { hasCommonGrade } from '../domain/lessons';
import type { LessonScope } from '../navigation/routes';
import { selectActiveTrack } from '../store/settingsSelectors';
import type { ConceptSummary } from '../types/content';
import { useAppSelector } from './useStore';

export function useLibraryConcepts(scope: LessonScope): ConceptSummary[] {
  const activeTrack = useAppSelector(selectActiveTrack);
  return CONCEPT_SUMMARIES.filter(
    concept => scope === 'all' || hasCommonGrade(concept, activeTrack),
  );
}
