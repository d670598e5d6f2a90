import type {
  Competition,
  ConceptSummary,
  FigureId,
  ProblemSummary,
  Track,
} from '../types/content';

/** The only generated data that is parsed at launch. */
export interface CatalogIndex {
  competitions: Competition[];
  tracks: Track[];
  concepts: ConceptSummary[];
  problems: ProblemSummary[];
}

/** A rendered figure whose `markup` refers to the shared objects in `objectNames`. */
export interface StoredFigure {
  markup: string;
  width: number;
  height: number;
  objectNames: string[];
  altText: string;
}

/** The figures of one track, or of one skill's lessons. Each id starts with the group's name and a slash. */
export type FigureGroup = Record<FigureId, StoredFigure>;
