import { useState, type ReactElement } from 'react';
import { getProblem } from '../../catalog/problems';
import { usePracticeResults } from '../../hooks/usePracticeResults';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ProblemAttemptView } from '../problem/ProblemAttemptView';
import { ProgressHeader } from './PracticeHeader';
import { ProblemSetSummary } from './ProblemSetSummary';

interface ProblemSetProps {
  problemIds: readonly string[];
  mode: 'practice' | 'review';
  /** The concept that all of the problems share, if the summary should name it. */
  conceptId?: string;
}

/** Serves `problemIds` in order. A set of two or more ends with a summary. */
export function ProblemSet({
  problemIds,
  mode,
  conceptId,
}: ProblemSetProps): ReactElement {
  const navigation = useRootNavigation();
  const [problemIndex, setProblemIndex] = useState(0);
  const { results, correctCount, saveSubmission } = usePracticeResults({
    mode,
  });
  const problemCount = problemIds.length;

  if (problemIndex === problemCount) {
    return (
      <ProblemSetSummary
        mode={mode}
        correctCount={correctCount}
        problemCount={problemCount}
        conceptId={conceptId}
      />
    );
  }
  return (
    <ProblemAttemptView
      key={problemIndex}
      problem={getProblem(problemIds[problemIndex])}
      header={
        <ProgressHeader
          problemIndex={problemIndex}
          answeredCount={results.length}
          problemCount={problemCount}
        />
      }
      isLastProblem={problemIndex === problemCount - 1}
      onSubmit={saveSubmission}
      onNext={
        problemCount === 1
          ? navigation.goBack
          : () => setProblemIndex(problemIndex + 1)
      }
    />
  );
}
