import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import { getSpokenText } from '../../domain/richText/spokenText';
import type { ProblemAttempt } from '../../hooks/useProblemAttempt';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { ScrollPaging } from '../../hooks/useScrollPaging';
import type { Problem } from '../../types/content';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EnterTransition } from '../common/EnterTransition';
import { ScrollIntoView } from '../common/ScrollIntoView';
import { ScrollPanes } from '../common/ScrollPanes';
import { AnswerInput } from './AnswerInput';
import type { ChoiceMarks } from './ChoiceList';
import { ConceptChip } from './ConceptChip';
import { FeedbackCard } from './FeedbackCard';
import { HintPanel } from './HintPanel';
import { ProblemCard } from './ProblemCard';
import { SolutionCard } from './SolutionCard';

interface ProblemPanesProps {
  problem: Problem;
  attempt: ProblemAttempt;
  paging: ScrollPaging;
  feedbackExtra?: ReactNode;
  onRequestSolution(): void;
}

function buildMarks(problem: Problem, attempt: ProblemAttempt): ChoiceMarks {
  const marks: ChoiceMarks = {};
  for (const answer of attempt.incorrectAnswers) {
    marks[answer] = 'incorrect';
  }
  if (attempt.isKeyVisible) {
    marks[attempt.outcome === 'correct' ? attempt.answer : problem.answer] =
      'correct';
  }
  return marks;
}

export function ProblemPanes({
  problem,
  attempt,
  paging,
  feedbackExtra,
  onRequestSolution,
}: ProblemPanesProps): ReactElement {
  const { t } = useTranslation('practice');
  const { isTablet, isTwoPane } = useScreenMetrics();
  const { scrollRef, scrollViewProps } = paging;
  const { answer, outcome, visibleStepCount } = attempt;
  const isAnswering = outcome === null;
  const hasSpareHeight =
    isTwoPane || (isTablet && problem.figure === undefined);

  const showHint = (): void => {
    AccessibilityInfo.announceForAccessibility(getSpokenText(problem.hint));
    attempt.showHint();
  };

  const answerInput = (
    <AnswerInput
      problem={problem}
      answer={answer}
      marks={buildMarks(problem, attempt)}
      hasStackedChoices={hasSpareHeight && isAnswering}
      onChange={isAnswering ? attempt.changeAnswer : undefined}
    />
  );
  const solutionCard = (
    <SolutionCard
      problem={problem}
      visibleStepCount={visibleStepCount}
      onRevealSteps={isAnswering ? undefined : attempt.revealSteps}
    />
  );

  const hintPanel = attempt.usedHint && <HintPanel hint={problem.hint} />;

  return (
    <ScrollPanes
      secondaryScrollRef={scrollRef}
      secondaryScrollProps={scrollViewProps}
      primary={
        <>
          <ProblemCard problem={problem} />
          {isAnswering && attempt.isRetry && solutionCard}
          {!isAnswering && hintPanel}
          {!isAnswering && answerInput}
        </>
      }
      secondary={
        isAnswering ? (
          <>
            {hintPanel ? (
              <EnterTransition>{hintPanel}</EnterTransition>
            ) : (
              <ButtonRow>
                <Button
                  variant="secondary"
                  size="small"
                  icon={LightbulbIcon}
                  label={t('hint')}
                  onPress={showHint}
                />
                <Button
                  variant="secondary"
                  size="small"
                  label={t('showSolution')}
                  onPress={onRequestSolution}
                />
              </ButtonRow>
            )}
            {answerInput}
          </>
        ) : (
          <ScrollIntoView scrollRef={scrollRef}>
            <FeedbackCard
              problem={problem}
              answer={answer}
              outcome={outcome}
              isKeyVisible={attempt.isKeyVisible}
              isRetry={attempt.isRetry}
            />
            {feedbackExtra}
            {solutionCard}
            <ConceptChip conceptId={problem.concept} problemId={problem.id} />
          </ScrollIntoView>
        )
      }
    />
  );
}
