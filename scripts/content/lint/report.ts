import type { Content } from '../load/loadContent';
import type { LessonFile } from '../load/loadLessonFiles';
import type { ProblemSource } from '../schemas/problemSchema';
import { countWords } from './countWords';

function formatFrequencies(values: readonly (string | number)[]): string {
  const frequencies = [...new Set(values)]
    .sort()
    .map(
      value => `${value}: ${values.filter(other => other === value).length}`,
    );
  return frequencies.join(', ') || 'none';
}

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}

function summarizeProblems(problems: readonly ProblemSource[]): string[] {
  if (problems.length === 0) {
    return [];
  }
  const formatShare = (predicate: (problem: ProblemSource) => unknown) => {
    const count = problems.filter(predicate).length;
    return `${count} (${Math.round((100 * count) / problems.length)}%)`;
  };
  const keyLetters = problems
    .filter(problem => problem.choices)
    .map(problem => problem.answer);
  return [
    `Problems: ${problems.length}`,
    `By concept: ${formatFrequencies(problems.map(problem => problem.concept))}`,
    `By difficulty: ${formatFrequencies(problems.map(problem => problem.difficulty))}`,
    `Key letters: ${formatFrequencies(keyLetters)}`,
    `With a figure or picture choices: ${formatShare(problem => problem.figure ?? problem.choiceFigures)}`,
    `With picture choices: ${formatShare(problem => problem.choiceFigures)}`,
    `With a solution figure: ${formatShare(problem => problem.solutionFigure)}`,
    `Median stem words: ${calculateMedian(problems.map(problem => countWords(problem.stem)))}`,
  ];
}

function summarizeLessons(files: readonly LessonFile[]): string[] {
  if (files.length === 0) {
    return [];
  }
  return [
    `Lessons: ${files.length}`,
    `With a widget: ${files.filter(file => file.lesson.widget).length}`,
    `Median body words: ${calculateMedian(files.map(file => countWords(file.lesson.body)))}`,
  ];
}

/** Returns lines of statistics about the problems and lessons of `content`. */
export function summarizeContent(content: Content): string[] {
  return [
    ...summarizeProblems(content.problemFiles.flatMap(file => file.problems)),
    ...summarizeLessons(content.lessonFiles),
  ];
}
