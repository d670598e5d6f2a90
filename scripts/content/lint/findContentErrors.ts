import type { ContentError } from '../load/contentErrors';
import { getContentKey } from '../load/contentPaths';
import type { Content } from '../load/loadContent';
import type { ProblemFile } from '../load/loadProblemFiles';
import { findDuplicateErrors } from './duplicateRules';
import { findLessonFileErrors } from './lessonRules';
import { findProblemFileErrors } from './problemRules';
import { findReferenceErrors } from './referenceRules';

/**
 * Lints every file of `content`. Its problems are also compared with `comparisonFiles`,
 * except those that a file of `content` with the same directory and name replaces.
 */
export function findContentErrors(
  content: Content,
  comparisonFiles: readonly ProblemFile[] = [],
): ContentError[] {
  const { problemFiles, lessonFiles, curriculum } = content;
  const lintedKeys = new Set(
    problemFiles.map(file => getContentKey(file.filePath)),
  );
  const isLinted = ({ filePath }: { filePath: string }) =>
    lintedKeys.has(getContentKey(filePath));
  const otherFiles = comparisonFiles.filter(file => !isLinted(file));
  return [
    ...findReferenceErrors(content),
    ...problemFiles.flatMap(file => findProblemFileErrors(file, content)),
    ...findDuplicateErrors([...otherFiles, ...problemFiles]).filter(isLinted),
    ...lessonFiles.flatMap(file => findLessonFileErrors(file, curriculum)),
  ];
}
