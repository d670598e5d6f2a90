import type { RenderedFigure } from '../domain/figureSvg';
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

export interface StoredFigure extends RenderedFigure {
  altText: string;
}

/** The figures of one track, or of one skill's lessons. Each id starts with the group's name and a slash. */
export type FigureGroup = Record<FigureId, StoredFigure>;
