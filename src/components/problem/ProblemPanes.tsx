import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import { getSpokenText } from '../../domain/richText/spokenText';
import type { ProblemAttempt } from '../../hooks/useProblemAttempt';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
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
  feedbackExtra,
  onRequestSolution,
}: ProblemPanesProps): ReactElement {
  const { t } = useTranslation('practice');
  const { isTwoPane } = useScreenMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const { answer, outcome, visibleStepCount } = attempt;
  const isAnswering = outcome === null;

  const showHint = (): void => {
    AccessibilityInfo.announceForAccessibility(getSpokenText(problem.hint));
    attempt.showHint();
  };

  const answerInput = (
    <AnswerInput
      problem={problem}
      answer={answer}
      marks={buildMarks(problem, attempt)}
      hasStackedChoices={isTwoPane && isAnswering}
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
      primary={
        <>
          <ProblemCard problem={problem} />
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
            {attempt.isRetry && solutionCard}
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
