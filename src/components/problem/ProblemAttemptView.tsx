import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyInvalidEntry } from '../../domain/numericEntry';
import {
  useProblemAttempt,
  type SubmissionHandler,
} from '../../hooks/useProblemAttempt';
import type { Problem } from '../../types/content';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice, SaveErrorNotice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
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
  const [isDialogVisible, setDialogVisible] = useState(false);
  const requestSolution = attempt.isRetry
    ? attempt.skipToSolution
    : () => setDialogVisible(true);

  const footer = (
    <ScreenFooter>
      {attempt.hasSaveFailed && <SaveErrorNotice />}
      {attempt.isAnswerRejected && (
        <Notice
          message={t(`invalidAnswer.${classifyInvalidEntry(attempt.answer)}`)}
        />
      )}
      {attempt.outcome === null ? (
        <ButtonRow endsWithPrimary>
          {attempt.usedHint && (
            <Button
              variant="secondary"
              label={t('showSolution')}
              onPress={requestSolution}
            />
          )}
          <Button
            label={t('check')}
            disabled={attempt.answer === ''}
            onPress={attempt.checkAnswer}
          />
        </ButtonRow>
      ) : (
        <FeedbackActions
          nextLabel={t(isLastProblem ? 'finish' : 'nextProblem')}
          onNext={onNext}
          onRetry={attempt.isKeyVisible ? undefined : attempt.startRetry}
        />
      )}
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      {/* The key returns the scroll position to the stem for each retry. */}
      <ProblemPanes
        key={attempt.retryCount}
        problem={problem}
        attempt={attempt}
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
