import { createIdLookup } from '../../../src/catalog/lookup';
import { getSpokenText } from '../../../src/domain/richText/spokenText';
import {
  CHOICE_LETTERS,
  SKILLS,
  type Concept,
  type ConceptSummary,
  type Problem,
  type ProblemSummary,
  type Skill,
} from '../../../src/types/content';
import { getObjectMarkup } from '../figures/objects';
import type { Content } from '../load/loadContent';
import type { LessonSource } from '../schemas/lessonSchema';
import type { ProblemSource } from '../schemas/problemSchema';
import { FigureCollector } from './FigureCollector';
import type { CompiledCatalog } from './serializeCatalog';

function compileProblem(
  source: ProblemSource,
  trackId: string,
  skill: Skill,
  figures: FigureCollector,
): Problem {
  const idPrefix = `${trackId}/${source.id}`;
  const descriptions = source.choices ?? [];
  return {
    id: source.id,
    trackId,
    difficulty: source.difficulty,
    concept: source.concept,
    skill,
    deprecated: source.deprecated,
    relatedConcepts: source.relatedConcepts,
    stem: source.stem,
    figure: figures.addFigure(`${idPrefix}/stem`, source.figure),
    choices: source.choices,
    choiceFigures: source.choiceFigures?.map((spec, index) =>
      figures.addChoiceFigure(
        `${idPrefix}/${CHOICE_LETTERS[index]}`,
        spec,
        getSpokenText(descriptions[index]),
      ),
    ),
    answer: source.answer,
    hint: source.hint,
    solutionSteps: source.solutionSteps,
    solutionFigure: figures.addFigure(
      `${idPrefix}/solution`,
      source.solutionFigure,
    ),
    conceptApplication: source.conceptApplication,
    incorrectAnswerFeedback: source.incorrectAnswerFeedback,
  };
}

function compileConcept(
  lesson: LessonSource,
  summary: ConceptSummary,
  figures: FigureCollector,
): Concept {
  const idPrefix = `${summary.skill}/${summary.id}`;
  return {
    ...summary,
    ...lesson,
    figure: figures.addFigure(`${idPrefix}/body`, lesson.figure),
    beginnerFigure: figures.addFigure(
      `${idPrefix}/beginner`,
      lesson.beginnerFigure,
    ),
    examples: lesson.examples.map((example, exampleIndex) => {
      const exampleFigureId = `${idPrefix}/example-${exampleIndex}`;
      return {
        ...example,
        figure: figures.addFigure(exampleFigureId, example.figure),
        steps: example.steps.map((step, stepIndex) => ({
          ...step,
          figure: figures.addFigure(
            `${exampleFigureId}/step-${stepIndex}`,
            step.figure,
          ),
        })),
      };
    }),
  };
}

function summarizeProblem(problem: Problem): ProblemSummary {
  const { id, trackId, difficulty, concept, skill, deprecated } = problem;
  return { id, trackId, difficulty, concept, skill, deprecated };
}

/** Converts `content`, which must be free of lint errors, to the records that the app reads. */
export function compileCatalog(content: Content): CompiledCatalog {
  const { competitions, tracks, curriculum } = content;
  const getConceptSummary = createIdLookup('conceptId', () => curriculum);
  const trackIds = tracks.map(track => track.id);
  const figures = new FigureCollector();

  const problemsByTrackId: Record<string, Problem[]> = {};
  for (const trackId of trackIds) {
    problemsByTrackId[trackId] = content.problemFiles
      .filter(file => file.trackId === trackId)
      .flatMap(file => file.problems)
      .sort((left, right) => left.id.localeCompare(right.id))
      .map(source =>
        compileProblem(
          source,
          trackId,
          getConceptSummary(source.concept).skill,
          figures,
        ),
      );
  }
  const concepts = content.lessonFiles.map(file =>
    compileConcept(file.lesson, getConceptSummary(file.conceptId), figures),
  );

  return {
    index: {
      competitions,
      tracks,
      concepts: curriculum,
      problems: Object.values(problemsByTrackId).flat().map(summarizeProblem),
    },
    concepts,
    problemsByTrackId,
    figureGroups: figures.encodeGroups([...trackIds, ...SKILLS]),
    objectMarkupByName: Object.fromEntries(
      figures.listObjectNames().map(name => [name, getObjectMarkup(name)]),
    ),
  };
}
