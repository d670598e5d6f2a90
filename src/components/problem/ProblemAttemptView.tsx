import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyInvalidEntry } from '../../domain/numericEntry';
import {
  useProblemAttempt,
  type SubmissionHandler,
} from '../../hooks/useProblemAttempt';
import { useScrollPaging } from '../../hooks/useScrollPaging';
import type { Problem } from '../../types/content';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice, SaveErrorNotice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { AnswerActions } from './AnswerActions';
import { FeedbackActions } from './FeedbackActions';
import { ProblemPanes } from './ProblemPanes';

interface ProblemAttemptViewProps {
  problem: Problem;
  header: ReactNode;
  isLastProblem: boolean;
  /** Shown between the feedback and the solution. */
  feedbackExtra?: ReactNode;
  onSubmit: SubmissionHandler;
  onNext(): void;
}

/** The whole screen for one problem, from stem to solution. Give each problem its own `key`. */
export function ProblemAttemptView({
  problem,
  header,
  isLastProblem,
  feedbackExtra,
  onSubmit,
  onNext,
}: ProblemAttemptViewProps): ReactElement {
  const { t } = useTranslation('practice');
  const attempt = useProblemAttempt(problem, onSubmit);
  const paging = useScrollPaging();
  const [isDialogVisible, setDialogVisible] = useState(false);
  const requestSolution = attempt.isRetry
    ? attempt.skipToSolution
    : () => setDialogVisible(true);
  const startRetry = (): void => {
    attempt.startRetry();
    paging.scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  const footer = (
    <ScreenFooter>
      {attempt.hasSaveFailed && <SaveErrorNotice />}
      {attempt.isAnswerRejected && (
        <Notice
          message={t(`invalidAnswer.${classifyInvalidEntry(attempt.answer)}`)}
        />
      )}
      {attempt.outcome === null ? (
        <AnswerActions
          inputKind={problem.choices ? 'choices' : 'keypad'}
          hasAnswer={attempt.answer !== ''}
          onCheck={attempt.checkAnswer}
          onScrollDown={paging.hasMoreBelow ? paging.scrollOnePage : undefined}
          onRequestSolution={attempt.usedHint ? requestSolution : undefined}
        />
      ) : (
        <FeedbackActions
          nextLabel={t(isLastProblem ? 'finish' : 'nextProblem')}
          onNext={onNext}
          onRetry={attempt.isKeyVisible ? undefined : startRetry}
        />
      )}
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ProblemPanes
        problem={problem}
        attempt={attempt}
        paging={paging}
        feedbackExtra={feedbackExtra}
        onRequestSolution={requestSolution}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title={t('solutionDialog.title')}
        message={t('solutionDialog.message')}
        confirmLabel={t('solutionDialog.confirm')}
        cancelLabel={t('solutionDialog.cancel')}
        onConfirm={() => {
          setDialogVisible(false);
          attempt.skipToSolution();
        }}
        onCancel={() => setDialogVisible(false)}
      />
    </Screen>
  );
}
