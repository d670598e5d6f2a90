import { CHOICE_LETTERS, DIFFICULTIES } from '../../../src/types/content';
import { loadCompetitions } from '../load/loadCompetitions';
import { loadLessonFiles } from '../load/loadLessonFiles';
import {
  listActiveProblems,
  loadProblemFiles,
  type ProblemFile,
} from '../load/loadProblemFiles';
import type { ProblemSource } from '../schemas/problemSchema';
import { calculateSimilarityStatistics } from '../similarity';
import { runCommand } from '../verify/runCommand';
import { listSolverPaths, loadSolvers } from '../verify/solverFiles';
import { countInspections } from '../verify/verifyFiles';

const COLUMN_TITLES = [
  'Track',
  'Problems',
  'Difficulty 1–5',
  'Keys A–E',
  'Figure or picture choices',
  'Picture choices',
  'Solution figure',
  'Solved by inspection',
];

function formatRow(cells: readonly (string | number)[]): string {
  return `| ${cells.join(' | ')} |`;
}

function formatCountsRow(title: string, files: readonly ProblemFile[]): string {
  const problems = listActiveProblems(files);
  const countProblems = (predicate: (problem: ProblemSource) => unknown) =>
    problems.filter(predicate).length;
  const formatShare = (count: number) =>
    count === 0
      ? '0'
      : `${count} (${Math.round((100 * count) / problems.length)}%)`;
  return formatRow([
    title,
    problems.length,
    DIFFICULTIES.map(difficulty =>
      countProblems(problem => problem.difficulty === difficulty),
    ).join(' / '),
    CHOICE_LETTERS.map(letter =>
      countProblems(problem => problem.answer === letter),
    ).join(' / '),
    formatShare(
      countProblems(problem => problem.figure ?? problem.choiceFigures),
    ),
    formatShare(countProblems(problem => problem.choiceFigures)),
    formatShare(countProblems(problem => problem.solutionFigure)),
    formatShare(countInspections(files)),
  ]);
}

function describeLessons(): string {
  const lessons = loadLessonFiles().map(file => file.lesson);
  const exampleCount = lessons.flatMap(lesson => lesson.examples).length;
  const widgetLessonCount = lessons.filter(
    lesson => lesson.widget ?? lesson.beginnerWidget,
  ).length;
  const widgetTypes = new Set(
    lessons
      .flatMap(lesson => [lesson.widget?.type, lesson.beginnerWidget?.type])
      .filter(Boolean),
  );
  return `Lessons: ${lessons.length}, with ${exampleCount} worked examples; ${widgetLessonCount} have a widget, of ${widgetTypes.size} types`;
}

function describeSimilarity(files: readonly ProblemFile[]): string {
  const { stemCount, median, percentile95, maximum } =
    calculateSimilarityStatistics(listActiveProblems(files));
  return `Similarity to the nearest stem (${stemCount} stems): median ${median.toFixed(3)}, 95th percentile ${percentile95.toFixed(3)}, maximum ${maximum.toFixed(3)}`;
}

runCommand(() => {
  const files = loadProblemFiles();
  const solverIds = listSolverPaths().flatMap(solverPath =>
    Object.keys(loadSolvers(solverPath)),
  );
  const lines = [
    formatRow(COLUMN_TITLES),
    formatRow(COLUMN_TITLES.map(() => '---')),
    ...loadCompetitions().tracks.map(({ id }) =>
      formatCountsRow(
        id,
        files.filter(file => file.trackId === id),
      ),
    ),
    formatCountsRow('Total', files),
    '',
    `- Solvers, including inspections: ${solverIds.length}`,
    `- ${describeLessons()}`,
    `- ${describeSimilarity(files)}`,
  ];
  console.log(lines.join('\n'));
});
