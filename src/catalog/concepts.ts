import type { ConceptSummary } from '../types/content';
import { CATALOG_INDEX } from './catalogIndex';
import { loadData as loadConcepts } from './generated/modules/concepts';
import { createIdLookup } from './lookup';

export const CONCEPT_SUMMARIES: readonly ConceptSummary[] =
  CATALOG_INDEX.concepts;

export const getConceptSummary = createIdLookup(
  'conceptId',
  () => CONCEPT_SUMMARIES,
);

/** Returns a concept with its lesson. The first call parses the lesson text. */
export const getConcept = createIdLookup('lesson conceptId', loadConcepts);
