import type { ReactElement } from 'react';
import { getProblem } from '../../catalog/problems';
import { useMockTestReview } from '../../hooks/useMockTestResult';
import { useMockTestRetry } from '../../hooks/useMockTestRetry';
import type { ScreenProps } from '../../navigation/routes';
import { ProgressHeader } from '../practice/PracticeHeader';
import { ProblemAttemptView } from '../problem/ProblemAttemptView';
import { RetrySummary } from './RetrySummary';
import { TestAnswerCard } from './TestAnswerCard';

/** "Go through my misses". The retry of one chosen question has no summary. */
export function MockTestRetryScreen({
  route,
  navigation,
}: ScreenProps<'MockTestRetry'>): ReactElement {
  const { mockAttemptId, questionIndex } = route.params;
  const review = useMockTestReview(mockAttemptId);
  const { queue, queueIndex, savedAnswer, saveSubmission, advanceQueue } =
    useMockTestRetry(review, questionIndex);
  const question = queue.at(queueIndex);

  if (question === undefined) {
    return <RetrySummary review={review} retriedQuestions={queue} />;
  }
  return (
    <ProblemAttemptView
      key={queueIndex}
      problem={getProblem(question.problemId)}
      header={
        <ProgressHeader
          problemIndex={queueIndex}
          answeredCount={savedAnswer === null ? queueIndex : queueIndex + 1}
          problemCount={queue.length}
        />
      }
      isLastProblem={queueIndex === queue.length - 1}
      feedbackExtra={
        <TestAnswerCard question={question} retryAnswer={savedAnswer} />
      }
      onSubmit={saveSubmission}
      onNext={questionIndex === undefined ? advanceQueue : navigation.goBack}
    />
  );
}
