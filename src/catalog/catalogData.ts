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

/** The figures of one problem or lesson. Each id is `<group name>/<owner id>/<role>`. */
export type FigureSet = Record<FigureId, StoredFigure>;

/**
 * The figure sets of one track, or of one skill's lessons, keyed by owner id. Each is
 * JSON, deflated and in base64, which takes a third of the space in the bundle.
 */
export type FigureGroup = Record<string, string>;
